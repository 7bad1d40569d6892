import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GuessRow } from '@/components/ScanScreen/GuessRow';
import { GUESS_COUNT } from '@/domain/recognition';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';
import type { Guess } from '@/types/scan';

interface GuessListProps {
  guesses: Guess[];
  onOpen: (creatureId: number) => void;
}

const PADDING = spacing.xs;

export function GuessList({ guesses, onOpen }: GuessListProps): ReactElement {
  const [{ width, height }, handleLayout] = useMeasuredSize();
  // The rows keep their order during a press, because the next frame can reorder them.
  const [pressedGuesses, setPressedGuesses] = useState<Guess[] | null>(null);
  const rowHeight = Math.max((height - 2 * PADDING) / GUESS_COUNT, MIN_TOUCH_SIZE);
  const spriteSize = Math.round(Math.min(rowHeight * 0.76, Math.max(width * 0.24, MIN_TOUCH_SIZE)));

  return (
    <View onLayout={handleLayout} style={styles.list}>
      {(pressedGuesses ?? guesses).map((guess, rank) => (
        <GuessRow
          key={rank}
          guess={guess}
          height={rowHeight}
          spriteSize={spriteSize}
          onPressIn={() => setPressedGuesses(guesses)}
          onPressOut={() => setPressedGuesses(null)}
          onPress={() => onOpen(guess.creatureId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { ...StyleSheet.absoluteFill, justifyContent: 'center', padding: PADDING },
});
