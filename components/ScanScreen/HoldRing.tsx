import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { HOLD_DURATION_MS } from '@/domain/scanDecision';
import { displayColors, lensColors } from '@/theme/colors';
import { fadeConfig } from '@/theme/motion';

interface HoldRingProps {
  diameter: number;
  /** Each new value fills the ring from empty; null drains it. */
  holdStartTimeMs: number | null;
}

export const HOLD_RING_WIDTH_RATIO = 0.032;

const STROKE_WIDTH = 100 * HOLD_RING_WIDTH_RATIO;
const RADIUS = 50 - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_SHAPE = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };
// The ring is a progress indicator, so it also runs under reduced motion.
const FILL_CONFIG = { ...fadeConfig, duration: HOLD_DURATION_MS, easing: Easing.linear };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function HoldRing({ diameter, holdStartTimeMs }: HoldRingProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    if (holdStartTimeMs !== null) progress.set(0);
    progress.set(holdStartTimeMs === null ? withTiming(0, fadeConfig) : withTiming(1, FILL_CONFIG));
  }, [holdStartTimeMs, progress]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={styles.ring}>
      <Svg viewBox="0 0 100 100" width={diameter} height={diameter}>
        <Circle {...RING_SHAPE} stroke={lensColors.base} />
        <AnimatedCircle
          {...RING_SHAPE}
          stroke={displayColors.accent}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
