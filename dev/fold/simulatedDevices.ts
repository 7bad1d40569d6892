import type { Size } from '@/domain/deviceLayout';
import { COARSE_STEP_DEGREES } from '@/domain/posture';
import type { Fold, FoldOrientation, FoldReading, Posture, Rect } from '@/types/fold';

export const SIMULATED_DEVICES = ['phone', 'book', 'coarseBook', 'sensorlessBook', 'flip'] as const;
export const CUTOUT_POSITIONS = ['none', 'centre', 'corner'] as const;

export type SimulatedDevice = (typeof SIMULATED_DEVICES)[number];
type CutoutPosition = (typeof CUTOUT_POSITIONS)[number];

export interface SimulatorSettings {
  device: SimulatedDevice;
  /** The physical angle in degrees, which the device's sensor may round or not report. */
  hingeAngle: number;
  foldOrientation: FoldOrientation;
  isFoldOffCentre: boolean;
  cutoutPosition: CutoutPosition;
}

interface DeviceProfile {
  label: string;
  /** Null for a device without a hinge. */
  foldOrientation: FoldOrientation | null;
  /** Null for a device without an angle sensor. */
  angleStepDegrees: number | null;
}

export const DEVICE_PROFILES: Record<SimulatedDevice, DeviceProfile> = {
  phone: { label: 'Phone', foldOrientation: null, angleStepDegrees: null },
  book: { label: 'Book', foldOrientation: 'vertical', angleStepDegrees: 1 },
  coarseBook: { label: 'Book, 0/90/180', foldOrientation: 'vertical', angleStepDegrees: COARSE_STEP_DEGREES },
  sensorlessBook: { label: 'Book, no sensor', foldOrientation: 'vertical', angleStepDegrees: null },
  flip: { label: 'Flip', foldOrientation: 'horizontal', angleStepDegrees: 1 },
};

const DISPLAY_SWITCH_DEGREES = 15;
const PLATFORM_FLAT_DEGREES = 165;
const OFF_CENTRE_FOLD_RATIO = 0.45;
const CUTOUT_DIAMETER = 18;
const CUTOUT_MARGIN = 14;

function getPlatformPosture(hingeAngle: number): Posture {
  if (hingeAngle < DISPLAY_SWITCH_DEGREES) return 'closed';
  return hingeAngle < PLATFORM_FLAT_DEGREES ? 'halfOpen' : 'flat';
}

function getFold({ foldOrientation, isFoldOffCentre }: SimulatorSettings, { width, height }: Size): Fold {
  const ratio = isFoldOffCentre ? OFF_CENTRE_FOLD_RATIO : 0.5;
  return foldOrientation === 'vertical'
    ? { orientation: 'vertical', bounds: { x: Math.round(width * ratio), y: 0, width: 0, height } }
    : { orientation: 'horizontal', bounds: { x: 0, y: Math.round(height * ratio), width, height: 0 } };
}

function getCutout(position: CutoutPosition, { width }: Size): Rect | null {
  if (position === 'none') return null;
  const x = position === 'centre' ? (width - CUTOUT_DIAMETER) / 2 : width - CUTOUT_DIAMETER - 3 * CUTOUT_MARGIN;
  return { x, y: CUTOUT_MARGIN, width: CUTOUT_DIAMETER, height: CUTOUT_DIAMETER };
}

/** Returns what the device in `settings` would report in a window of `windowSize`. */
export function getSimulatedReading(settings: SimulatorSettings, windowSize: Size): FoldReading {
  const { foldOrientation, angleStepDegrees } = DEVICE_PROFILES[settings.device];
  const cutout = getCutout(settings.cutoutPosition, windowSize);
  if (foldOrientation === null) return { fold: null, cutout, hingeAngle: null, platformPosture: null };

  const platformPosture = getPlatformPosture(settings.hingeAngle);
  return {
    fold: platformPosture === 'closed' ? null : getFold(settings, windowSize),
    cutout,
    hingeAngle:
      angleStepDegrees === null ? null : Math.round(settings.hingeAngle / angleStepDegrees) * angleStepDegrees,
    platformPosture,
  };
}
