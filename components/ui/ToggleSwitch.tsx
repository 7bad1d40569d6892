import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { colors, shadows } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii } from '@/theme/metrics';
import { durations } from '@/theme/motion';

interface ToggleSwitchProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

export function ToggleSwitch({ accessibilityLabel, isOn, onChange }: ToggleSwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.fade }) }],
  }));
  return (
    <HapticPressable
      role="switch"
      accessibilityLabel={accessibilityLabel}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: isOn ? colors.successBright : colors.borderStrong }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
