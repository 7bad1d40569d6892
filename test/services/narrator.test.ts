import { createNarrator } from '@/services/narrator';
import { FALLBACK_PULSE_INTERVAL_MS, SPEECH_START_TIMEOUT_MS } from '@/services/utterance';

const script = (language) => [`first ${language}`, `second ${language}`];

/** A narrator on an engine whose callbacks the test fires. */
function createSubject(languages = ['en', 'es']) {
  const calls = [];
  const speaker = {
    getVoices: async () => languages.map((language) => ({ identifier: language, language, isEnhanced: false })),
    speak: (text, _parameters, callbacks) => calls.push({ text, ...callbacks }),
    stop: async () => undefined,
  };
  const onNotice = jest.fn();
  const narrator = createNarrator(speaker, onNotice);
  async function play(request = {}) {
    const stop = narrator.play({ script, language: 'en', voice: 'classic', isExplicit: false, ...request });
    await jest.advanceTimersByTimeAsync(0);
    return stop;
  }
  return { narrator, calls, onNotice, play };
}

beforeEach(() => jest.useFakeTimers());

it('pulses once for each word boundary', async () => {
  const { narrator, calls, play } = createSubject();
  await play();

  calls[0].onStart();
  calls[0].onBoundary(0);
  calls[0].onBoundary(6);
  await jest.advanceTimersByTimeAsync(1000);

  expect(narrator.getState()).toMatchObject({ pulseCount: 2, characterIndex: 6 });
});

it('pulses every 250 ms, with no word, when the engine reports no boundaries', async () => {
  const { narrator, calls, play } = createSubject();
  await play();

  calls[0].onStart();
  await jest.advanceTimersByTimeAsync(4 * FALLBACK_PULSE_INTERVAL_MS);

  expect(narrator.getState()).toMatchObject({ pulseCount: 4, characterIndex: null });
});

it('ignores late callbacks of a replaced utterance', async () => {
  const { narrator, calls, play } = createSubject();
  await play();
  await play();

  calls[0].onBoundary(6);
  calls[0].onEnd();
  await jest.advanceTimersByTimeAsync(0);

  expect(narrator.getState()).toEqual({ isSpeaking: true, utteranceIndex: 0, characterIndex: null, pulseCount: 0 });
});

it('speaks only the last of several requests made at once', async () => {
  const { calls, play } = createSubject();

  await Promise.all([play(), play({ language: 'es' })]);

  expect(calls.map(({ text }) => text)).toEqual(['first es']);
});

it('does not stop a later narration through an earlier handle', async () => {
  const { narrator, play } = createSubject();
  const stopEarlier = await play();
  await play();

  stopEarlier();

  expect(narrator.getState().isSpeaking).toBe(true);
});

it('becomes silent after the last utterance', async () => {
  const { narrator, calls, play } = createSubject();
  await play({ script: () => ['only'] });

  calls[0].onEnd();
  await jest.advanceTimersByTimeAsync(0);

  expect(narrator.getState().isSpeaking).toBe(false);
});

it('speaks the English script when the language has no voice', async () => {
  const { calls, play } = createSubject();

  await play({ language: 'it' });

  expect(calls[0].text).toBe('first en');
});

it('reports no word under the English fallback', async () => {
  const { narrator, calls, play } = createSubject();
  await play({ language: 'it' });

  calls[0].onBoundary(6);

  expect(narrator.getState().characterIndex).toBeNull();
});

it('reports the English fallback once', async () => {
  const { onNotice, play } = createSubject();

  await play({ language: 'it' });
  await play({ language: 'it' });

  expect(onNotice.mock.calls).toEqual([['englishFallback']]);
});

it('falls back to English when a listed voice fails', async () => {
  const { calls, play } = createSubject();
  await play({ language: 'es' });

  calls[0].onError();
  await jest.advanceTimersByTimeAsync(0);

  expect(calls[1].text).toBe('first en');
});

it('falls back to English when an utterance never starts', async () => {
  const { calls, play } = createSubject();
  await play({ language: 'es' });

  await jest.advanceTimersByTimeAsync(SPEECH_START_TIMEOUT_MS);

  expect(calls[1].text).toBe('first en');
});

it('repeats the missing-voice notice only for an explicit request', async () => {
  const { onNotice, play } = createSubject([]);

  await play();
  await play();
  await play({ isExplicit: true });

  expect(onNotice.mock.calls).toEqual([['noVoice'], ['noVoice']]);
});
