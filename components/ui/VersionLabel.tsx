import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/theme/colors';

export function VersionLabel(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color={colors.textSecondary} align="center">
      {t('settings.version', { version: Constants.expoConfig?.version })} · {t('settings.fanMade')}
    </AppText>
  );
}
