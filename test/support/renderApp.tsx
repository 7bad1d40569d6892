import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { AppProviders } from '@/components/AppRoot/AppProviders';
import { createAppStore } from '@/redux/store';
import { createTestServices } from '@/test/support/testServices';

export const PORTRAIT = { width: 390, height: 844 };
export const LANDSCAPE = { width: 844, height: 390 };
export const UNFOLDED = { width: 848, height: 740 };

const FRAME_MS = 16;
const LIST_MOUNT_FRAME_COUNT = 20;

beforeEach(async () => {
  jest.useRealTimers();
  await AsyncStorage.clear();
});

function setWindowSize(size) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Advances the fake clock and settles the promises and renders that follow. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs enough animation frames for a list to mount all the cells that it shows. */
export async function finishListMount() {
  for (let frameIndex = 0; frameIndex < LIST_MOUNT_FRAME_COUNT; frameIndex += 1) await advanceTime(FRAME_MS);
}

/** Renders the real routes on stand-in services and fake timers. A second call in a test acts as a restart. */
export async function renderApp({
  url = '/dex',
  size = PORTRAIT,
  settings = undefined,
  hasPlus = false,
  services: serviceOverrides = {},
} = {}) {
  jest.useRealTimers();
  if (settings) await AsyncStorage.setItem('settings.v1', JSON.stringify(settings));
  if (hasPlus) await AsyncStorage.setItem('entitlement.v1', JSON.stringify({ plusOwned: true }));
  setWindowSize(size);
  const services = { ...(await createTestServices({ hasPlus })), ...serviceOverrides };
  const store = createAppStore(services);
  const view = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime();
  await advanceTime();
  return { services, store, unmount: view.unmount, getPathname: view.getPathname };
}

/** Presses the control with the accessibility label `name`. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function resizeWindow(size) {
  act(() => setWindowSize(size));
  fireEvent(screen.getByTestId('app-root'), 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
  await advanceTime();
}
