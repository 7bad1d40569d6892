import { settingsChanged } from '@/redux/settings/slice';
import type { AppThunk } from '@/redux/store';
import { selectSyncStatus } from '@/redux/sync/selectors';
import {
  selectSyncState,
  signInRequested,
  syncEnded,
  syncFailed,
  syncQueued,
  syncStarted,
  syncSucceeded,
} from '@/redux/sync/slice';
import { runSyncSteps, SyncCancelledError } from '@/redux/sync/steps';
import { SyncError } from '@/services/syncApi';

/** Does nothing while sync is off or signed out. During a sync, queues one more. Never rejects. */
export function syncCollection(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const status = selectSyncStatus(getState());
    if (status === 'off' || status === 'unauthorized') return;
    if (status === 'syncing') {
      dispatch(syncQueued());
      return;
    }

    dispatch(syncStarted());
    try {
      await dispatch(runSyncSteps());
      dispatch(syncSucceeded(new Date().toISOString()));
    } catch (error) {
      if (error instanceof SyncError) dispatch(syncFailed(error.failure));
      else if (!(error instanceof SyncCancelledError)) dispatch(syncFailed('storage'));
    }
    dispatch(syncEnded());
    if (selectSyncState(getState()).isQueued) await dispatch(syncCollection());
  };
}

/** The user's request to sync, which is also what signs in again after a 401. */
export function syncNow(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    if (selectSyncStatus(getState()) === 'unauthorized') dispatch(signInRequested());
    return dispatch(syncCollection());
  };
}

/** Switching on signs in with the store's current receipt. `useSyncTriggers` then starts the sync. */
export function setSyncOn(syncOn: boolean): AppThunk {
  return (dispatch) => {
    if (syncOn) dispatch(signInRequested());
    dispatch(settingsChanged({ syncOn }));
  };
}
