import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MatchupCell } from '@/components/DataScreen/MatchupCell';
import { TabCaption } from '@/components/DataScreen/TabCaption';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { buildMatchups } from '@/domain/dataTabs';
import { useFontScale } from '@/hooks/useFontScale';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useCurrentCreature } from '@/hooks/useSettings';
import { spacing } from '@/theme/metrics';

const MIN_COLUMN_WIDTH = 148;
/** Two columns, until the card is measured. */
const INITIAL_CARD_SIZE = { width: 2 * MIN_COLUMN_WIDTH, height: 0 };

export function MatchupsTab(): ReactElement {
  const { t } = useTranslation();
  const creature = useCurrentCreature();
  const [{ width }, handleLayout] = useMeasuredSize(INITIAL_CARD_SIZE);
  const fontScale = useFontScale();
  const columnCount = Math.max(Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)), 1);
  return (
    <SheetScrollView key={creature.id}>
      <TabCaption text={t('data.matchups.caption')} />
      <Card onLayout={handleLayout} style={styles.card}>
        {buildMatchups(creature, t).map(({ title, matchups }) => (
          <View key={title}>
            <AppText variant="label" role="heading" style={styles.title}>
              {title}
            </AppText>
            <View style={styles.grid}>
              {matchups.map(({ type, multiplier }) => (
                <View key={type} style={[styles.column, { minWidth: `${Math.floor(1000 / columnCount) / 10}%` }]}>
                  <MatchupCell type={type} multiplier={multiplier} />
                </View>
              ))}
            </View>
          </View>
        ))}
      </Card>
      <TabCaption text={t('data.matchups.footnote')} />
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  title: { marginLeft: spacing.sm - 2, marginBottom: 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { padding: 3 },
});
