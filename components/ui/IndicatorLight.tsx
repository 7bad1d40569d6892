import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useCasePalette } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

interface IndicatorLightProps {
  color: string;
  /** Blinks once this long after mounting; never if null. */
  blinkDelayMs: number | null;
}

const BLINK_MS = 130;

export function IndicatorLight({ color, blinkDelayMs }: IndicatorLightProps): ReactElement {
  const { seam } = useCasePalette();
  const flash = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flash.get() }));

  useEffect(() => {
    if (blinkDelayMs === null) return;
    flash.set(
      withDelay(
        blinkDelayMs,
        withSequence(withTiming(0.9, { duration: BLINK_MS }), withTiming(0, { duration: BLINK_MS })),
      ),
    );
  }, [blinkDelayMs, flash]);

  return (
    <View style={[styles.light, { backgroundColor: color, borderColor: seam }]}>
      <View style={styles.glint} />
      <Animated.View style={[styles.flash, { boxShadow: `0 0 10px 4px ${color}` }, flashStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  light: { width: 18, height: 18, borderWidth: 2, borderRadius: radii.pill },
  glint: {
    position: 'absolute',
    top: 2,
    left: 3,
    width: 5,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    opacity: 0.85,
  },
  flash: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, backgroundColor: colors.surface },
});
