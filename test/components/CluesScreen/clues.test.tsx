import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { getCreature } from '@/catalog/creatures';
import * as entryText from '@/catalog/entryText';
import { createFakeSpeaker, FAKE_WORD_DURATION_MS } from '@/dev/speech/fakeSpeaker';
import { NAME_MASK } from '@/domain/clueMask';
import { advanceTime, LANDSCAPE, pressControl, renderApp, resizeWindow } from '@/test/support/renderApp';

const ALL_CLUE_LABELS = [
  'Clue 1, Entry: A beep grows into beep.',
  'Clue 2, Height: 0.7 metres',
  'Clue 3, Weight: 6.9 kilograms',
  'Clue 4, Type: Grass, Poison',
];

async function renderClues({ creatureId = 1, clueCount = 0, clueBestScore = 0, ...options } = {}) {
  const round = { creatureId, clueCount, wrongGuessIds: [], verdict: null };
  await AsyncStorage.setItem('clues.v1', JSON.stringify({ clueBestScore, recentIds: [creatureId], round }));
  return renderApp({ url: '/clues', settings: { units: 'metric' }, ...options });
}

async function pressSpeakerKey() {
  fireEvent.press(screen.getByTestId('clue-speaker'));
  await advanceTime(10 * FAKE_WORD_DURATION_MS);
}

async function typeGuess(query) {
  await pressControl('Your guess');
  fireEvent.changeText(screen.getByLabelText('Name or number'), query);
  await advanceTime();
}

async function submitGuess(query) {
  await typeGuess(query);
  fireEvent(screen.getByLabelText('Name or number'), 'submitEditing');
  await advanceTime();
}

function getRevealedClueLabels() {
  const labels = screen.getAllByLabelText(/^Clue \d/).map(({ props }) => props.accessibilityLabel);
  return labels.filter((label) => !label.endsWith('not revealed yet'));
}

function getSpokenTexts({ services }) {
  return services.speaker.utterances.map(({ text }) => text);
}

// The bundled entry text differs between builds.
beforeEach(() => jest.spyOn(entryText, 'getEntryText').mockReturnValue('A Bulbasaur grows into Ivysaur.'));
afterEach(() => jest.restoreAllMocks());

describe('the speaker key', () => {
  it('shows entry, height, weight and type in order over four taps, and nothing on a fifth', async () => {
    await renderClues();
    const labelsAfterEachTap = [];

    for (let tapCount = 1; tapCount <= 5; tapCount += 1) {
      await pressSpeakerKey();
      labelsAfterEachTap.push(getRevealedClueLabels());
    }

    expect(labelsAfterEachTap).toEqual([1, 2, 3, 4, 4].map((clueCount) => ALL_CLUE_LABELS.slice(0, clueCount)));
  });

  it('speaks each clue', async () => {
    const app = await renderClues();

    for (let tapCount = 1; tapCount <= 4; tapCount += 1) await pressSpeakerKey();

    expect(getSpokenTexts(app)).toEqual([
      'Entry.',
      'A beep grows into beep.',
      'Height: 0.7 metres.',
      'Weight: 6.9 kilograms.',
      'Type: Grass, Poison.',
    ]);
  });

  it('shows and speaks a clue in the selected language and units', async () => {
    const app = await renderClues({ clueCount: 2, settings: { lang: 'es', units: 'imperial' } });

    await pressSpeakerKey();

    expect(screen.getByText('15,2 lb')).toBeOnTheScreen();
    expect(getSpokenTexts(app)).toEqual(['Peso: 15,2 libras.']);
  });

  it('masks the name in the English fallback speech', async () => {
    const speaker = createFakeSpeaker({ languages: ['en'] });
    const app = await renderClues({ settings: { lang: 'it' }, services: { speaker } });

    await pressSpeakerKey();

    expect(getSpokenTexts(app)).toEqual(['Entry.', 'A beep grows into beep.']);
  });
});

describe('a round in progress', () => {
  it('has the name in no text, label or test id', async () => {
    await renderClues({ clueCount: 4 });

    expect(screen.getByText(NAME_MASK)).toBeOnTheScreen();
    expect(JSON.stringify(screen.toJSON())).not.toMatch(/Bulbasaur|Ivysaur|sprite-1"/i);
  });

  it('repeats the clues without using another', async () => {
    const app = await renderClues({ clueCount: 1 });

    await pressControl('Hear again');
    await advanceTime(10 * FAKE_WORD_DURATION_MS);

    expect(getSpokenTexts(app)).toEqual(['Entry.', 'A beep grows into beep.']);
    expect(screen.getByText('Worth 4')).toBeOnTheScreen();
  });

  it('is kept after rotation', async () => {
    await renderClues({ clueCount: 1 });
    await pressSpeakerKey();

    await resizeWindow(LANDSCAPE);

    expect(getRevealedClueLabels()).toEqual(ALL_CLUE_LABELS.slice(0, 2));
  });

  it('is kept after a restart', async () => {
    const app = await renderClues({ clueCount: 1 });
    await pressSpeakerKey();

    app.unmount();
    await renderApp({ url: '/clues' });

    expect(getRevealedClueLabels()).toEqual(ALL_CLUE_LABELS.slice(0, 2));
  });
});

describe('guessing', () => {
  it('is disabled before the first clue', async () => {
    await renderApp({ url: '/clues' });

    expect(screen.getByRole('button', { name: 'Your guess' })).toBeDisabled();
  });

  it.each([
    ['farfetchd', 83],
    ['MR MIME', 122],
    ['flabebe', 669],
    ['codigo cero', 772],
    [' mew ', 151],
  ])('accepts "%s" for creature %i', async (query, creatureId) => {
    await renderClues({ creatureId, clueCount: 1 });

    await submitGuess(query);

    expect(screen.getByText('Correct!')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: getCreature(creatureId).names.en })).toBeOnTheScreen();
  });

  it('scores 3 for the right suggestion after two clues', async () => {
    await renderClues({ clueCount: 2 });
    await typeGuess('bulb');

    await pressControl('Bulbasaur');

    expect(screen.getByLabelText('Score: 3')).toBeOnTheScreen();
  });

  it('rejects a wrong guess aloud and speaks the next clue', async () => {
    const app = await renderClues({ clueCount: 1 });

    await submitGuess('pikachu');

    expect(getSpokenTexts(app)).toEqual(['It’s not Pikachu. Height: 0.7 metres.']);
  });

  it('says so when a wrong guess is repeated', async () => {
    await renderClues({ clueCount: 1 });
    await submitGuess('pikachu');

    await submitGuess('pikachu');

    expect(screen.getByText('You already tried Pikachu.')).toBeOnTheScreen();
  });

  it('keeps the best score after a lower score', async () => {
    await renderClues({ clueCount: 4, clueBestScore: 3 });

    await submitGuess('bulbasaur');

    expect(screen.getByLabelText('Best: 3')).toBeOnTheScreen();
  });

  it('keeps a new best score after a restart', async () => {
    const app = await renderClues({ clueCount: 2, clueBestScore: 1 });
    await submitGuess('bulbasaur');

    app.unmount();
    await renderApp({ url: '/clues' });

    expect(screen.getByText('Best 3')).toBeOnTheScreen();
  });
});

describe('giving up', () => {
  it('reveals the creature and scores 0', async () => {
    await renderClues({ clueCount: 1 });

    await pressControl('Give up');

    expect(screen.getByRole('heading', { name: 'Bulbasaur' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Score: 0')).toBeOnTheScreen();
  });

  it('leads to a new round with no clue revealed', async () => {
    await renderClues({ clueCount: 1 });
    await pressControl('Give up');

    await pressControl('Play again');

    expect(getRevealedClueLabels()).toEqual([]);
  });
});
