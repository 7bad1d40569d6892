import type { Fold, Rect } from '@/types/fold';

export interface Size {
  width: number;
  height: number;
}

export interface DeviceLayout extends Size {
  isSideBySide: boolean;
  /** True when the halves split at a physical fold. */
  isFolded: boolean;
  /** The two halves and the hinge between them. Null on a portrait phone, where content sets the split. */
  regions: { first: Rect; hinge: Rect; second: Rect } | null;
}

const HINGE_THICKNESS = 18;

/** A fold that leaves less than this on either side is ignored, as in a window that barely crosses it. */
const MIN_HALF_LENGTH = 200;

function splitWindow(size: Size, isSideBySide: boolean, center: number, thickness: number): DeviceLayout['regions'] {
  const getRegion = (start: number, end: number): Rect =>
    isSideBySide
      ? { x: start, y: 0, width: end - start, height: size.height }
      : { x: 0, y: start, width: size.width, height: end - start };
  const hingeStart = center - thickness / 2;
  const hingeEnd = center + thickness / 2;
  return {
    first: getRegion(0, hingeStart),
    hinge: getRegion(hingeStart, hingeEnd),
    second: getRegion(hingeEnd, isSideBySide ? size.width : size.height),
  };
}

export function getDeviceLayout(size: Size, fold: Fold | null): DeviceLayout {
  if (fold) {
    const isSideBySide = fold.orientation === 'vertical';
    const { x, y, width, height } = fold.bounds;
    const [start, thickness, windowLength] = isSideBySide ? [x, width, size.width] : [y, height, size.height];
    if (start >= MIN_HALF_LENGTH && windowLength - start - thickness >= MIN_HALF_LENGTH) {
      const regions = splitWindow(size, isSideBySide, start + thickness / 2, Math.max(thickness, HINGE_THICKNESS));
      return { ...size, isSideBySide, isFolded: true, regions };
    }
  }
  const isSideBySide = size.width > size.height;
  const regions = isSideBySide ? splitWindow(size, true, size.width / 2, HINGE_THICKNESS) : null;
  return { ...size, isSideBySide, isFolded: false, regions };
}
