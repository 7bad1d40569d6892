import { foldModule, type NativeFoldState } from '@/modules/fold';
import type { FoldSensor } from '@/services/foldSensor';
import type { Fold, FoldReading, Posture, Rect } from '@/types/fold';

function createFold(bounds: Rect): Fold {
  return { orientation: bounds.height >= bounds.width ? 'vertical' : 'horizontal', bounds };
}

/** The camera is the smallest occlusion; the others are system controls or a curved edge. */
function findCameraCutout(cutouts: Rect[]): Rect | null {
  const getArea = ({ width, height }: Rect): number => width * height;
  const visibleCutouts = cutouts.filter((cutout) => getArea(cutout) > 0);
  return visibleCutouts.sort((first, second) => getArea(first) - getArea(second))[0] ?? null;
}

function getPlatformPosture(state: NativeFoldState, isFoldable: boolean): Posture | null {
  if (state.hingeStatus) return state.hingeStatus;
  // Android has no closed status: a foldable whose full-screen window has no fold is on its outer display.
  return isFoldable && state.coversDisplay && !state.foldBounds ? 'closed' : null;
}

export function createNativeFoldSensor(): FoldSensor {
  const listeners = new Set<(reading: FoldReading) => void>();
  let reading: FoldReading = { fold: null, cutout: null, hingeAngle: null, platformPosture: null };
  let isFoldable = false;

  foldModule.addListener('onStateChange', (state) => {
    // A foldable without an angle sensor is recognized by the first fold that it reports.
    isFoldable ||= state.hasHingeSensor || Boolean(state.foldBounds);
    reading = {
      fold: state.foldBounds ? createFold(state.foldBounds) : null,
      cutout: findCameraCutout(state.cutouts),
      hingeAngle: state.hingeAngle ?? null,
      platformPosture: getPlatformPosture(state, isFoldable),
    };
    for (const listener of listeners) listener(reading);
  });

  return {
    getReading: () => reading,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOuterDisplayLit(isLit) {
      // The light is decorative, so a scan continues without it.
      foldModule.setOuterDisplayLit(isLit).catch(() => undefined);
    },
  };
}
