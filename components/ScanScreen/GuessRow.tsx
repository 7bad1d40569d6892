import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { getCreature } from '@/catalog/creatures';
import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { Sprite } from '@/components/ui/Sprite';
import { useLanguage } from '@/hooks/useSettings';
import { displayColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { durations } from '@/theme/motion';
import type { Guess } from '@/types/scan';

interface GuessRowProps {
  guess: Guess;
  height: number;
  spriteSize: number;
  onPressIn: () => void;
  onPressOut: () => void;
  onPress: () => void;
}

export function GuessRow({ guess, height, spriteSize, ...pressHandlers }: GuessRowProps): ReactElement {
  const { t } = useTranslation();
  const name = getCreature(guess.creatureId).names[useLanguage()];
  const percent = Math.round(guess.confidence * 100);
  const barPercent = useSharedValue(0);

  useEffect(() => {
    barPercent.set(withTiming(percent, { duration: durations.fade }));
  }, [barPercent, percent]);

  const barStyle = useAnimatedStyle(() => ({ width: `${barPercent.get()}%` as const }));

  return (
    <HapticPressable
      accessibilityLabel={t('scan.guessLabel', { name, percent })}
      style={[styles.row, { height }]}
      pressedStyle={styles.pressedRow}
      {...pressHandlers}
    >
      <Sprite creatureId={guess.creatureId} size={spriteSize} />
      <View style={styles.details}>
        <View style={styles.labels}>
          <AppText variant="heading" color={displayColors.text} numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="number" color={displayColors.text}>
            {t('scan.percent', { percent })}
          </AppText>
        </View>
        <View style={styles.track}>
          <Animated.View style={[styles.bar, barStyle]} />
        </View>
      </View>
      <Icon name="chevron-right" size={20} color={displayColors.unspoken} />
    </HapticPressable>
  );
}

const BAR_HEIGHT = 8;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.key,
  },
  pressedRow: { backgroundColor: displayColors.unlit },
  details: { flex: 1, gap: spacing.xs, marginLeft: spacing.md },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: displayColors.unlit },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: displayColors.accent },
});
