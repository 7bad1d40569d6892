import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getTypeName } from '@/catalog/names';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useLanguage } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { typeStyles } from '@/theme/typeStyles';
import type { CreatureType } from '@/types/creature';

interface TypeChipProps {
  type: CreatureType;
  /** For a chip on a type-tinted screen. */
  isOutlined?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TypeChip({ type, isOutlined = false, style }: TypeChipProps): ReactElement {
  const language = useLanguage();
  const { color, icon } = typeStyles[type];
  return (
    <View style={[styles.chip, { backgroundColor: color }, isOutlined && styles.outlined, style]}>
      <Icon name={icon} size={14} />
      <AppText variant="smallLabel" numberOfLines={1} style={styles.label}>
        {getTypeName(type, language)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.sm + 2,
    borderRadius: radii.pill,
  },
  outlined: { minHeight: 28, borderWidth: 1.5, borderColor: colors.textPrimary },
  label: { flexShrink: 1 },
});
