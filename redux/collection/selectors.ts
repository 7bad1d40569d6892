import { createSelector } from '@reduxjs/toolkit';

import { countDistinctCreatures } from '@/domain/creatureSet';
import { selectCollection, selectDexCatches, selectTrophies } from '@/redux/collection/slice';
import type { RootState } from '@/redux/store';
import type { Trophy } from '@/types/collection';

export function selectCaughtCount(state: RootState, dexId: number): number {
  return selectDexCatches(state, dexId).caughtCount;
}

export function selectTrophy(state: RootState, dexId: number): Trophy | undefined {
  return selectTrophies(state).find((trophy) => trophy.dexId === dexId);
}

/** The number of creatures that are caught in at least one dex. */
export const selectDistinctCaughtCount = createSelector(
  (state: RootState) => selectCollection(state).catchesByDexId,
  (catchesByDexId) =>
    countDistinctCreatures(Object.values(catchesByDexId).flatMap((catches) => (catches ? [catches.creatures] : []))),
);
