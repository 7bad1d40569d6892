import { EMPTY_CREATURE_SET, hasCreature, toggleCreatures } from '@/domain/creatureSet';
import type { CatchesEdit, Collection, CollectionEdit, DexCatches } from '@/types/collection';

export const TEAM_SIZE = 6;

export const NO_CATCHES: DexCatches = { creatures: EMPTY_CREATURE_SET, caughtCount: 0 };

export const EMPTY_COLLECTION: Collection = {
  catchesByDexId: {},
  trophies: [],
  favouriteIds: [],
  team: Array<null>(TEAM_SIZE).fill(null),
};

/** `creatureIds` must hold no duplicates. */
export function markCatches(
  { creatures, caughtCount }: DexCatches,
  { creatureIds, isCaught }: Pick<CatchesEdit, 'creatureIds' | 'isCaught'>,
): DexCatches {
  const changedIds = creatureIds.filter((creatureId) => hasCreature(creatures, creatureId) !== isCaught);
  return {
    creatures: toggleCreatures(creatures, changedIds),
    caughtCount: caughtCount + (isCaught ? changedIds.length : -changedIds.length),
  };
}

export function applyEdit(collection: Collection, edit: CollectionEdit): Collection {
  switch (edit.kind) {
    case 'catches': {
      const catches = markCatches(collection.catchesByDexId[edit.dexId] ?? NO_CATCHES, edit);
      return { ...collection, catchesByDexId: { ...collection.catchesByDexId, [edit.dexId]: catches } };
    }
    case 'favourite': {
      const otherIds = collection.favouriteIds.filter((creatureId) => creatureId !== edit.creatureId);
      return { ...collection, favouriteIds: edit.isFavourite ? [edit.creatureId, ...otherIds] : otherIds };
    }
    case 'teamSlot':
      return {
        ...collection,
        team: collection.team.map((creatureId, index) => (index === edit.slot - 1 ? edit.creatureId : creatureId)),
      };
  }
}
