import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabCaption } from '@/components/DataScreen/TabCaption';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { buildAbilities } from '@/domain/dataTabs';
import { useCurrentCreature, useLanguage } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

export function AbilitiesTab(): ReactElement {
  const { t } = useTranslation();
  const creature = useCurrentCreature();
  const abilities = buildAbilities(creature, useLanguage());
  return (
    <SheetScrollView key={creature.id}>
      {abilities.map(({ name, description, isHidden }) => (
        <Card key={name} accessible style={styles.card}>
          <View style={styles.heading}>
            <IconDisc name={isHidden ? 'eye-off' : 'star-four-points'} size={34} />
            <AppText variant="heading" style={styles.name}>
              {name}
            </AppText>
            {isHidden && (
              <View style={styles.hiddenBadge}>
                <AppText variant="smallLabel" color={colors.textInverse}>
                  {t('data.abilities.hidden')}
                </AppText>
              </View>
            )}
          </View>
          <AppText color={colors.textSecondary}>{description}</AppText>
        </Card>
      ))}
      {abilities.some((ability) => ability.isHidden) && <TabCaption text={t('data.abilities.hiddenNote')} />}
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  name: { flex: 1 },
  hiddenBadge: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
