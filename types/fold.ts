/** A rectangle in window points, with the origin at the window's top left corner. */
export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A `vertical` fold separates a left and a right half; a `horizontal` fold, a top and a bottom half. */
export type FoldOrientation = 'vertical' | 'horizontal';

export interface Fold {
  orientation: FoldOrientation;
  /** Has zero thickness on a continuous display, and is not necessarily centred in the window. */
  bounds: Rect;
}

export type Posture = 'closed' | 'halfOpen' | 'flat';

export interface FoldReading {
  /** Null without a hinge, on the outer display, and when the window does not span the fold. */
  fold: Fold | null;
  /** The front camera's cut-out on the current display. */
  cutout: Rect | null;
  /** Degrees from 0 (closed) to 180 (flat); null without an angle sensor. */
  hingeAngle: number | null;
  /** The operating system's own classification; null without a hinge or while it is unknown. */
  platformPosture: Posture | null;
}
