import type { Recognizer } from '@/services/recognizer';
import type { Guess } from '@/types/scan';

function createGuesses(...confidences: number[]): Guess[] {
  return [1, 2, 152].map((creatureId, rank) => ({ creatureId, confidence: confidences[rank] ?? 0 }));
}

const SCRIPTED_GUESSES = {
  confident: createGuesses(0.91, 0.06, 0.01),
  uncertain: createGuesses(0.64, 0.23, 0.07),
  'no creature': createGuesses(0.12, 0.05, 0.02),
};

const SCRIPTED_MODES = ['confident', 'uncertain', 'no creature', 'load failure'] as const;
export type RecognizerMode = 'model' | (typeof SCRIPTED_MODES)[number];

export interface DevRecognizer extends Recognizer {
  modes: readonly RecognizerMode[];
  getMode(): RecognizerMode;
  setMode(mode: RecognizerMode): void;
  /** Calls `listener` whenever a frame gets scripted guesses, and returns the function that unsubscribes it. */
  subscribeToScriptedFrames(listener: () => void): () => void;
}

/** `modelRecognizer` is null in Expo Go, which cannot load the model. */
export function createDevRecognizer(modelRecognizer: Recognizer | null): DevRecognizer {
  const listeners = new Set<() => void>();
  let mode: RecognizerMode = modelRecognizer ? 'model' : 'uncertain';

  function getModelRecognizer(): Recognizer {
    if (mode === 'load failure' || !modelRecognizer) throw new Error(`No model is available in mode "${mode}"`);
    return modelRecognizer;
  }

  return {
    modes: modelRecognizer ? ['model', ...SCRIPTED_MODES] : SCRIPTED_MODES,
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    subscribeToScriptedFrames(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async load() {
      if (mode === 'model' || mode === 'load failure') await getModelRecognizer().load();
    },
    async recognize(frame) {
      if (mode === 'model' || mode === 'load failure') return getModelRecognizer().recognize(frame);
      for (const listener of listeners) listener();
      return SCRIPTED_GUESSES[mode];
    },
  };
}
