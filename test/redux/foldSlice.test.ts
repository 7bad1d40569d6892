import { applyFoldReading, foldSlice } from '@/redux/fold/slice';
import type { FoldReading } from '@/types/fold';

function createReading(hingeAngle: number, foldX = 424): FoldReading {
  return {
    fold: { orientation: 'vertical', bounds: { x: foldX, y: 0, width: 0, height: 740 } },
    cutout: { x: 700, y: 14, width: 18, height: 18 },
    hingeAngle,
    platformPosture: 'halfOpen',
  };
}

describe('foldSlice', () => {
  const halfOpenState = foldSlice.reducer(undefined, applyFoldReading(createReading(95)));

  it('stores the posture and geometry of a reading', () => {
    const { fold, cutout } = createReading(95);

    expect(halfOpenState).toMatchObject({ posture: 'halfOpen', fold, cutout });
  });

  it('keeps the same state while only the angle changes', () => {
    expect(foldSlice.reducer(halfOpenState, applyFoldReading(createReading(100)))).toBe(halfOpenState);
  });

  it('replaces a fold that moved', () => {
    const state = foldSlice.reducer(halfOpenState, applyFoldReading(createReading(95, 400)));

    expect(state.fold?.bounds.x).toBe(400);
  });
});
