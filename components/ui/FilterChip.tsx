import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';
import type { IconName } from '@/types/icon';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** The fill while not selected. */
  fillColor?: string;
  /** Makes the chip a button that opens the options. */
  isMenu?: boolean;
}

/** One option of a `radiogroup`. */
export function FilterChip({
  label,
  isSelected,
  onPress,
  icon,
  fillColor = colors.surface,
  isMenu = false,
}: FilterChipProps): ReactElement {
  const color = isSelected ? colors.textInverse : colors.textPrimary;
  return (
    <HapticPressable
      role={isMenu ? 'button' : 'radio'}
      accessibilityLabel={label}
      aria-checked={isMenu ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.textPrimary : fillColor }]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {isMenu && <Icon name="chevron-down" size={18} color={color} />}
      </View>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.edge,
    borderRadius: radii.pill,
  },
});
