import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '@/test/support/renderApp';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

beforeEach(() => jest.mocked(getLocales).mockReturnValue([{ languageCode: 'en', measurementSystem: 'metric' }]));

function getOption(name) {
  return screen.getByRole('radio', { name });
}

it('follows the first supported language and the units of the device at first launch', async () => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'ca', measurementSystem: 'us' }, { languageCode: 'es' }]);

  await renderApp({ url: '/settings' });

  expect(getOption('Imperiales')).toBeChecked();
});

it('translates the screen when the language changes', async () => {
  await renderApp({ url: '/settings' });

  await pressControl('Italiano', 'radio');

  expect(screen.getByRole('heading', { name: 'Impostazioni' })).toBeOnTheScreen();
});

it('keeps a setting after a restart', async () => {
  const { unmount } = await renderApp({ url: '/settings' });
  await pressControl('Imperial', 'radio');
  unmount();

  await renderApp({ url: '/settings' });

  expect(getOption('Imperial')).toBeChecked();
});

it('keeps the valid stored settings beside corrupt ones', async () => {
  const { store } = await renderApp({
    url: '/settings',
    settings: { lang: 'xx', units: 'imperial', lastSeenId: 5000, readAloud: 'no' },
  });

  expect(store.getState().settings).toMatchObject({ lang: 'en', units: 'imperial', lastSeenId: 1, readAloud: true });
});

it.each(['{"lang":', 'null', '[]', '7'])('starts with defaults when the stored settings are %s', async (storedText) => {
  await AsyncStorage.setItem('settings.v1', storedText);

  await renderApp({ url: '/settings' });

  expect(getOption('English')).toBeChecked();
});

it('reverts a setting and says so when it cannot be saved', async () => {
  await renderApp({ url: '/settings' });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await pressControl('Imperial', 'radio');

  expect(getOption('Metric')).toBeChecked();
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

it('loads the stored settings on retry after storage could not be read', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Storage unavailable'));
  await renderApp({ url: '/settings', settings: { units: 'imperial' } });

  await pressControl('Try again');

  expect(getOption('Imperial')).toBeChecked();
});

it('plays a sample of a locked voice without selecting it', async () => {
  const { services } = await renderApp({ url: '/settings' });

  await pressControl('Robot, needs Plus', 'radio');

  expect(services.speaker.utterances).toMatchObject([{ pitch: 0.5 }]);
  expect(getOption('Classic')).toBeChecked();
});

it('opens the unlock screen for a locked case colour', async () => {
  const { getPathname } = await renderApp({ url: '/settings' });

  await pressControl('Blue, needs Plus', 'radio');

  expect(getPathname()).toBe('/plus');
});

it('selects a case colour with Plus', async () => {
  await renderApp({ url: '/settings', hasPlus: true });

  await pressControl('Blue', 'radio');

  expect(getOption('Blue')).toBeChecked();
});

it('says in Credits that a model wrote our own text', async () => {
  await renderApp({ url: '/settings' });

  await pressControl('Credits');

  expect(screen.getByText(/entries 808 to 1025.+language model wrote them/)).toBeOnTheScreen();
});
