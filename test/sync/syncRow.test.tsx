import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, AppState } from 'react-native';

import { createSyncClient, SYNC_TIMEOUT_MS } from '@/axios/syncClient';
import { createMemoryServer } from '@/dev/sync/memoryServer';
import { EDIT_DEBOUNCE_MS } from '@/hooks/useSyncTriggers';
import { toggleFavourite } from '@/redux/collection/thunks';
import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';

const SIGN_IN_LABEL = 'Sign in again, Your collection is safe on this phone';
const RETRY_LABEL = 'Try again, Your collection is safe on this phone';

let server;
let appStateListeners;

beforeEach(() => {
  server = createMemoryServer();
  appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function renderSettings({ hasPlus = true, ...settings } = {}) {
  const services = { syncApi: createSyncClient(server.http) };
  return renderApp({ url: '/settings', hasPlus, settings: { syncOn: true, ...settings }, services });
}

async function changeAppState(appState) {
  act(() => appStateListeners.forEach((listener) => listener(appState)));
  await advanceTime();
}

describe('the row', () => {
  it('opens the unlock screen for a free user', async () => {
    const { getPathname } = await renderSettings({ hasPlus: false });
    await pressControl('Cloud sync, needs Plus');
    expect(getPathname()).toBe('/plus');
  });

  it('shows off, syncing, then the last sync', async () => {
    await renderSettings({ syncOn: false });
    expect(screen.getByText('Off')).toBeOnTheScreen();
    server.delayMs = 1000;
    await pressControl('Cloud sync', 'switch');
    expect(screen.getByText('Syncing…')).toBeOnTheScreen();
    await advanceTime(2000);
    expect(screen.getByText('Last synced just now')).toBeOnTheScreen();
  });

  it.each([
    ['en', 'Last synced 5 minutes ago'],
    ['es', 'Sincronizado hace 5 minutos'],
    ['it', 'Sincronizzato 5 minuti fa'],
  ])('keeps the age of the last sync current in %s', async (lang, expectedText) => {
    await renderSettings({ lang });
    await advanceTime(5 * 60_000);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['offline', 'Needs a connection'],
    ['unauthorized', 'Signed out of cloud'],
    ['unavailable', 'The cloud could not sync right now'],
  ])('shows and announces the reason while the server is %s', async (mode, expectedText) => {
    await renderSettings();
    Object.assign(server, { mode });
    await pressControl('Sync now');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedText);
  });

  it('times out after 10 s', async () => {
    await renderSettings();
    server.delayMs = 60_000;
    await pressControl('Sync now');
    await advanceTime(SYNC_TIMEOUT_MS - 1);
    expect(screen.getByText('Syncing…')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText('The cloud took too long to answer')).toBeOnTheScreen();
  });

  it.each([
    ['offline', RETRY_LABEL],
    ['unauthorized', SIGN_IN_LABEL],
  ])('recovers on a tap after the server was %s', async (mode, label) => {
    server.mode = mode;
    await renderSettings();
    server.mode = 'online';
    await pressControl(label);
    expect(screen.getByText('Last synced just now')).toBeOnTheScreen();
  });
});

describe('automatic sync', () => {
  async function renderSyncedApp() {
    const app = await renderSettings();
    server.requestLog.length = 0;
    return app;
  }

  it('runs on launch', async () => {
    await renderSettings();
    expect(server.requestLog).toEqual(['POST /auth/session', 'GET /sync']);
  });

  it('runs on return to the foreground', async () => {
    await renderSyncedApp();
    await changeAppState('background');
    await changeAppState('active');
    expect(server.requestLog).toEqual(['GET /sync']);
  });

  it('runs once after a series of edits', async () => {
    const { store } = await renderSyncedApp();
    for (const creatureId of [1, 4, 7]) {
      await act(() => store.dispatch(toggleFavourite(creatureId)));
      await advanceTime(EDIT_DEBOUNCE_MS - 1);
    }
    await advanceTime(60_000);
    expect(server.requestLog).toEqual(['POST /sync', 'GET /sync']);
  });

  it('pushes a recent edit when the app goes to the background', async () => {
    const { store } = await renderSyncedApp();
    await act(() => store.dispatch(toggleFavourite(25)));
    await changeAppState('background');
    expect(server.requestLog).toEqual(['POST /sync', 'GET /sync']);
  });

  it.each([
    ['while sync is off', { syncOn: false }],
    ['without Plus', { hasPlus: false }],
  ])('makes no request %s', async (_condition, options) => {
    const { store } = await renderSettings(options);
    await act(() => store.dispatch(toggleFavourite(25)));
    await changeAppState('active');
    await advanceTime(60_000);
    expect(server.requestLog).toEqual([]);
  });

  it('does not sign in again after a 401, even after a restart', async () => {
    server.mode = 'unauthorized';
    const { unmount } = await renderSyncedApp();
    server.mode = 'online';
    await changeAppState('active');
    unmount();
    await renderSettings();
    expect(server.requestLog).toEqual([]);
    expect(screen.getByText('Signed out of cloud')).toBeOnTheScreen();
  });
});
