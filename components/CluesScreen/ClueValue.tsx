import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TypeChip } from '@/components/ui/TypeChip';
import type { ClueKind } from '@/domain/clueRound';
import { formatHeight, formatWeight } from '@/domain/units';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLanguage } from '@/hooks/useSettings';
import { selectUnits } from '@/redux/settings/slice';
import { displayColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { Creature } from '@/types/creature';

interface ClueValueProps {
  creature: Creature;
  kind: Exclude<ClueKind, 'entry'>;
  isLarge: boolean;
}

export function ClueValue({ creature, kind, isLarge }: ClueValueProps): ReactElement {
  const language = useLanguage();
  const units = useAppSelector(selectUnits);
  if (kind === 'type') {
    return (
      <View style={styles.types}>
        {creature.types.map((type) => (
          <TypeChip key={type} type={type} style={styles.chip} />
        ))}
      </View>
    );
  }
  return (
    <AppText variant={isLarge ? 'title' : 'heading'} color={displayColors.text}>
      {kind === 'height'
        ? formatHeight(creature.heightDm, units, language)
        : formatWeight(creature.weightHg, units, language)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  types: { flexShrink: 1, flexDirection: 'row', gap: spacing.xs },
  chip: { flexShrink: 1 },
});
