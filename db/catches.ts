import { EDIT_STAMP_SQL } from '@/db/editStamp';
import type { SqlDatabase } from '@/services/sqlDatabase';
import type { CatchesEdit } from '@/types/collection';
import type { RegionalDex } from '@/types/creature';

/** One statement for any number of creatures. */
export async function writeCatches(connection: SqlDatabase, edit: CatchesEdit, now: string): Promise<void> {
  // `WHERE true` stops SQLite from parsing ON CONFLICT as a join constraint.
  await connection.runAsync(
    `INSERT INTO catches (dexId, creatureId, caughtAt, updatedAt, deleted, isPending)
     SELECT ?, value, ?, ?, ?, 1 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET caughtAt = iif(excluded.deleted, caughtAt, excluded.caughtAt), ${EDIT_STAMP_SQL}`,
    [edit.dexId, now, now, Number(!edit.isCaught), JSON.stringify(edit.creatureIds)],
  );
}

/** Returns the caught entries of `dex`. A stored catch of a creature that `dex` does not list is ignored. */
export async function readCaughtIds(connection: SqlDatabase, dex: RegionalDex): Promise<number[]> {
  // One JSON array crosses from native code faster than a row per catch.
  const [row] = await connection.getAllAsync<{ creatureIds: string }>(
    'SELECT json_group_array(creatureId) AS creatureIds FROM catches WHERE dexId = ? AND NOT deleted',
    [dex.id],
  );
  const storedIds = new Set(JSON.parse(row?.creatureIds ?? '[]') as number[]);
  return dex.entries.map(({ creatureId }) => creatureId).filter((creatureId) => storedIds.has(creatureId));
}

export async function isDexComplete(connection: SqlDatabase, dex: RegionalDex): Promise<boolean> {
  const [row] = await connection.getAllAsync<{ catchCount: number }>(
    'SELECT count(*) AS catchCount FROM catches WHERE dexId = ? AND NOT deleted',
    [dex.id],
  );
  if ((row?.catchCount ?? 0) < dex.entries.length) return false;
  return (await readCaughtIds(connection, dex)).length === dex.entries.length;
}

export async function readStartedDexIds(connection: SqlDatabase): Promise<number[]> {
  const rows = await connection.getAllAsync<{ dexId: number }>(
    'SELECT DISTINCT dexId FROM catches WHERE NOT deleted',
    [],
  );
  return rows.map(({ dexId }) => dexId);
}
