import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TypeChip } from '@/components/ui/TypeChip';
import { radii } from '@/theme/metrics';
import { getMultiplierStyle } from '@/theme/multiplierStyles';
import type { CreatureType } from '@/types/creature';

export function MatchupCell({ type, multiplier }: { type: CreatureType; multiplier: number }): ReactElement {
  const { text, color, fillColor } = getMultiplierStyle(multiplier);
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
  chip: { flexGrow: 1, minHeight: 28 },
  multiplier: { minWidth: 34, marginRight: 2 },
});
