import { AUTO_OPEN_CONFIDENCE, DETECTION_CONFIDENCE } from '@/domain/recognition';
import type { Guess } from '@/types/scan';

export const HOLD_DURATION_MS = 1000;
const NOT_FOUND_DELAY_MS = 1000;

/** `uncertain` guesses open only by tap; `holding` becomes `matched`, which opens the entry. */
export type ScanStatus = 'searching' | 'notFound' | 'uncertain' | 'holding' | 'matched';

export interface ScanState {
  status: ScanStatus;
  guesses: Guess[];
  /** The creature that has been at or above `AUTO_OPEN_CONFIDENCE` in every frame since `startTimeMs`. */
  hold: { creatureId: number; startTimeMs: number } | null;
  undetectedSinceMs: number | null;
}

export const INITIAL_SCAN_STATE: ScanState = { status: 'searching', guesses: [], hold: null, undetectedSinceMs: null };

/** The last guesses stay for `NOT_FOUND_DELAY_MS`, so that one blurred frame does not make the screen flicker. */
function getUndetectedState(state: ScanState, timeMs: number): ScanState {
  if (state.status === 'notFound') return state;
  const undetectedSinceMs = state.undetectedSinceMs ?? timeMs;
  if (timeMs - undetectedSinceMs >= NOT_FOUND_DELAY_MS) return { ...INITIAL_SCAN_STATE, status: 'notFound' };
  const status = state.guesses.length > 0 ? 'uncertain' : 'searching';
  return { status, guesses: state.guesses, hold: null, undetectedSinceMs };
}

/** Advances the scan by the `guesses` of one frame, recognized at `timeMs`. */
export function getNextScanState(state: ScanState, guesses: Guess[], timeMs: number): ScanState {
  const [bestGuess] = guesses;
  if (!bestGuess || bestGuess.confidence < DETECTION_CONFIDENCE) return getUndetectedState(state, timeMs);
  if (bestGuess.confidence < AUTO_OPEN_CONFIDENCE) return { ...INITIAL_SCAN_STATE, status: 'uncertain', guesses };

  const { creatureId } = bestGuess;
  const hold = state.hold?.creatureId === creatureId ? state.hold : { creatureId, startTimeMs: timeMs };
  const status = timeMs - hold.startTimeMs >= HOLD_DURATION_MS ? 'matched' : 'holding';
  return { status, guesses, hold, undetectedSinceMs: null };
}
