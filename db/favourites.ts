import { EDIT_STAMP_SQL } from '@/db/editStamp';
import type { SqlDatabase } from '@/services/sqlDatabase';
import type { FavouriteEdit } from '@/types/collection';

export async function writeFavourite(connection: SqlDatabase, edit: FavouriteEdit, now: string): Promise<void> {
  await connection.runAsync(
    `INSERT INTO favourites (creatureId, addedAt, updatedAt, deleted, isPending) VALUES (?, ?, ?, ?, 1)
     ON CONFLICT DO UPDATE SET addedAt = iif(excluded.deleted, addedAt, excluded.addedAt), ${EDIT_STAMP_SQL}`,
    [edit.creatureId, now, now, Number(!edit.isFavourite)],
  );
}

/** Newest first. */
export async function readFavouriteIds(connection: SqlDatabase): Promise<number[]> {
  const rows = await connection.getAllAsync<{ creatureId: number }>(
    'SELECT creatureId FROM favourites WHERE NOT deleted ORDER BY addedAt DESC, creatureId',
    [],
  );
  return rows.map(({ creatureId }) => creatureId);
}
