import type { Session } from '@/axios/schemas';
import { readCollection } from '@/db/collection';
import { applyPull } from '@/db/syncPull';
import { markRecordsPushed, readPendingRecords } from '@/db/syncPush';
import { linkAccount } from '@/db/syncState';
import { countRecords } from '@/db/syncTables';
import { collectionLoaded, trophiesAwarded } from '@/redux/collection/slice';
import type { AppThunk } from '@/redux/store';
import { selectIsSyncEnabled } from '@/redux/sync/selectors';
import { selectSyncAccount, signedIn, syncQueued } from '@/redux/sync/slice';
import { SyncError } from '@/services/syncApi';

const PUSH_BATCH_SIZE = 1000;

/** Sync was switched off, or Plus was lost, while a sync ran. */
export class SyncCancelledError extends Error {}

/** Precedes every request, so that none starts while sync is off. */
function throwIfDisabled(): AppThunk {
  return (_dispatch, getState) => {
    if (!selectIsSyncEnabled(getState())) throw new SyncCancelledError();
  };
}

function getSession(): AppThunk<Promise<Session>> {
  return async (dispatch, getState, { billing, syncApi, tokenStore }) => {
    const isSignedIn = selectSyncAccount(getState()).authState === 'signedIn';
    const storedSession = isSignedIn ? await tokenStore.readSession() : null;
    if (storedSession) return storedSession;

    const receipt = await billing.getReceipt();
    if (!receipt) throw new SyncError((await billing.isOnline()) ? 'refused' : 'offline');
    dispatch(throwIfDisabled());
    const session = await syncApi.createSession(receipt);
    await tokenStore.writeSession(session);
    dispatch(signedIn());
    return session;
  };
}

function pushPendingRecords(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, syncApi }) => {
    let recordCount;
    do {
      const batch = await database.runTransaction((connection) => readPendingRecords(connection, PUSH_BATCH_SIZE));
      recordCount = countRecords(batch);
      if (recordCount === 0) return;
      dispatch(throwIfDisabled());
      await syncApi.pushRecords(token, batch);
      await database.runTransaction((connection) => markRecordsPushed(connection, batch));
    } while (recordCount === PUSH_BATCH_SIZE);
  };
}

function pullChangedRecords(token: string, cursor: string | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, syncApi }) => {
    dispatch(throwIfDisabled());
    const pull = await syncApi.pullRecords(token, cursor);
    const hasChanges = pull.isFullSnapshot || countRecords(pull) > 0;
    const { newTrophies, collection } = await database.runTransaction(async (connection) => ({
      newTrophies: await applyPull(connection, pull, new Date().toISOString()),
      collection: hasChanges ? await readCollection(connection) : null,
    }));
    if (collection) dispatch(collectionLoaded(collection));
    if (newTrophies.length > 0) {
      dispatch(trophiesAwarded(newTrophies));
      // The new trophies are pending.
      dispatch(syncQueued());
    }
  };
}

/** Signs in if necessary, pushes, then pulls. A rejection at any step leaves every unsent edit pending. */
export function runSyncSteps(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const { token, accountId } = await dispatch(getSession());
    const cursor = await database.runTransaction((connection) => linkAccount(connection, accountId));
    await dispatch(pushPendingRecords(token));
    await dispatch(pullChangedRecords(token, cursor));
  };
}
