import type { Speaker, SpeechParameters } from '@/services/speaker';
import { LANGUAGES, type Language } from '@/types/creature';

export interface FakeSpeakerOptions {
  languages: readonly Language[];
  hasBoundaries: boolean;
}

export interface FakeSpeaker extends Speaker {
  options: FakeSpeakerOptions;
  /** Every utterance requested so far, oldest first. */
  utterances: (SpeechParameters & { text: string })[];
}

export const FAKE_WORD_DURATION_MS = 300;

const MAX_UTTERANCE_COUNT = 100;

/** A silent engine that takes `FAKE_WORD_DURATION_MS` for each word. */
export function createFakeSpeaker(options: Partial<FakeSpeakerOptions> = {}): FakeSpeaker {
  let stopUtterance: (() => void) | undefined;
  const speaker: FakeSpeaker = {
    options: { languages: LANGUAGES, hasBoundaries: true, ...options },
    utterances: [],
    getVoices: () =>
      Promise.resolve(
        speaker.options.languages.map((language) => ({ identifier: `fake-${language}`, language, isEnhanced: false })),
      ),
    speak(text, parameters, { onStart, onBoundary, onEnd, onError }) {
      if (!speaker.options.languages.includes(parameters.language)) {
        onError();
        return;
      }
      speaker.utterances = [...speaker.utterances, { ...parameters, text }].slice(-MAX_UTTERANCE_COUNT);
      const wordOffsets = [...text.matchAll(/\S+/g)].map((match) => match.index);
      const timer = setInterval(speakNextWord, FAKE_WORD_DURATION_MS);

      function endUtterance(): void {
        clearInterval(timer);
        stopUtterance = undefined;
        onEnd();
      }

      function speakNextWord(): void {
        const offset = wordOffsets.shift();
        if (offset === undefined) endUtterance();
        else if (speaker.options.hasBoundaries) onBoundary(offset);
      }

      stopUtterance = endUtterance;
      onStart();
      speakNextWord();
    },
    stop() {
      stopUtterance?.();
      return Promise.resolve();
    },
  };
  return speaker;
}
