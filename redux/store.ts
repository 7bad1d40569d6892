import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { cluesSlice } from '@/redux/clues/slice';
import { collectionSlice } from '@/redux/collection/slice';
import { dexSlice } from '@/redux/dex/slice';
import { entitlementSlice } from '@/redux/entitlement/slice';
import { foldSlice } from '@/redux/fold/slice';
import { quizSlice } from '@/redux/quiz/slice';
import { settingsSlice } from '@/redux/settings/slice';
import { storefrontSlice } from '@/redux/storefront/slice';
import { syncSlice } from '@/redux/sync/slice';
import type { Services } from '@/services/services';

const rootReducer = combineSlices(
  cluesSlice,
  collectionSlice,
  dexSlice,
  entitlementSlice,
  foldSlice,
  quizSlice,
  settingsSlice,
  storefrontSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    // The two development checks walk the whole state on every action, and it can hold 7,460 catches.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
  });
}
