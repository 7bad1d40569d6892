import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { displayColors } from '@/theme/colors';

export type WordStatus = 'spoken' | 'current' | 'unspoken';

interface DescriptionWordProps {
  word: string;
  status: WordStatus;
  isLarge: boolean;
  /** Called with the word's vertical offset when it becomes the current word. */
  onSpoken: (wordTop: number) => void;
}

const WORD_COLORS: Record<WordStatus, string> = {
  spoken: displayColors.text,
  current: displayColors.top,
  unspoken: displayColors.unspoken,
};

/** The description scrolls, so it follows larger system font sizes than the keys do. */
const MAX_DESCRIPTION_FONT_SCALE = 2;

export const DescriptionWord = memo(function DescriptionWord({
  word,
  status,
  isLarge,
  onSpoken,
}: DescriptionWordProps): ReactElement {
  const wordTop = useRef(0);

  useEffect(() => {
    if (status === 'current') onSpoken(wordTop.current);
  }, [onSpoken, status]);

  function handleLayout(event: LayoutChangeEvent): void {
    wordTop.current = event.nativeEvent.layout.y;
  }

  return (
    <AppText
      testID={status === 'current' ? 'spoken-word' : undefined}
      color={WORD_COLORS[status]}
      maxFontScale={MAX_DESCRIPTION_FONT_SCALE}
      onLayout={handleLayout}
      style={[styles.word, isLarge && styles.largeWord, status === 'current' && styles.currentWord]}
    >
      {word}
    </AppText>
  );
});

const styles = StyleSheet.create({
  word: { paddingHorizontal: 2, borderRadius: 5 },
  largeWord: { paddingHorizontal: 3, fontSize: 22, lineHeight: 32 },
  currentWord: { overflow: 'hidden', backgroundColor: displayColors.accent },
});
