import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { IconName } from '@/types/icon';

interface ListRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Replaces the title and subtitle as the label of a pressable row. */
  accessibilityLabel?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** One row of a card: an icon, a title and an optional action. */
export function ListRow({ icon, title, subtitle, accessibilityLabel, trailing, onPress }: ListRowProps): ReactElement {
  const content = (
    <>
      <IconDisc name={icon} size={34} />
      <View style={styles.labels}>
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" size={22} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <HapticPressable
      accessibilityLabel={accessibilityLabel ?? (subtitle === undefined ? title : `${title}, ${subtitle}`)}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  labels: { flex: 1 },
});
