import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FilterChip } from '@/components/ui/FilterChip';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface OptionRowProps<Option> {
  label: string;
  options: readonly Option[];
  getOptionLabel?: (option: Option) => string;
  selectedOption: Option | null;
  onSelect: (option: Option) => void;
}

export function OptionRow<Option extends string | number>({
  label,
  options,
  getOptionLabel = String,
  selectedOption,
  onSelect,
}: OptionRowProps<Option>): ReactElement {
  return (
    <>
      <AppText variant="caption" color={colors.textSecondary}>
        {label}
      </AppText>
      <View role="radiogroup" accessibilityLabel={label} style={styles.options}>
        {options.map((option) => (
          <FilterChip
            key={option}
            label={getOptionLabel(option)}
            fillColor={colors.border}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
