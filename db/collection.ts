import { findDex } from '@/catalog/dexes';
import { readCaughtIds, readStartedDexIds, writeCatches } from '@/db/catches';
import { readFavouriteIds, writeFavourite } from '@/db/favourites';
import { readTeam, writeTeamSlot } from '@/db/teamSlots';
import { awardTrophies, readTrophies } from '@/db/trophies';
import { markCatches, NO_CATCHES } from '@/domain/collection';
import type { SqlDatabase } from '@/services/sqlDatabase';
import type { Collection, CollectionEdit, DexCatches, Trophy } from '@/types/collection';

export async function readCollection(connection: SqlDatabase): Promise<Collection> {
  const catchesByDexId: Record<number, DexCatches> = {};
  for (const dexId of await readStartedDexIds(connection)) {
    const dex = findDex(dexId);
    if (!dex) continue;
    const creatureIds = await readCaughtIds(connection, dex);
    catchesByDexId[dexId] = markCatches(NO_CATCHES, { creatureIds, isCaught: true });
  }
  return {
    catchesByDexId,
    trophies: await readTrophies(connection),
    favouriteIds: await readFavouriteIds(connection),
    team: await readTeam(connection),
  };
}

/** Stores `edit` with the trophy that it earns, if any, and returns the new trophies. */
export async function writeEdit(connection: SqlDatabase, edit: CollectionEdit, now: string): Promise<Trophy[]> {
  switch (edit.kind) {
    case 'catches': {
      await writeCatches(connection, edit, now);
      const dex = findDex(edit.dexId);
      return dex && edit.isCaught ? awardTrophies(connection, [dex], now) : [];
    }
    case 'favourite':
      await writeFavourite(connection, edit, now);
      return [];
    case 'teamSlot':
      await writeTeamSlot(connection, edit, now);
      return [];
  }
}
