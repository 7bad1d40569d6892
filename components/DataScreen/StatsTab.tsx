import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getOriginText } from '@/catalog/names';
import { FactCard } from '@/components/DataScreen/FactCard';
import { StatBar } from '@/components/DataScreen/StatBar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { buildStats } from '@/domain/dataTabs';
import { formatHeight, formatWeight } from '@/domain/units';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { useCurrentCreature, useLanguage } from '@/hooks/useSettings';
import { getSpokenHeight, getSpokenWeight } from '@/i18n/spokenText';
import { selectUnits } from '@/redux/settings/slice';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

/** The value of a full bar, unless the creature has a higher stat. Few stats exceed it, though one reaches 255. */
const FULL_BAR_VALUE = 180;
/** Below this height the rows are closer together, so that the whole chart is visible without scrolling. */
const SHORT_AREA_HEIGHT = 700;

export function StatsTab(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const units = useAppSelector(selectUnits);
  const creature = useCurrentCreature();
  const { height, regions } = useDeviceLayout();
  const { heightDm, weightHg } = creature;
  const { rows, total } = buildStats(creature, t);
  const maxValue = Math.max(FULL_BAR_VALUE, ...rows.map((row) => row.value));
  const isCompact = (regions?.second.height ?? height) < SHORT_AREA_HEIGHT;

  return (
    <SheetScrollView>
      <Card style={isCompact ? styles.compactChart : styles.chart}>
        {rows.map(({ label, value }, index) => (
          <StatBar key={label} label={label} value={value} maxValue={maxValue} index={index} />
        ))}
        <View accessible style={[styles.total, isCompact && styles.compactTotal]}>
          <AppText variant="heading">{t('data.stats.total')}</AppText>
          <AppText variant="largeNumber">{total}</AppText>
        </View>
      </Card>
      <View style={styles.measurements}>
        <FactCard
          icon="ruler"
          label={t('data.stats.height')}
          value={formatHeight(heightDm, units, language)}
          spokenValue={getSpokenHeight(heightDm, units, language)}
          style={styles.measurement}
        />
        <FactCard
          icon="weight"
          label={t('data.stats.weight')}
          value={formatWeight(weightHg, units, language)}
          spokenValue={getSpokenWeight(weightHg, units, language)}
          style={styles.measurement}
        />
      </View>
      <FactCard icon="map-marker" label={t('data.stats.origin')} value={getOriginText(creature, language)} />
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.lg, paddingTop: spacing.lg },
  compactChart: { gap: spacing.sm, paddingVertical: spacing.md },
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  compactTotal: { paddingTop: spacing.xs },
  measurements: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  measurement: { flexGrow: 1, flexBasis: 140 },
});
