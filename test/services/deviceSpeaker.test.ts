import * as Speech from 'expo-speech';

import { createDeviceSpeaker, VOICE_LIST_TIMEOUT_MS } from '@/services/deviceSpeaker';
import { rankVoices } from '@/services/voiceSelection';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
  VoiceQuality: { Enhanced: 'Enhanced' },
}));

function speakSample() {
  const callbacks = { onStart: jest.fn(), onBoundary: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
  createDeviceSpeaker().speak(
    'Hola',
    { language: 'es', voiceIdentifier: 'es-local', pitch: 1.3, rate: 1.05 },
    callbacks,
  );
  return { callbacks, options: jest.mocked(Speech.speak).mock.lastCall[1] };
}

function rankIdentifiers(voices, language, voice) {
  const candidates = voices.map(([identifier, tag, isEnhanced = false]) => ({ identifier, language: tag, isEnhanced }));
  return rankVoices(candidates, language, voice).map(({ voiceIdentifier }) => voiceIdentifier);
}

describe('createDeviceSpeaker', () => {
  it('passes the bare language, the voice, the pitch and the rate', () => {
    expect(speakSample().options).toMatchObject({ language: 'es', voice: 'es-local', pitch: 1.3, rate: 1.05 });
  });

  it('forwards the character index of a boundary', () => {
    const { callbacks, options } = speakSample();

    options.onBoundary({ charIndex: 5, charLength: 3 });

    expect(callbacks.onBoundary).toHaveBeenCalledWith(5);
  });

  it('lists no voices when the engine rejects', async () => {
    jest.mocked(Speech.getAvailableVoicesAsync).mockRejectedValue(new Error('Initialisation failed'));

    expect(await createDeviceSpeaker().getVoices()).toEqual([]);
  });

  it('lists no voices when the engine never responds', async () => {
    jest.useFakeTimers();
    jest.mocked(Speech.getAvailableVoicesAsync).mockReturnValue(new Promise(() => undefined));

    const voices = createDeviceSpeaker().getVoices();
    jest.advanceTimersByTime(VOICE_LIST_TIMEOUT_MS);

    expect(await voices).toEqual([]);
  });
});

describe('rankVoices', () => {
  const APPLE_VOICES = [
    ['com.apple.speech.synthesis.voice.Bells', 'en-US'],
    ['com.apple.eloquence.en-US.Eddy', 'en-US'],
    ['com.apple.voice.compact.en-US.Samantha', 'en-US'],
    ['com.apple.voice.enhanced.en-GB.Daniel', 'en-GB', true],
  ];

  it('excludes voices that need the network', () => {
    expect(
      rankIdentifiers(
        [
          ['it-it-x-a-network', 'it-IT'],
          ['it-it-x-a-local', 'it-IT'],
        ],
        'it',
        'classic',
      ),
    ).toEqual(['it-it-x-a-local']);
  });

  it('prefers the Spanish of Spain', () => {
    expect(
      rankIdentifiers(
        [
          ['us', 'es-US'],
          ['spain', 'es_ES'],
          ['english', 'en'],
        ],
        'es',
        'classic',
      ),
    ).toEqual(['spain', 'us']);
  });

  it.each([
    ['classic', 'Samantha'],
    ['clear', 'Daniel'],
    ['robot', 'Eddy'],
  ])('selects for the %s voice the engine voice %s', (voice, expectedName) => {
    expect(rankIdentifiers(APPLE_VOICES, 'en', voice)[0]).toContain(expectedName);
  });
});
