import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { getNextPostureState, INITIAL_POSTURE_STATE, type PostureState } from '@/domain/posture';
import type { Fold, FoldReading, Posture, Rect } from '@/types/fold';

export interface FoldState extends PostureState {
  fold: Fold | null;
  cutout: Rect | null;
}

const initialState: FoldState = { ...INITIAL_POSTURE_STATE, fold: null, cutout: null };

function isSameFold(first: Fold | null, second: Fold | null): boolean {
  return first?.orientation === second?.orientation && shallowEqual(first?.bounds, second?.bounds);
}

export const foldSlice = createSlice({
  name: 'fold',
  initialState,
  reducers: {
    /** Keeps the references of unchanged values, so that a moving hinge does not re-render the layout. */
    applyFoldReading(state, { payload: reading }: PayloadAction<FoldReading>) {
      Object.assign(state, getNextPostureState(state, reading));
      if (!isSameFold(state.fold, reading.fold)) state.fold = reading.fold;
      if (!shallowEqual(state.cutout, reading.cutout)) state.cutout = reading.cutout;
    },
  },
  selectors: {
    selectPosture: (state): Posture => state.posture,
    selectFold: (state): Fold | null => state.fold,
    selectCutout: (state): Rect | null => state.cutout,
  },
});

export const { applyFoldReading } = foldSlice.actions;
export const { selectPosture, selectFold, selectCutout } = foldSlice.selectors;
