import type { FoldReading, Posture } from '@/types/fold';

const HALF_OPEN_MIN_DEGREES = 30;
const HALF_OPEN_MAX_DEGREES = 150;
const HYSTERESIS_DEGREES = 10;
/** Some sensors report only multiples of this step, and can skip the middle one. */
export const COARSE_STEP_DEGREES = 90;

export interface PostureState {
  posture: Posture;
  /** True once the sensor has reported an angle between the coarse steps. */
  hasFineAngles: boolean;
}

export const INITIAL_POSTURE_STATE: PostureState = { posture: 'flat', hasFineAngles: false };

function getPostureForAngle(previousPosture: Posture, hingeAngle: number): Posture {
  const margin = previousPosture === 'halfOpen' ? HYSTERESIS_DEGREES : 0;
  if (hingeAngle < HALF_OPEN_MIN_DEGREES - margin) return 'closed';
  if (hingeAngle > HALF_OPEN_MAX_DEGREES + margin) return 'flat';
  return 'halfOpen';
}

function getNextPosture(
  { posture, hasFineAngles }: PostureState,
  { hingeAngle, platformPosture }: FoldReading,
): Posture {
  // The app is on the outer display, whatever the angle: manufacturers choose where the displays switch.
  if (platformPosture === 'closed') return 'closed';
  if (hingeAngle === null) return platformPosture ?? 'flat';
  if (!hasFineAngles && platformPosture !== null) return platformPosture;
  return getPostureForAngle(posture, hingeAngle);
}

/** Advances the posture state machine by one sensor reading. */
export function getNextPostureState(state: PostureState, reading: FoldReading): PostureState {
  const isFineAngle = reading.hingeAngle !== null && reading.hingeAngle % COARSE_STEP_DEGREES !== 0;
  const hasFineAngles = state.hasFineAngles || isFineAngle;
  return { hasFineAngles, posture: getNextPosture({ posture: state.posture, hasFineAngles }, reading) };
}
