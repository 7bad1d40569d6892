import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Defs, Path, Pattern, RadialGradient, Rect, Stop } from 'react-native-svg';

import { FilledSvg } from '@/components/ui/FilledSvg';
import { colors, getTint } from '@/theme/colors';
import { fadeConfig } from '@/theme/motion';

const GRID_SIZE = 14;

/** The lit background of a screen: a fine grid on a tint of `color` (`#RRGGBB`), which cross-fades when it changes. */
export const ScreenGlow = memo(function ScreenGlow({ color }: { color: string }): ReactElement {
  const glowId = useId();
  const gridId = useId();
  const tint = getTint(color, 0.62);
  const tintStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(tint, fadeConfig) }));
  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, tintStyle]} />
      <FilledSvg
        renderShapes={(size) => (
          <>
            <Defs>
              <RadialGradient id={glowId} cx="56%" cy="56%" rx="66%" ry="66%" fx="56%" fy="56%">
                <Stop offset={0} stopColor={colors.surface} stopOpacity={0.92} />
                <Stop offset={1} stopColor={colors.surface} stopOpacity={0} />
              </RadialGradient>
              <Pattern id={gridId} width={GRID_SIZE} height={GRID_SIZE} patternUnits="userSpaceOnUse">
                <Path d={`M0 0.5H${GRID_SIZE}M0.5 0V${GRID_SIZE}`} stroke={colors.surface} strokeOpacity={0.3} />
              </Pattern>
            </Defs>
            <Rect {...size} fill={`url(#${glowId})`} />
            <Rect {...size} fill={`url(#${gridId})`} />
          </>
        )}
      />
    </View>
  );
});
