import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTypeName } from '@/catalog/names';
import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { TypeChip } from '@/components/ui/TypeChip';
import { isSharedWeakness, type TeamMatchup } from '@/domain/teamAnalysis';
import { useLanguage } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';

export const COUNT_COLUMN_WIDTH = 64;

interface MatchupRowProps {
  matchup: TeamMatchup;
  isExpanded: boolean;
  onPress: () => void;
}

export function MatchupRow({ matchup, isExpanded, onPress }: MatchupRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { attackingType, weakCount, resistantCount, immuneCount } = matchup;
  const isFlagged = isSharedWeakness(matchup);
  const label = t('collection.team.rowLabel', { ...matchup, type: getTypeName(attackingType, language) });

  function renderCount(count: number, isHighlighted = false): ReactElement {
    const plainColor = count > 0 ? colors.textPrimary : colors.textSecondary;
    return (
      <View style={styles.countCell}>
        <View style={isHighlighted && styles.flag}>
          <AppText variant="number" color={isHighlighted ? colors.textInverse : plainColor}>
            {count > 0 ? count : '–'}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <HapticPressable
      accessibilityLabel={isFlagged ? t('collection.team.flaggedLabel', { label }) : label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.typeCell}>
        <TypeChip type={attackingType} />
      </View>
      {renderCount(weakCount, isFlagged)}
      {renderCount(resistantCount)}
      {renderCount(immuneCount)}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  // A long type name may use the blank side of the first count.
  typeCell: { flex: 1, marginRight: -spacing.md, alignItems: 'flex-start' },
  countCell: { width: COUNT_COLUMN_WIDTH, alignItems: 'center' },
  flag: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: 3,
    borderRadius: radii.key - 2,
    backgroundColor: colors.danger,
  },
});
