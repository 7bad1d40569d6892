import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { IndicatorLight } from '@/components/ui/IndicatorLight';
import { indicatorColors } from '@/theme/colors';

interface IndicatorLightsProps {
  /** Blinks the three lights in turn, as at power-on. */
  shouldBlink?: boolean;
  style?: StyleProp<ViewStyle>;
}

const BLINK_STAGGER_MS = 140;

export function IndicatorLights({ shouldBlink = false, style }: IndicatorLightsProps): ReactElement {
  return (
    <View style={[styles.lights, style]}>
      {indicatorColors.map((color, index) => (
        <IndicatorLight key={color} color={color} blinkDelayMs={shouldBlink ? index * BLINK_STAGGER_MS : null} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lights: { flexDirection: 'row', gap: 6 },
});
