import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable, type HapticPressableProps } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { searchFieldStyles } from '@/components/ui/SearchField';
import { useCasePalette } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

/** A search field at rest. It opens `CreaturePicker`, whose field and results stay above the keyboard. */
export function SearchButton({ style, ...pressableProps }: Omit<HapticPressableProps, 'children'>): ReactElement {
  const { seam } = useCasePalette();
  return (
    <HapticPressable
      style={[searchFieldStyles.field, { borderColor: seam }, pressableProps.disabled && styles.disabled, style]}
      {...pressableProps}
    >
      <Icon name="magnify" size={22} color={colors.textSecondary} />
      <AppText color={colors.textSecondary} numberOfLines={1} style={styles.label}>
        {pressableProps.accessibilityLabel}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.6 },
  label: { flex: 1, paddingRight: spacing.xs },
});
