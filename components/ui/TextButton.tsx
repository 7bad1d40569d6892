import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { colors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';

interface TextButtonProps {
  text: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
}

export function TextButton({ text, onPress, color = colors.textSecondary, disabled }: TextButtonProps): ReactElement {
  return (
    <HapticPressable accessibilityLabel={text} onPress={onPress} disabled={disabled} style={styles.button}>
      <AppText variant="heading" color={color} align="center">
        {text}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
});
