import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { Sprite } from '@/components/ui/Sprite';
import { fadeConfig } from '@/theme/motion';

const FLOOD_MS = 520;

/** Covers a silhouette of `size` with the coloured sprite from the bottom up, on mount. Reduced motion fades it in. */
export function ColorFlood({ creatureId, size }: { creatureId: number; size: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const travel = isMotionReduced ? 0 : size;
  // The clip and its content move in opposite directions, so the sprite stays in position.
  const clipStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? progress.get() : 1,
    transform: [{ translateY: (1 - progress.get()) * travel }],
  }));
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (progress.get() - 1) * travel }] }));

  useEffect(() => {
    progress.set(withTiming(1, { ...fadeConfig, duration: FLOOD_MS }));
  }, [progress]);

  return (
    <Animated.View style={[styles.clip, clipStyle]}>
      <Animated.View style={contentStyle}>
        <Sprite creatureId={creatureId} size={size} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden' },
});
