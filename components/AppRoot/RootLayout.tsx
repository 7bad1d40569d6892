import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppearanceProvider } from '@/components/AppRoot/AppearanceProvider';
import { AppNavigator } from '@/components/AppRoot/AppNavigator';
import { ErrorScreen } from '@/components/ErrorScreen/ErrorScreen';
import { TrophyAnnouncer } from '@/components/TrophyModal/TrophyAnnouncer';
import { CaseSurface } from '@/components/ui/CaseSurface';
import { ToastHost } from '@/components/ui/ToastHost';
import { useStartup } from '@/hooks/useStartup';

export function RootLayout(): ReactElement {
  const { t } = useTranslation();
  const { status, retry } = useStartup();
  return (
    <>
      {status === 'loading' && <CaseSurface />}
      {status === 'failed' && (
        <ErrorScreen
          icon="database-alert"
          title={t('common.storageErrorTitle')}
          message={t('common.storageErrorMessage')}
          actionText={t('common.retry')}
          onAction={retry}
        />
      )}
      {status === 'ready' && (
        <AppearanceProvider>
          <AppNavigator />
          <TrophyAnnouncer />
        </AppearanceProvider>
      )}
      <ToastHost />
    </>
  );
}
