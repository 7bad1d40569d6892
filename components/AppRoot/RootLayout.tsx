import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppNavigator } from '@/components/AppRoot/AppNavigator';
import { LanguageProvider } from '@/components/AppRoot/LanguageProvider';
import { ErrorScreen } from '@/components/ErrorScreen/ErrorScreen';
import { TrophyAnnouncer } from '@/components/TrophyModal/TrophyAnnouncer';
import { CaseSurface } from '@/components/ui/CaseSurface';
import { ToastHost } from '@/components/ui/ToastHost';
import { useCasePalette } from '@/hooks/useSettings';
import { useStartup } from '@/hooks/useStartup';

export function RootLayout(): ReactElement {
  const { t } = useTranslation();
  const { statusBarStyle } = useCasePalette();
  const { status, retry } = useStartup();
  return (
    <>
      <StatusBar style={statusBarStyle} />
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
        <LanguageProvider>
          <AppNavigator />
          <TrophyAnnouncer />
        </LanguageProvider>
      )}
      <ToastHost />
    </>
  );
}
