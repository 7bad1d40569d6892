import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectRejectionCount } from '@/redux/dex/slice';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { fadeConfig } from '@/theme/motion';

const FLASH_MS = 600;
const FLASH_OPACITY = 0.9;

/** Flashes over the keypad each time it rejects a number. */
export function RejectionFlash(): ReactElement | null {
  const rejectionCount = useAppSelector(selectRejectionCount);
  const [finishedCount, setFinishedCount] = useState(rejectionCount);
  const isFlashing = rejectionCount !== finishedCount;
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isFlashing) return;
    opacity.set(FLASH_OPACITY);
    opacity.set(withTiming(0, { ...fadeConfig, duration: FLASH_MS }));
    const timer = setTimeout(() => setFinishedCount(rejectionCount), FLASH_MS);
    return () => clearTimeout(timer);
  }, [isFlashing, opacity, rejectionCount]);

  return isFlashing ? <Animated.View testID="keypad-flash" style={[styles.flash, opacityStyle]} /> : null;
}

const styles = StyleSheet.create({
  flash: {
    ...StyleSheet.absoluteFill,
    margin: -3,
    pointerEvents: 'none',
    borderRadius: radii.key + 3,
    backgroundColor: colors.dangerSurface,
  },
});
