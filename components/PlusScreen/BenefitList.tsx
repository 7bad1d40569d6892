import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CaseSwatch } from '@/components/ui/CaseSwatch';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/theme/metrics';
import { CASE_COLORS, FREE_CASE_COLOR } from '@/types/settings';

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ListRow icon="check-circle" title={t('plus.benefits.tracker')} />
      <ListRow icon="heart" title={t('plus.benefits.team')} />
      <ListRow icon="map-marker" title={t('plus.benefits.encounters')} subtitle={t('plus.coverage')} />
      <ListRow icon="account-voice" title={t('plus.benefits.voices')} />
      <ListRow icon="cloud-sync" title={t('plus.benefits.sync')} />
      <ListRow icon="palette" title={t('plus.benefits.colors')} />
      <View style={styles.swatches}>
        {CASE_COLORS.filter((caseColor) => caseColor !== FREE_CASE_COLOR).map((caseColor) => (
          <CaseSwatch key={caseColor} caseColor={caseColor} size={26} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingLeft: 46 },
});
