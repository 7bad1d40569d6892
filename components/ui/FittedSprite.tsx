import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Sprite } from '@/components/ui/Sprite';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { springConfig } from '@/theme/motion';

interface FittedSpriteProps {
  creatureId: number;
  tintColor?: string;
  spriteTestID?: string;
  /** Returns content that is centred over the sprite, whose side is `size`. */
  renderOverlay?: (size: number) => ReactNode;
  /** Must give the frame its size, as with `flex: 1`. */
  style: StyleProp<ViewStyle>;
}

const ENTRY_SCALE = 0.7;
const MAX_SPRITE_SIZE = 300;

/** A sprite as large as its frame allows, which springs in when the creature changes. */
export function FittedSprite({
  creatureId,
  tintColor,
  spriteTestID,
  renderOverlay,
  style,
}: FittedSpriteProps): ReactElement {
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const size = Math.min(width, height, MAX_SPRITE_SIZE);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useLayoutEffect(() => {
    scale.set(ENTRY_SCALE);
    scale.set(withSpring(1, springConfig));
  }, [creatureId, scale]);

  return (
    <View onLayout={handleLayout} style={style}>
      <Animated.View style={[styles.center, scaleStyle]}>
        <Sprite creatureId={creatureId} tintColor={tintColor} size={size} testID={spriteTestID} />
        {renderOverlay?.(size)}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
