import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { playHaptic } from '@/utils/haptics';

export interface HapticPressableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  accessibilityLabel: string;
  onPress: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming while pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a required label, a haptic, and a visible pressed state. */
export function HapticPressable({
  onPress,
  onLongPress,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: HapticPressableProps): ReactElement {
  function handlePress(): void {
    playHaptic('keyPress');
    onPress();
  }

  function handleLongPress(): void {
    playHaptic('longPress');
    onLongPress?.();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
