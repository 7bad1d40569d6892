import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { applyEdit, EMPTY_COLLECTION, NO_CATCHES } from '@/domain/collection';
import { hasCreature } from '@/domain/creatureSet';
import type { Collection, CollectionEdit, DexCatches, Trophy } from '@/types/collection';

interface CollectionState {
  /** What SQLite holds. */
  saved: Collection;
  /** Edits whose transaction has not settled, oldest first. The database queue settles them in this order. */
  unsavedEdits: readonly CollectionEdit[];
  /** `saved` with `unsavedEdits` applied. */
  displayed: Collection;
  /** Local edits committed since launch. */
  savedEditCount: number;
  /** The dexes whose new trophy the user has not yet dismissed, oldest first. */
  trophyQueue: readonly number[];
}

const initialState: CollectionState = {
  saved: EMPTY_COLLECTION,
  unsavedEdits: [],
  displayed: EMPTY_COLLECTION,
  savedEditCount: 0,
  trophyQueue: [],
};

function replayEdits(
  state: CollectionState,
  saved: Collection,
  unsavedEdits: readonly CollectionEdit[],
): CollectionState {
  return { ...state, saved, unsavedEdits, displayed: unsavedEdits.reduce(applyEdit, saved) };
}

function getDexCatches(state: CollectionState, dexId: number): DexCatches {
  return state.displayed.catchesByDexId[dexId] ?? NO_CATCHES;
}

// The reducers pass `current(draft)` to pure functions, which would otherwise read every value through a proxy.
export const collectionSlice = createSlice({
  name: 'collection',
  initialState,
  reducers: {
    collectionLoaded(draft, { payload: saved }: PayloadAction<Collection>) {
      const state = current(draft);
      return replayEdits(state, saved, state.unsavedEdits);
    },
    editStarted(draft, { payload: edit }: PayloadAction<CollectionEdit>) {
      const state = current(draft);
      return { ...state, unsavedEdits: [...state.unsavedEdits, edit], displayed: applyEdit(state.displayed, edit) };
    },
    editSaved(draft, { payload: edit }: PayloadAction<CollectionEdit>) {
      const state = current(draft);
      return {
        ...state,
        saved: applyEdit(state.saved, edit),
        unsavedEdits: state.unsavedEdits.slice(1),
        savedEditCount: state.savedEditCount + 1,
      };
    },
    editFailed(draft) {
      const state = current(draft);
      return replayEdits(state, state.saved, state.unsavedEdits.slice(1));
    },
    /** Dispatch it with the result of `awardTrophies`, once that transaction has committed. */
    trophiesAwarded(draft, { payload: newTrophies }: PayloadAction<readonly Trophy[]>) {
      const state = current(draft);
      const newDexIds = newTrophies.map(({ dexId }) => dexId);
      const trophies = [...state.saved.trophies.filter(({ dexId }) => !newDexIds.includes(dexId)), ...newTrophies];
      return {
        ...state,
        saved: { ...state.saved, trophies },
        displayed: { ...state.displayed, trophies },
        trophyQueue: [...state.trophyQueue, ...newDexIds],
      };
    },
    trophyDismissed(draft, { payload: dismissedDexId }: PayloadAction<number>) {
      draft.trophyQueue = draft.trophyQueue.filter((dexId) => dexId !== dismissedDexId);
    },
  },
  selectors: {
    selectCollection: (state) => state.displayed,
    selectDexCatches: getDexCatches,
    selectIsCaught: (state, dexId: number, creatureId: number) =>
      hasCreature(getDexCatches(state, dexId).creatures, creatureId),
    selectTrophies: (state) => state.displayed.trophies,
    selectTrophyQueue: (state) => state.trophyQueue,
    selectFavouriteIds: (state) => state.displayed.favouriteIds,
    selectIsFavourite: (state, creatureId: number) => state.displayed.favouriteIds.includes(creatureId),
    selectTeam: (state) => state.displayed.team,
    selectSavedEditCount: (state) => state.savedEditCount,
  },
});

export const { collectionLoaded, editStarted, editSaved, editFailed, trophiesAwarded, trophyDismissed } =
  collectionSlice.actions;
export const {
  selectCollection,
  selectDexCatches,
  selectIsCaught,
  selectTrophies,
  selectTrophyQueue,
  selectFavouriteIds,
  selectIsFavourite,
  selectTeam,
  selectSavedEditCount,
} = collectionSlice.selectors;
