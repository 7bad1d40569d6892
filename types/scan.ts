/** A square camera frame of `FRAME_SIZE` rows, as packed RGB bytes. */
export type Frame = Uint8Array;

export interface Guess {
  creatureId: number;
  /** A calibrated probability from 0 to 1. */
  confidence: number;
}
