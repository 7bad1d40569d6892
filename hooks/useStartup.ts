import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { loadStoredState } from '@/redux/persistence/loadStoredState';
import { fontAssets } from '@/theme/fontAssets';

type StartupStatus = 'loading' | 'ready' | 'failed';

/** Loads fonts and stored data behind the splash screen. A font that fails to load falls back to the system's. */
export function useStartup(): { status: StartupStatus; retry: () => void } {
  const store = useAppStore();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [storageStatus, setStorageStatus] = useState<StartupStatus>('loading');

  const loadStorage = useCallback(() => {
    loadStoredState(store).then(
      () => setStorageStatus('ready'),
      () => setStorageStatus('failed'),
    );
  }, [store]);
  useEffect(loadStorage, [loadStorage]);

  const status = areFontsLoaded || fontError ? storageStatus : 'loading';
  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  return { status, retry: loadStorage };
}
