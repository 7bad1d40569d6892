import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PricesResult } from '@/services/billing';

interface StorefrontState {
  /** Null until the app store first responds. */
  pricesResult: PricesResult | null;
  isBusy: boolean;
}

const initialState: StorefrontState = { pricesResult: null, isBusy: false };

export const storefrontSlice = createSlice({
  name: 'storefront',
  initialState,
  reducers: {
    pricesLoaded(state, action: PayloadAction<PricesResult>) {
      state.pricesResult = action.payload;
    },
    storeCallStarted(state) {
      state.isBusy = true;
    },
    storeCallFinished(state) {
      state.isBusy = false;
    },
  },
  selectors: {
    selectPricesResult: (state) => state.pricesResult,
    selectIsStoreBusy: (state) => state.isBusy,
  },
});

export const { pricesLoaded, storeCallStarted, storeCallFinished } = storefrontSlice.actions;
export const { selectPricesResult, selectIsStoreBusy } = storefrontSlice.selectors;
