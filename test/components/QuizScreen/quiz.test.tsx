import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getCreature } from '@/catalog/creatures';
import { FAKE_WORD_DURATION_MS } from '@/dev/speech/fakeSpeaker';
import { selectQuiz } from '@/redux/quiz/slice';
import { advanceTime, LANDSCAPE, pressControl, renderApp, resizeWindow } from '@/test/support/renderApp';

const QUESTION = { creatureId: 94, choiceIds: [36, 94, 29, 302], selectedId: null };

async function renderQuiz(storedFields = {}, options = {}) {
  const quiz = { currentStreak: 4, bestStreak: 4, previousBestStreak: 0, question: QUESTION, ...storedFields };
  await AsyncStorage.setItem('quiz.v1', JSON.stringify(quiz));
  return renderApp({ url: '/quiz', ...options });
}

async function reopenQuiz() {
  await pressControl('Back');
  act(() => router.push('/quiz'));
  await advanceTime();
}

async function restartApp(app) {
  app.unmount();
  return renderApp({ url: '/quiz' });
}

async function selectRegion(name) {
  await pressControl(/^Region/);
  await pressControl(name, 'radio');
}

function getQuestion({ store }) {
  return selectQuiz(store.getState()).question;
}

afterEach(() => jest.restoreAllMocks());

describe('answering', () => {
  it('starts with four names and a streak of 0', async () => {
    await renderApp({ url: '/quiz' });

    expect(screen.getAllByTestId('choice')).toHaveLength(4);
    expect(screen.getByLabelText('Streak: 0')).toBeOnTheScreen();
  });

  it('shows a streak of 0 and keeps the best of 4 after a wrong answer on a streak of 4', async () => {
    await renderQuiz();

    await pressControl('Sableye');

    expect(screen.getByLabelText('Streak: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best: 4')).toBeOnTheScreen();
  });

  it('marks the right and the wrong choice after a wrong answer', async () => {
    await renderQuiz();

    await pressControl('Sableye');

    expect(screen.getByLabelText('Gengar, correct answer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sableye, wrong answer')).toBeOnTheScreen();
  });

  it('reveals and speaks the creature after a correct answer', async () => {
    const { services } = await renderQuiz();

    await pressControl('Gengar');

    expect(screen.getByTestId('sprite-94')).toBeOnTheScreen();
    expect(services.speaker.utterances.at(-1).text).toBe('Correct! It’s Gengar!');
  });

  it.each([
    ['Gengar', 'success'],
    ['Sableye', 'error'],
  ])('answers %s with the %s haptic', async (name, expectedType) => {
    const playNotification = jest.spyOn(Haptics, 'notificationAsync');
    await renderQuiz();

    await pressControl(name);

    expect(playNotification).toHaveBeenLastCalledWith(expectedType);
  });

  it.each(['Gengar', 'Sableye'])('counts one answer when a tap on %s follows in the same frame', async (secondName) => {
    await renderQuiz();
    const keys = ['Gengar', secondName].map((name) => screen.getByRole('button', { name }));

    act(() => keys.forEach((key) => fireEvent.press(key)));
    await advanceTime();

    expect(screen.getByLabelText('Streak: 5')).toBeOnTheScreen();
  });

  it('celebrates the answer that exceeds the earlier best', async () => {
    await renderQuiz({ previousBestStreak: 4 });

    await pressControl('Gengar');

    expect(screen.getByText('New record!')).toBeOnTheScreen();
  });

  it('opens the revealed entry', async () => {
    const app = await renderQuiz();
    await pressControl('Gengar');

    await pressControl('See entry');

    expect(app.getPathname()).toBe('/dex');
    expect(screen.getByRole('heading', { name: 'Gengar' })).toBeOnTheScreen();
  });
});

describe('an unanswered question', () => {
  it('mounts only the black silhouette after a reveal', async () => {
    await renderQuiz();
    await pressControl('Gengar');

    fireEvent.press(screen.getByRole('button', { name: 'Next' }));

    expect(screen.getByTestId('silhouette').props.tintColor).toBeTruthy();
    expect(screen.queryByTestId(/^sprite-/, { includeHiddenElements: true })).toBeNull();
    await advanceTime();
  });

  it('has the answer in no label or test id except that of its choice', async () => {
    await renderQuiz();

    expect(screen.getAllByLabelText(/Gengar|94/i)).toEqual([screen.getByRole('button', { name: 'Gengar' })]);
    expect(screen.queryByTestId(/Gengar|94/i)).toBeNull();
  });

  it('reads the choices in order', async () => {
    const { services } = await renderQuiz();

    await pressControl('Read the names');
    await advanceTime(6 * FAKE_WORD_DURATION_MS);

    expect(services.speaker.utterances.map(({ text }) => text)).toEqual([
      'Clefable?',
      'Gengar?',
      'Nidoran female?',
      'Sableye?',
    ]);
  });

  it('highlights the choice that is being read', async () => {
    await renderQuiz();

    await pressControl('Read the names');
    await advanceTime(FAKE_WORD_DURATION_MS);

    expect(screen.getByTestId('spoken-choice')).toHaveTextContent('Gengar');
  });

  it('is kept after rotation', async () => {
    await renderQuiz();

    await resizeWindow(LANDSCAPE);
    await pressControl('Gengar');

    expect(screen.getByLabelText('Streak: 5')).toBeOnTheScreen();
  });

  it('is kept after leaving and reopening the quiz', async () => {
    const app = await renderQuiz();

    await reopenQuiz();

    expect(getQuestion(app)).toEqual(QUESTION);
  });
});

describe('the region filter', () => {
  it('asks from the selected region at once when there is no streak', async () => {
    const app = await renderQuiz({ currentStreak: 0 });

    await selectRegion('Johto');

    expect(getCreature(getQuestion(app).creatureId).originRegion).toBe('johto');
  });

  it('does not skip the question during a streak', async () => {
    const app = await renderQuiz();

    await selectRegion('Johto');

    expect(getQuestion(app)).toEqual(QUESTION);
  });

  it('applies to the next question during a streak', async () => {
    const app = await renderQuiz();
    await selectRegion('Johto');

    await pressControl('Gengar');
    await pressControl('Next');

    expect(getCreature(getQuestion(app).creatureId).originRegion).toBe('johto');
  });
});

describe('storage', () => {
  it('does not offer an answered question again when the quiz is reopened', async () => {
    const app = await renderQuiz({ recentIds: [94] });
    await pressControl('Gengar');

    await reopenQuiz();

    expect(getQuestion(app).creatureId).not.toBe(94);
  });

  it('keeps the streaks after a restart', async () => {
    const app = await renderQuiz({ bestStreak: 9 });
    await pressControl('Gengar');

    await restartApp(app);

    expect(screen.getByLabelText('Streak: 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best: 9')).toBeOnTheScreen();
  });

  it('does not repeat a recent creature after a restart', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const app = await renderApp({ url: '/quiz' });
    await pressControl('Bulbasaur');

    expect(getQuestion(await restartApp(app)).creatureId).toBe(2);
  });

  it('replaces an invalid stored question and region but keeps the streak', async () => {
    const app = await renderQuiz({ region: 'hisui', question: { ...QUESTION, creatureId: 9999 } });

    expect(selectQuiz(app.store.getState())).toMatchObject({
      region: 'all',
      currentStreak: 4,
      question: { selectedId: null },
    });
  });

  it('keeps the answer when saving it fails', async () => {
    await renderQuiz();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));

    await pressControl('Sableye');

    expect(screen.getByLabelText('Streak: 0')).toBeOnTheScreen();
  });
});
