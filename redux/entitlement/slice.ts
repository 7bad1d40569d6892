import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '@/services/billing';

const initialState: Entitlement = { plusOwned: false, transactionId: null, verifiedAt: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChanged: (_state, action: PayloadAction<Entitlement>) => action.payload,
  },
  selectors: {
    selectEntitlement: (state) => state,
    selectHasPlus: (state) => state.plusOwned,
  },
});

export const { entitlementChanged } = entitlementSlice.actions;
export const { selectEntitlement, selectHasPlus } = entitlementSlice.selectors;
