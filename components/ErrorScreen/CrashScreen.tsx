import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from '@/components/ErrorScreen/ErrorScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      icon="robot-confused"
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
      actionText={t('common.retry')}
      onAction={() => void retry()}
    />
  );
}
