import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisplayMessage } from '@/components/ScanScreen/DisplayMessage';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { displayColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

const SUBJECTS = [
  { name: 'card', icon: 'cards' },
  { name: 'toy', icon: 'teddy-bear' },
  { name: 'drawing', icon: 'draw' },
  { name: 'picture', icon: 'image' },
] as const;

/** What the lens can recognize, shown while there is no guess. */
export function ScanHints(): ReactElement {
  const { t } = useTranslation();
  return (
    <DisplayMessage message={t('scan.hint')}>
      <View style={styles.subjects}>
        {SUBJECTS.map(({ name, icon }) => (
          <View key={name} style={styles.subject}>
            <Icon name={icon} size={40} color={displayColors.accent} />
            <AppText variant="caption" color={displayColors.unspoken} numberOfLines={1}>
              {t(`scan.subjects.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
    </DisplayMessage>
  );
}

const styles = StyleSheet.create({
  subjects: { flexDirection: 'row', width: '100%', maxWidth: 340 },
  subject: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
