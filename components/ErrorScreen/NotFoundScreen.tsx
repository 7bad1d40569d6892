import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from '@/components/ErrorScreen/ErrorScreen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      icon="grass"
      title={t('common.notFoundTitle')}
      message={t('common.notFoundMessage')}
      actionText={t('common.openDex')}
      onAction={() => router.dismissTo('/dex')}
    />
  );
}
