import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { useLockedLabel } from '@/hooks/useLockedLabel';
import { colors, shadows } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';

export interface Segment<Value> {
  value: Value;
  label: string;
  isLocked?: boolean;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const getLockedLabel = useLockedLabel();
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.track}>
      {segments.map(({ value, label, isLocked = false }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? colors.textPrimary : colors.textMuted;
        return (
          <HapticPressable
            key={value}
            role="radio"
            accessibilityLabel={getLockedLabel(label, isLocked)}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.thumb} />}
            <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
              {label}
            </AppText>
            {isLocked && <Icon name="lock" size={13} color={color} />}
          </HapticPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.display + 2, backgroundColor: colors.border },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  thumb: {
    ...StyleSheet.absoluteFill,
    margin: 3,
    borderRadius: radii.key,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  label: { flexShrink: 1 },
});
