import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { getTint, keyColors, lensColors } from '@/theme/colors';
import { durations, fadeConfig } from '@/theme/motion';
import type { IconName } from '@/types/icon';

interface LensShutterProps {
  isOpen: boolean;
  /** Shown in the aperture of the closed shutter. */
  icon: IconName;
}

const BLADE_COUNT = 8;
const APERTURE_RADIUS = 19;
const BLADE_LENGTH = 140;
const OPEN_CONFIG = { ...fadeConfig, duration: durations.powerOn };

function getApertureCorner(index: number): [number, number] {
  const angle = (2 * Math.PI * index) / BLADE_COUNT;
  return [APERTURE_RADIUS * Math.cos(angle), APERTURE_RADIUS * Math.sin(angle)];
}

/** Returns the far end of the line that continues the aperture's edge from corner `index` through the next corner. */
function getBladeTip(index: number): [number, number] {
  const [startX, startY] = getApertureCorner(index);
  const [endX, endY] = getApertureCorner(index + 1);
  const scale = BLADE_LENGTH / Math.hypot(endX - startX, endY - startY);
  return [startX + (endX - startX) * scale, startY + (endY - startY) * scale];
}

const BLADES = Array.from({ length: BLADE_COUNT }, (_, index) => ({
  path: `M${getApertureCorner(index + 1).join()} L${getBladeTip(index).join()} L${getBladeTip(index + 1).join()} Z`,
  // The blades that face up have a lighter fill.
  fill: getTint(keyColors.dark.bottom, 0.93 + (0.07 * getBladeTip(index)[1]) / BLADE_LENGTH),
}));

/** The iris that covers the glass until the first frame arrives. */
export function LensShutter({ isOpen, icon }: LensShutterProps): ReactElement {
  const [{ width }, handleLayout] = useMeasuredSize();
  const isMotionReduced = useReducedMotion();
  const openness = useSharedValue(0);

  useEffect(() => {
    openness.set(withTiming(isOpen ? 1 : 0, OPEN_CONFIG));
  }, [isOpen, openness]);

  const irisStyle = useAnimatedStyle(() => {
    const movement = isMotionReduced ? 0 : openness.get();
    return {
      opacity: 1 - openness.get(),
      transform: [{ scale: 1 + 2 * movement }, { rotate: `${-50 * movement}deg` }],
    };
  });

  return (
    <View onLayout={handleLayout} style={styles.layer}>
      <Animated.View style={[styles.layer, irisStyle]}>
        <Svg viewBox="-50 -50 100 100" width="100%" height="100%">
          <Circle r={APERTURE_RADIUS} fill={lensColors.dark} />
          <Circle r={APERTURE_RADIUS * 0.78} fill={lensColors.base} />
          {BLADES.map(({ path, fill }) => (
            <Path key={path} d={path} fill={fill} stroke={keyColors.dark.edge} strokeWidth={0.6} />
          ))}
        </Svg>
        <View style={styles.layer}>
          <Icon name={icon} size={Math.round(width * 0.17)} color={lensColors.core} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
