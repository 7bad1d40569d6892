import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { useFontScale } from '@/hooks/useFontScale';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { durations, springConfig } from '@/theme/motion';
import { getStatColor } from '@/theme/statColors';

interface StatBarProps {
  label: string;
  value: number;
  maxValue: number;
  /** The row's position, which delays its spring. */
  index: number;
}

const TEXT_COLUMN_WIDTH = 110;
const BAR_HEIGHT = 11;

export function StatBar({ label, value, maxValue, index }: StatBarProps): ReactElement {
  const fontScale = useFontScale();
  const fraction = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${Math.max(fraction.get(), 0) * 100}%` }));

  useEffect(() => {
    fraction.set(withDelay(index * durations.statStagger, withSpring(value / maxValue, springConfig)));
  }, [fraction, index, maxValue, value]);

  return (
    <View accessible style={styles.row}>
      <View style={[styles.text, { minWidth: TEXT_COLUMN_WIDTH * fontScale }]}>
        <AppText variant="caption" color={colors.textSecondary}>
          {label}
        </AppText>
        <AppText variant="number">{value}</AppText>
      </View>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, { backgroundColor: getStatColor(value) }, fillStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.xs },
  track: { flex: 1, height: BAR_HEIGHT, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: BAR_HEIGHT, borderRadius: radii.pill },
});
