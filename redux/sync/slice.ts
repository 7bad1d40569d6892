import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncFailure } from '@/services/syncApi';

/**
 * `signInRequested` ignores a stored token, which can outlive the app on iOS and belong to another store account.
 * `signedOut` follows a 401 and lasts until the user asks to sign in.
 */
export const AUTH_STATES = ['signInRequested', 'signedIn', 'signedOut'] as const;

export interface SyncAccount {
  authState: (typeof AUTH_STATES)[number];
  lastSyncedAt: string | null;
}

/** `storage` is a failure of SQLite or of the token store. */
export type SyncErrorKind = SyncFailure | 'storage';

interface SyncState {
  account: SyncAccount;
  isSyncing: boolean;
  /** Another sync follows the current one. */
  isQueued: boolean;
  failure: Exclude<SyncErrorKind, 'unauthorized'> | null;
}

const initialState: SyncState = {
  account: { authState: 'signInRequested', lastSyncedAt: null },
  isSyncing: false,
  isQueued: false,
  failure: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncAccountRestored(state, action: PayloadAction<SyncAccount>) {
      state.account = action.payload;
    },
    signInRequested(state) {
      state.account.authState = 'signInRequested';
    },
    signedIn(state) {
      state.account.authState = 'signedIn';
    },
    syncQueued(state) {
      state.isQueued = true;
    },
    syncStarted: (state) => ({ ...state, isSyncing: true, isQueued: false, failure: null }),
    syncSucceeded(state, { payload: syncedAt }: PayloadAction<string>) {
      state.account.lastSyncedAt = syncedAt;
    },
    syncFailed(state, { payload: errorKind }: PayloadAction<SyncErrorKind>) {
      if (errorKind === 'unauthorized') state.account.authState = 'signedOut';
      else state.failure = errorKind;
    },
    syncEnded(state) {
      state.isSyncing = false;
    },
  },
  selectors: {
    selectSyncState: (state) => state,
    selectSyncAccount: (state) => state.account,
  },
});

export const {
  syncAccountRestored,
  signInRequested,
  signedIn,
  syncQueued,
  syncStarted,
  syncSucceeded,
  syncFailed,
  syncEnded,
} = syncSlice.actions;
export const { selectSyncState, selectSyncAccount } = syncSlice.selectors;
