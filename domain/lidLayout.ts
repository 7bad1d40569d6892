import type { Size } from '@/domain/deviceLayout';
import type { Rect } from '@/types/fold';

export interface LidLayout {
  lens: { centerX: number; centerY: number; size: number };
  lights: { x: number; y: number };
  /** The seam runs at `lowY` from the left edge to `slopeX`, then rises to `highY`. */
  seam: { lowY: number; highY: number; slopeX: number };
}

interface Insets {
  top: number;
  left: number;
}

const LENS_SIZE = 116;
const MARGIN = 24;
const LIGHTS_WIDTH = 66;
const SEAM_RISE = 54;

/**
 * A cut-out rectangle can extend to the window's edge, in which case the camera fills its inner end. A rectangle
 * that is clear of the edges is centred on the camera.
 */
function getCameraCenter({ x, y, width, height }: Rect, size: Size): { centerX: number; centerY: number } {
  const radius = Math.min(width, height) / 2;
  const getCenter = (start: number, length: number, windowLength: number): number => {
    if (start <= 0) return start + length - radius;
    return start + length >= windowLength ? start + radius : start + length / 2;
  };
  return { centerX: getCenter(x, width, size.width), centerY: getCenter(y, height, size.height) };
}

/** Centres the lens on the camera cut-out, or puts it in the top left corner when there is none. */
export function getLidLayout(size: Size, insets: Insets, cutout: Rect | null): LidLayout {
  const radius = LENS_SIZE / 2;
  const left = insets.left + MARGIN;
  const top = insets.top + MARGIN / 2;
  const center = cutout ? getCameraCenter(cutout, size) : { centerX: left + radius, centerY: top + radius };
  const isLensAtTop = center.centerY < size.height / 3;
  const isLensAtLeft = isLensAtTop && center.centerX - radius < left + LIGHTS_WIDTH + MARGIN / 2;
  const lensBottom = isLensAtTop ? center.centerY + radius : 0;
  const lowY = isLensAtLeft
    ? Math.max(lensBottom, top + SEAM_RISE) + MARGIN
    : Math.max(lensBottom + MARGIN, top + MARGIN) + SEAM_RISE;
  return {
    lens: { ...center, size: LENS_SIZE },
    lights: isLensAtLeft ? { x: center.centerX + radius + MARGIN, y: top } : { x: left, y: top + MARGIN / 2 },
    seam: {
      lowY,
      highY: lowY - SEAM_RISE,
      slopeX: Math.max(size.width * 0.36, isLensAtLeft ? center.centerX + radius + MARGIN : 0),
    },
  };
}
