import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COUNT_COLUMN_WIDTH, MatchupRow } from '@/components/TeamScreen/MatchupRow';
import { MemberMultipliers } from '@/components/TeamScreen/MemberMultipliers';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { TeamMatchup } from '@/domain/teamAnalysis';
import { useIncrementalData } from '@/hooks/useIncrementalData';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { Creature, CreatureType } from '@/types/creature';

const COUNT_COLUMNS = ['weak', 'resistant', 'immune'] as const;
const ROWS_PER_FRAME = 6;

export function MatchupTable({ matchups, members }: { matchups: TeamMatchup[]; members: Creature[] }): ReactElement {
  const { t } = useTranslation();
  const [expandedType, setExpandedType] = useState<CreatureType | null>(null);
  const mountedMatchups = useIncrementalData(matchups, { batchSize: ROWS_PER_FRAME });
  return (
    <Card>
      <View aria-hidden style={styles.header}>
        <AppText variant="caption" color={colors.textSecondary} style={styles.typeHeading}>
          {t('collection.team.attackType')}
        </AppText>
        {COUNT_COLUMNS.map((column) => (
          <AppText
            key={column}
            variant="caption"
            color={colors.textSecondary}
            align="center"
            numberOfLines={1}
            maxFontScale={1.15}
            style={styles.countHeading}
          >
            {t(`collection.team.${column}`)}
          </AppText>
        ))}
      </View>
      {mountedMatchups.map((matchup) => {
        const { attackingType } = matchup;
        const isExpanded = attackingType === expandedType;
        return (
          <View key={attackingType} style={styles.row}>
            <MatchupRow
              matchup={matchup}
              isExpanded={isExpanded}
              onPress={() => setExpandedType(isExpanded ? null : attackingType)}
            />
            {isExpanded && <MemberMultipliers attackingType={attackingType} members={members} />}
          </View>
        );
      })}
      <AppText variant="caption" color={colors.textSecondary} style={styles.footnote}>
        {t('collection.team.footnote')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingBottom: spacing.sm },
  typeHeading: { flex: 1 },
  countHeading: { width: COUNT_COLUMN_WIDTH },
  row: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  footnote: { marginTop: spacing.sm },
});
