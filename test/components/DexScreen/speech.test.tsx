import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { getEntryText } from '@/catalog/entryText';
import { createFakeSpeaker, FAKE_WORD_DURATION_MS } from '@/dev/speech/fakeSpeaker';
import { advanceTime, finishListMount, pressControl, renderApp } from '@/test/support/renderApp';

const mockRenderCounts = { sprite: 0, words: 0, text: 0, icon: 0 };

jest.mock('@/components/ui/Sprite', () => ({
  Sprite: () => {
    mockRenderCounts.sprite += 1;
    return null;
  },
}));
jest.mock('@/components/ui/Icon', () => ({
  Icon: () => {
    mockRenderCounts.icon += 1;
    return null;
  },
}));
jest.mock('@/components/ui/AppText', () => {
  const { AppText } = jest.requireActual('@/components/ui/AppText');
  return {
    AppText: (props) => {
      // Only the description's words measure their position.
      mockRenderCounts[props.onLayout ? 'words' : 'text'] += 1;
      return <AppText {...props} />;
    },
  };
});

/** "Pikachu. Mouse Pokémon." has three words. */
const INTRODUCTION_MS = 3 * FAKE_WORD_DURATION_MS;

function resetRenderCounts() {
  Object.assign(mockRenderCounts, { sprite: 0, words: 0, text: 0, icon: 0 });
}

function getSpokenTexts(services) {
  return services.speaker.utterances.map(({ text }) => text);
}

it('reads the name and category, then the description', async () => {
  const { services } = await renderApp({ url: '/dex?id=25', settings: { lang: 'it' } });

  await advanceTime(INTRODUCTION_MS);

  expect(getSpokenTexts(services)).toEqual(['Pikachu. Pokémon Topo.', getEntryText(25, 'it').replaceAll('’', "'")]);
});

it('highlights the word being spoken', async () => {
  await renderApp({ url: '/dex?id=25' });

  await advanceTime(INTRODUCTION_MS + 2 * FAKE_WORD_DURATION_MS);

  expect(screen.getByTestId('spoken-word')).toHaveTextContent(getEntryText(25, 'en').split(' ')[2]);
});

it('re-renders only two words of the description on a word boundary', async () => {
  await renderApp({ url: '/dex?id=25' });
  await advanceTime(INTRODUCTION_MS + FAKE_WORD_DURATION_MS);
  resetRenderCounts();

  await advanceTime(FAKE_WORD_DURATION_MS);

  expect(mockRenderCounts).toEqual({ sprite: 0, words: 2, text: 0, icon: 0 });
});

it('re-renders no sprite on a digit key', async () => {
  await renderApp();
  resetRenderCounts();

  await pressControl('2');

  expect(screen.getByLabelText('Number 2')).toBeOnTheScreen();
  expect(mockRenderCounts.sprite).toBe(0);
});

it('does not finish the previous entry after the entry changes', async () => {
  const { services } = await renderApp({ url: '/dex?id=25' });

  await pressControl('Next entry');
  await advanceTime(30_000);

  expect(getSpokenTexts(services)).toEqual(['Pikachu. Mouse Pokémon.', 'Raichu. Mouse Pokémon.', expect.any(String)]);
});

it('stops speech with the speaker key', async () => {
  const { services } = await renderApp();

  await pressControl('Stop reading');
  await advanceTime(30_000);

  expect(getSpokenTexts(services)).toHaveLength(1);
});

it('stops speech when another screen opens', async () => {
  const { services } = await renderApp();

  await pressControl('Menu');
  await pressControl('Settings');
  await advanceTime(30_000);

  expect(getSpokenTexts(services)).toHaveLength(1);
});

it('stops speech when the app enters the background', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { services } = await renderApp();

  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background')));
  await advanceTime(30_000);

  expect(getSpokenTexts(services)).toHaveLength(1);
});

it('reads an entry that a list opens', async () => {
  const { services } = await renderApp({ url: '/browse' });
  await finishListMount();

  await pressControl('Number 4, Charmander');

  expect(getSpokenTexts(services)).toEqual(['Charmander. Lizard Pokémon.']);
});

it('reads nothing automatically when reading aloud is off', async () => {
  const { services } = await renderApp({ settings: { readAloud: false } });

  await pressControl('Next entry');

  expect(getSpokenTexts(services)).toEqual([]);
});

it('reads with the speaker key when reading aloud is off', async () => {
  const { services } = await renderApp({ settings: { readAloud: false } });

  await pressControl('Read aloud');

  expect(getSpokenTexts(services)).toEqual(['Bulbasaur. Seed Pokémon.']);
});

it('reads nothing automatically while a screen reader runs', async () => {
  const { services } = await renderApp({ services: { screenReader: { isEnabled: () => true } } });

  expect(getSpokenTexts(services)).toEqual([]);
});

it('shows a notice when it falls back to English', async () => {
  await renderApp({ settings: { lang: 'es' }, services: { speaker: createFakeSpeaker({ languages: ['en'] }) } });

  expect(screen.getByText(/la Dex lee en inglés/)).toBeOnTheScreen();
});

it('says that no voice is available and keeps the entry readable', async () => {
  await renderApp({ services: { speaker: createFakeSpeaker({ languages: [] }) } });

  expect(screen.getByText(/No voice is available/)).toBeOnTheScreen();
  expect(screen.getByLabelText(getEntryText(1, 'en'))).toBeOnTheScreen();
});
