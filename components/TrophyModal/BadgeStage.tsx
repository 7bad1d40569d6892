import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';
import { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { getBadgeArt } from '@/assets/badges';
import { FilledSvg } from '@/components/ui/FilledSvg';
import { PixelArtImage } from '@/components/ui/PixelArtImage';
import { Rays } from '@/components/ui/Rays';
import { trophyColors } from '@/theme/colors';
import { durations, springConfig } from '@/theme/motion';
import { playHaptic } from '@/utils/haptics';

const STAGE_HEIGHT = 220;
const BADGE_SIZE = 168;

/** The badge of `dexId`, which drops in over turning rays. */
export function BadgeStage({ dexId, style }: { dexId: number; style: StyleProp<ViewStyle> }): ReactElement {
  const gradientId = useId();
  const offset = useSharedValue(-STAGE_HEIGHT);
  const dropStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    playHaptic('success');
    offset.set(-STAGE_HEIGHT);
    offset.set(withDelay(durations.fade, withSpring(0, springConfig)));
  }, [dexId, offset]);

  return (
    <View testID={`trophy-badge-${dexId}`} style={[styles.stage, style]}>
      <Rays backgroundColor={trophyColors.backdrop} rayColor={trophyColors.rays} isTurning />
      <FilledSvg
        renderShapes={(size) => (
          <>
            <Defs>
              <RadialGradient id={gradientId}>
                <Stop offset={0.2} stopColor={trophyColors.glow} stopOpacity={1} />
                <Stop offset={1} stopColor={trophyColors.glow} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Rect {...size} fill={`url(#${gradientId})`} />
          </>
        )}
      />
      <Animated.View style={dropStyle}>
        <PixelArtImage art={getBadgeArt(dexId)} size={BADGE_SIZE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { minHeight: STAGE_HEIGHT, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
