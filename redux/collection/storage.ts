import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { readCollection, writeEdit } from '@/db/collection';
import { collectionLoaded, editFailed, editSaved, editStarted, trophiesAwarded } from '@/redux/collection/slice';
import type { Services } from '@/services/services';
import type { CollectionEdit } from '@/types/collection';

type StorageThunk<Result> = ThunkAction<Promise<Result>, unknown, Pick<Services, 'database'>, UnknownAction>;

/** Replaces the slice's data with SQLite's and keeps the edits in flight. Rejects if the database cannot be read. */
export function loadCollection(): StorageThunk<void> {
  return async (dispatch, _getState, { database }) => {
    dispatch(collectionLoaded(await database.runTransaction(readCollection)));
  };
}

/** Shows `edit` at once and stores it. If the write fails, reverts the edit and resolves to false. */
export function saveEdit(edit: CollectionEdit): StorageThunk<boolean> {
  return async (dispatch, _getState, { database }) => {
    const now = new Date().toISOString();
    const write = database.runTransaction((connection) => writeEdit(connection, edit, now));
    dispatch(editStarted(edit));
    const newTrophies = await write.catch(() => null);
    if (!newTrophies) {
      dispatch(editFailed());
      return false;
    }
    dispatch(editSaved(edit));
    if (newTrophies.length > 0) dispatch(trophiesAwarded(newTrophies));
    return true;
  };
}
