import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors, lensColors } from '@/theme/colors';
import { durations, fadeConfig } from '@/theme/motion';

/** The share of the animation in which the line widens, before the picture opens from it. */
const LINE_PHASE = 0.35;

/** Covers the screen when mounted, then opens from a bright line. With reduced motion it fades. */
export function PowerOnOverlay(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { ...fadeConfig, duration: durations.powerOn }));
  }, [progress]);

  const overlayStyle = useAnimatedStyle(() => ({ opacity: isMotionReduced ? 1 - progress.get() : 1 }));
  const shutterStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: isMotionReduced ? 1 : interpolate(progress.get(), [0, LINE_PHASE, 1], [1, 1, 0]) }],
  }));
  const lineStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? 0 : interpolate(progress.get(), [0, LINE_PHASE, 1], [1, 1, 0]),
    transform: [{ scaleX: Math.min(1, progress.get() / LINE_PHASE) }],
  }));

  return (
    <Animated.View style={[styles.overlay, overlayStyle]}>
      <Animated.View style={[styles.shutter, styles.topShutter, shutterStyle]} />
      <Animated.View style={[styles.shutter, styles.bottomShutter, shutterStyle]} />
      <Animated.View style={[styles.line, lineStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, zIndex: 2, pointerEvents: 'none' },
  shutter: { flex: 1, backgroundColor: colors.textPrimary },
  topShutter: { transformOrigin: 'top' },
  bottomShutter: { transformOrigin: 'bottom' },
  line: {
    position: 'absolute',
    top: '50%',
    left: 0,
    right: 0,
    height: 3,
    backgroundColor: lensColors.core,
    boxShadow: `0 0 14px 5px ${lensColors.light}`,
  },
});
