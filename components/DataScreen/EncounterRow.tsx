import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabCaption } from '@/components/DataScreen/TabCaption';
import { AppText } from '@/components/ui/AppText';
import type { EncounterContent } from '@/domain/dataTabs';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

interface EncounterRowProps {
  encounter: EncounterContent;
  /** The last row of a game closes its card. */
  isLast: boolean;
}

export function EncounterRow({ encounter: { location, method, levels }, isLast }: EncounterRowProps): ReactElement {
  return (
    <View accessible testID="encounter" style={[styles.row, isLast && styles.lastRow]}>
      <View style={styles.text}>
        <AppText variant="label">{location}</AppText>
        <TabCaption text={method} />
      </View>
      <View style={styles.levels}>
        <AppText variant="smallLabel">{levels}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  lastRow: { paddingBottom: spacing.md, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  text: { flex: 1 },
  levels: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
