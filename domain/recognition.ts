import type { Guess } from '@/types/scan';

/** The side of the model's input, in pixels. */
export const FRAME_SIZE = 448;
export const FRAME_CHANNEL_COUNT = 3;
export const GUESS_COUNT = 3;
/** The Scan screen shows the mean over this many recent frames, which changes less often than one frame's guesses. */
export const AVERAGED_FRAME_COUNT = 3;
/** Below this confidence, a frame counts as showing no creature. */
export const DETECTION_CONFIDENCE = 0.5;
export const AUTO_OPEN_CONFIDENCE = 0.8;

/** Returns the most probable creatures, best first. `probabilities` is indexed by creature id; 0 is no creature. */
export function getTopGuesses(probabilities: Float32Array): Guess[] {
  const guesses: Guess[] = [];
  probabilities.forEach((confidence, creatureId) => {
    const lowestKeptConfidence = guesses[GUESS_COUNT - 1]?.confidence ?? 0;
    if (creatureId === 0 || !(confidence > lowestKeptConfidence)) return;
    guesses.push({ creatureId, confidence });
    guesses.sort((first, second) => second.confidence - first.confidence).splice(GUESS_COUNT);
  });
  return guesses;
}

/** Returns the best guesses by mean confidence over `guessesByFrame`. A frame that lacks a creature counts as 0. */
export function averageGuesses(guessesByFrame: readonly Guess[][]): Guess[] {
  const confidenceSums = new Map<number, number>();
  for (const { creatureId, confidence } of guessesByFrame.flat()) {
    confidenceSums.set(creatureId, (confidenceSums.get(creatureId) ?? 0) + confidence);
  }
  return [...confidenceSums]
    .map(([creatureId, sum]) => ({ creatureId, confidence: sum / guessesByFrame.length }))
    .sort((first, second) => second.confidence - first.confidence)
    .slice(0, GUESS_COUNT);
}
