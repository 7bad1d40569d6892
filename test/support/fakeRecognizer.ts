import type { Recognizer } from '@/services/recognizer';
import type { Guess } from '@/types/scan';

export interface FakeRecognizer extends Recognizer {
  /** The result for every frame. */
  guesses: Guess[];
  loadError: Error | null;
  frameCount: number;
}

export function createFakeRecognizer(guesses: Guess[] = []): FakeRecognizer {
  return {
    guesses,
    loadError: null,
    frameCount: 0,
    async load() {
      if (this.loadError) throw this.loadError;
    },
    async recognize() {
      this.frameCount += 1;
      return this.guesses;
    },
  };
}
