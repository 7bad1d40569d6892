import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TypeChip } from '@/components/ui/TypeChip';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import type { CreatureType } from '@/types/creature';

const NEUTRAL_APPEARANCE = { text: '1×', color: colors.textSecondary, fillColor: colors.background };
const APPEARANCES: Partial<Record<number, { text: string; color: string; fillColor: string }>> = {
  4: { text: '4×', color: colors.textInverse, fillColor: colors.danger },
  2: { text: '2×', color: colors.danger, fillColor: colors.dangerSurface },
  0.5: { text: '½×', color: colors.success, fillColor: colors.successSurface },
  0.25: { text: '¼×', color: colors.textInverse, fillColor: colors.success },
  0: { text: '0×', color: colors.textInverse, fillColor: colors.textPrimary },
};

export function MatchupCell({ type, multiplier }: { type: CreatureType; multiplier: number }): ReactElement {
  const { text, color, fillColor } = APPEARANCES[multiplier] ?? NEUTRAL_APPEARANCE;
  return (
    <View accessible testID={`matchup-${type}`} style={[styles.cell, { backgroundColor: fillColor }]}>
      <TypeChip type={type} style={styles.chip} />
      <AppText variant="heading" color={color} align="center" style={styles.multiplier}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center', padding: 2, borderRadius: radii.pill },
  chip: { flex: 1, minHeight: 28 },
  multiplier: { minWidth: 40 },
});
