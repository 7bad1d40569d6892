import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { lensColors } from '@/theme/colors';

const SWEEP_CONFIG = { duration: 2200, easing: Easing.inOut(Easing.quad) };
/** The lens colour with an alpha suffix: fading to `transparent` would pass through grey. */
const BEAM_COLORS = [`${lensColors.light}00`, `${lensColors.light}55`] as const;

/** A beam that passes down the preview while the scan searches. Under reduced motion it ends at once, out of view. */
export function ScanSweep(): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, SWEEP_CONFIG), -1));
  }, [progress]);

  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${progress.get() * 120 - 20}%` as const }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, sweepStyle]}>
      <LinearGradient colors={BEAM_COLORS} style={styles.beam} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  beam: { height: '20%', borderBottomWidth: 2, borderColor: lensColors.core },
});
