import type { FoldReading } from '@/types/fold';

export interface FoldSensor {
  getReading(): FoldReading;
  /** Calls `listener` on each later reading, and returns the function that unsubscribes it. */
  subscribe(listener: (reading: FoldReading) => void): () => void;
  /** Shows the glowing lens on the outer display. Has no effect where the device cannot drive both displays. */
  setOuterDisplayLit(isLit: boolean): void;
}
