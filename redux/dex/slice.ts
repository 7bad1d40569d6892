import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_DIGIT_COUNT } from '@/domain/entryNumber';

interface DexState {
  typedDigits: string;
  /** True from a request to read the current entry until the focused Dex starts reading it. */
  isReadPending: boolean;
  /** Increases each time the keypad rejects a number. */
  rejectionCount: number;
}

const initialState: DexState = { typedDigits: '', isReadPending: false, rejectionCount: 0 };

/** Changes the current entry without reading it aloud. */
export const entrySelected = createAction<number>('dex/entrySelected');

/** Changes the current entry, clears the readout, and has the Dex read the entry aloud. */
export const entryOpened = createAction<number>('dex/entryOpened');

export const dexSlice = createSlice({
  name: 'dex',
  initialState,
  reducers: {
    digitTyped(state, action: PayloadAction<string>) {
      if (state.typedDigits.length < MAX_DIGIT_COUNT) state.typedDigits += action.payload;
    },
    digitDeleted(state) {
      state.typedDigits = state.typedDigits.slice(0, -1);
    },
    numberRejected(state) {
      state.typedDigits = '';
      state.rejectionCount += 1;
    },
    readRequested(state) {
      state.isReadPending = true;
    },
    readStarted(state) {
      state.isReadPending = false;
    },
  },
  extraReducers(builder) {
    builder.addCase(entryOpened, (state) => {
      state.typedDigits = '';
      state.isReadPending = true;
    });
  },
  selectors: {
    selectTypedDigits: (state) => state.typedDigits,
    selectIsReadPending: (state) => state.isReadPending,
    selectRejectionCount: (state) => state.rejectionCount,
  },
});

export const { digitTyped, digitDeleted, numberRejected, readRequested, readStarted } = dexSlice.actions;
export const { selectTypedDigits, selectIsReadPending, selectRejectionCount } = dexSlice.selectors;
