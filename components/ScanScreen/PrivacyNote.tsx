import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useCasePalette } from '@/hooks/useSettings';
import { spacing } from '@/theme/metrics';

export function PrivacyNote(): ReactElement {
  const { t } = useTranslation();
  const palette = useCasePalette();
  return (
    <View style={styles.note}>
      <Icon name="shield-lock" size={16} color={palette.text} />
      <AppText variant="smallLabel" color={palette.text} style={styles.text}>
        {t('scan.privacy')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.xs },
  text: { flexShrink: 1 },
});
