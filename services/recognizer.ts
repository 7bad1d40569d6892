import type { Frame, Guess } from '@/types/scan';

export interface Recognizer {
  /** Resolves when the model is ready. After a rejection, the next call tries again. */
  load(): Promise<void>;
  /** Resolves to at most three guesses, best first. */
  recognize(frame: Frame): Promise<Guess[]>;
}
