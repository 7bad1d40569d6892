import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useMeasuredSize } from '@/hooks/useMeasuredSize';

interface RaysProps {
  backgroundColor: string;
  rayColor: string;
  /** Ignored under reduced motion. */
  isTurning?: boolean;
}

const RAY_COUNT = 18;
const RAY_PERIOD_DEGREES = 360 / RAY_COUNT;
const RAY_PERIOD_MS = 1400;
const RADIUS = 100;

function getRimPoint(rayIndex: number): string {
  const angle = (2 * Math.PI * rayIndex) / RAY_COUNT;
  return `${(RADIUS * Math.cos(angle)).toFixed(2)} ${(RADIUS * Math.sin(angle)).toFixed(2)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) => `M0 0L${getRimPoint(index)}L${getRimPoint(index + 0.5)}Z`,
).join('');

/** Decorative rays from the centre of the parent, which they fill. */
export const Rays = memo(function Rays({ backgroundColor, rayColor, isTurning = false }: RaysProps): ReactElement {
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const shouldTurn = !useReducedMotion() && isTurning;
  const degrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  // The chord of each ray lies slightly inside the circle, so the diameter exceeds the parent's diagonal.
  const diameter = Math.ceil(Math.hypot(width, height) * 1.02);

  useEffect(() => {
    if (!shouldTurn) return undefined;
    const target = degrees.get() + RAY_PERIOD_DEGREES;
    degrees.set(withRepeat(withTiming(target, { duration: RAY_PERIOD_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(degrees);
  }, [degrees, shouldTurn]);

  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.frame, { backgroundColor }]}>
      <Animated.View style={[{ width: diameter, height: diameter }, rotationStyle]}>
        <Svg width={diameter} height={diameter} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
          <Path d={RAYS_PATH} fill={rayColor} />
        </Svg>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
