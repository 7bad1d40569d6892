import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { LocationContent } from '@/domain/dataTabs';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

interface LocationRowProps {
  location: LocationContent;
  /** The last row of a game closes its card. */
  isLast: boolean;
}

export function LocationRow({ location: { name, encounters }, isLast }: LocationRowProps): ReactElement {
  return (
    <View accessible testID="location" style={[styles.row, isLast && styles.lastRow]}>
      <AppText variant="label">{name}</AppText>
      {encounters.map(({ method, levels }, index) => (
        <View key={index} style={styles.encounter}>
          <AppText variant="caption" color={colors.textSecondary} style={styles.method}>
            {method}
          </AppText>
          <AppText variant="smallLabel">{levels}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 2,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.sm + 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  lastRow: { paddingBottom: spacing.edge, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  encounter: { flexDirection: 'row', gap: spacing.sm },
  method: { flex: 1 },
});
