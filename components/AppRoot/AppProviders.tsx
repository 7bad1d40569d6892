import '@/i18n/setup';

import { StatusBar } from 'expo-status-bar';
import { t } from 'i18next';
import { useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { RootSizeContext } from '@/hooks/useDeviceLayout';
import { useFoldReadings } from '@/hooks/useFoldReadings';
import { FontScaleContext } from '@/hooks/useFontScale';
import { useLanguageSetting } from '@/hooks/useLanguageSetting';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { ServicesContext } from '@/hooks/useServices';
import { NarratorContext } from '@/hooks/useSpeech';
import type { AppStore } from '@/redux/store';
import { createNarrator } from '@/services/narrator';
import type { Services } from '@/services/services';
import { showToast } from '@/utils/showToast';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps): ReactElement {
  const [narrator] = useState(() =>
    createNarrator(services.speaker, (notice) => showToast('info', t(`speech.${notice}`))),
  );
  const { width, height } = Dimensions.get('window');
  const [rootSize, handleLayout] = useMeasuredSize({ width, height });
  const fontScale = useSyncExternalStore(services.fontScale.subscribe, services.fontScale.get);
  useLanguageSetting(store);
  useFoldReadings(store, services.foldSensor);

  return (
    <GestureHandlerRootView>
      {/* For the default case. `AppearanceProvider` overrides it while it is mounted. */}
      <StatusBar style="light" />
      <View testID="app-root" role="main" onLayout={handleLayout} style={styles.root}>
        <Provider store={store}>
          <ServicesContext value={services}>
            <NarratorContext value={narrator}>
              <RootSizeContext value={rootSize}>
                <FontScaleContext value={fontScale}>{children}</FontScaleContext>
              </RootSizeContext>
            </NarratorContext>
          </ServicesContext>
        </Provider>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
