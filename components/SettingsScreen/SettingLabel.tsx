import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

export function SettingLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color={colors.textSecondary} role="heading" style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: spacing.sm },
});
