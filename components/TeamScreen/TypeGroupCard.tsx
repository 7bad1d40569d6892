import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TypeChip } from '@/components/ui/TypeChip';
import type { TeamMatchup } from '@/domain/teamAnalysis';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import type { IconName } from '@/types/icon';

interface TypeGroupCardProps {
  tone: 'danger' | 'success';
  icon: IconName;
  title: string;
  matchups: TeamMatchup[];
  testID?: string;
  children?: ReactNode;
}

export function TypeGroupCard({ tone, icon, title, matchups, testID, children }: TypeGroupCardProps): ReactElement {
  return (
    <View accessible testID={testID} style={[styles.card, { backgroundColor: colors[`${tone}Surface`] }]}>
      <View style={styles.row}>
        <Icon name={icon} size={20} color={colors[tone]} />
        <AppText variant="heading" color={colors[tone]} style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={[styles.row, styles.chips]}>
        {matchups.map(({ attackingType }) => (
          <TypeChip key={attackingType} type={attackingType} />
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.edge, paddingVertical: spacing.md, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  title: { flex: 1 },
  chips: { flexWrap: 'wrap' },
});
