import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { IconName } from '@/types/icon';

interface CreditSectionProps {
  icon: IconName;
  topic: 'disclaimer' | 'privacy' | 'data' | 'text' | 'model' | 'art';
}

export function CreditSection({ icon, topic }: CreditSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ListRow icon={icon} title={t(`credits.${topic}Title`)} />
      <AppText color={colors.textSecondary}>{t(`credits.${topic}`)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
});
