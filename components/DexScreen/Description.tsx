import { useCallback, useDeferredValue, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DescriptionWord, type WordStatus } from '@/components/DexScreen/DescriptionWord';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { useSpokenWordIndex } from '@/hooks/useSpokenWordIndex';
import { splitWords } from '@/i18n/spokenText';
import { spacing } from '@/theme/metrics';
import type { Language } from '@/types/creature';

interface DescriptionProps {
  text: string;
  language: Language;
  isLarge: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  onPress: () => void;
}

/** Keeps about one line above the spoken word in view. */
const SCROLL_MARGIN = 30;

function getWordStatus(wordIndex: number, spokenIndex: number | null): WordStatus {
  if (spokenIndex === null || wordIndex < spokenIndex) return 'spoken';
  return wordIndex === spokenIndex ? 'current' : 'unspoken';
}

/** The entry text, which highlights the word being spoken and scrolls to it. */
export function Description({
  text,
  language,
  isLarge,
  accessibilityLabel = text,
  accessibilityHint,
  onPress,
}: DescriptionProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const spokenLineTop = useRef(0);
  const spokenIndex = useDeferredValue(useSpokenWordIndex(text, language));

  const scrollToWord = useCallback(
    (wordTop: number) => {
      if (wordTop === spokenLineTop.current) return;
      spokenLineTop.current = wordTop;
      scrollRef.current?.scrollTo({ y: Math.max(0, wordTop - SCROLL_MARGIN), animated: !isMotionReduced });
    },
    [isMotionReduced],
  );

  return (
    <ScrollView ref={scrollRef} indicatorStyle="white" persistentScrollbar contentContainerStyle={styles.content}>
      <HapticPressable
        testID="description"
        accessibilityLabel={accessibilityLabel}
        accessibilityHint={accessibilityHint ?? t('dex.dataHint')}
        onPress={onPress}
        style={styles.words}
      >
        {splitWords(text).map((word, wordIndex) => (
          <DescriptionWord
            key={wordIndex}
            word={word}
            status={getWordStatus(wordIndex, spokenIndex)}
            isLarge={isLarge}
            onSpoken={scrollToWord}
          />
        ))}
      </HapticPressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  words: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    paddingHorizontal: spacing.sm + 2,
    paddingTop: spacing.sm,
  },
});
