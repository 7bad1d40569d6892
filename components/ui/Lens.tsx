import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import { useLensGlow } from '@/hooks/useLensGlow';
import { colors, lensColors, shadows } from '@/theme/colors';
import { radii } from '@/theme/metrics';

/** The blue lens in its silver ring. It flashes with each spoken word. */
export function Lens({ size }: { size: number }): ReactElement {
  const id = useId();
  const glow = useLensGlow();
  const glowStyle = useAnimatedStyle(() => ({ opacity: glow.get() }));
  return (
    <View style={[styles.lens, { width: size, height: size }]}>
      <Svg viewBox="0 0 100 100" width={size} height={size}>
        <Defs>
          <LinearGradient id={`${id}ring`} x1={0.2} y1={0} x2={0.8} y2={1}>
            <Stop offset={0} stopColor={lensColors.ringTop} />
            <Stop offset={1} stopColor={lensColors.ringBottom} />
          </LinearGradient>
          <RadialGradient id={`${id}glass`} cx="60%" cy="66%" rx="70%" ry="70%" fx="60%" fy="66%">
            <Stop offset={0} stopColor={lensColors.light} />
            <Stop offset={0.58} stopColor={lensColors.base} />
            <Stop offset={1} stopColor={lensColors.dark} />
          </RadialGradient>
          <RadialGradient id={`${id}glint`}>
            <Stop offset={0.35} stopColor={colors.surface} stopOpacity={0.95} />
            <Stop offset={1} stopColor={colors.surface} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${id}ring)`} />
        <Circle cx={50} cy={50} r={41} fill={`url(#${id}glass)`} stroke={lensColors.dark} strokeWidth={1} />
        <Circle cx={35} cy={32} r={14} fill={`url(#${id}glint)`} />
      </Svg>
      <Animated.View
        testID="lens-glow"
        style={[styles.glow, { boxShadow: `0 0 ${size / 3}px ${size / 16}px ${lensColors.light}` }, glowStyle]}
      >
        <Svg viewBox="0 0 100 100" width={size} height={size}>
          <Defs>
            <RadialGradient id={`${id}core`}>
              <Stop offset={0.15} stopColor={lensColors.core} />
              <Stop offset={1} stopColor={lensColors.light} stopOpacity={0.75} />
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={40} fill={`url(#${id}core)`} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: { borderRadius: radii.pill, boxShadow: shadows.raised },
  glow: { ...StyleSheet.absoluteFill, borderRadius: radii.pill },
});
