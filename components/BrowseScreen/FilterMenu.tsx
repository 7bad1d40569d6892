import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { FilterChip } from '@/components/ui/FilterChip';
import { spacing } from '@/theme/metrics';
import type { IconName } from '@/types/icon';

interface FilterMenuProps<Value> {
  title: string;
  allLabel: string;
  options: readonly { value: Value; label: string; icon?: IconName; color?: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value | null) => void;
}

/** A chip that shows one filter's value, and opens a sheet of its options. */
export function FilterMenu<Value extends string>({
  title,
  allLabel,
  options,
  selectedValue,
  onSelect,
}: FilterMenuProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(({ value }) => value === selectedValue);

  function handleSelect(value: Value | null): void {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <FilterChip
        isMenu
        label={selectedOption?.label ?? title}
        icon={selectedOption?.icon}
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" accessibilityLabel={title} style={styles.options}>
            <FilterChip label={allLabel} isSelected={selectedValue === null} onPress={() => handleSelect(null)} />
            {options.map(({ value, label, icon, color }) => (
              <FilterChip
                key={value}
                label={label}
                icon={icon}
                fillColor={color}
                isSelected={value === selectedValue}
                onPress={() => handleSelect(value)}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
});
