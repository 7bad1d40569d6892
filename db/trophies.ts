import { isDexComplete } from '@/db/catches';
import type { SqlDatabase } from '@/services/sqlDatabase';
import type { Trophy } from '@/types/collection';
import type { RegionalDex } from '@/types/creature';

export function readTrophies(connection: SqlDatabase): Promise<Trophy[]> {
  return connection.getAllAsync<Trophy>('SELECT dexId, earnedAt FROM trophies ORDER BY dexId', []);
}

/** Stores a trophy for each of `dexes` that is complete and has none, and returns the new trophies. */
export async function awardTrophies(
  connection: SqlDatabase,
  dexes: readonly RegionalDex[],
  now: string,
): Promise<Trophy[]> {
  const newTrophies: Trophy[] = [];
  for (const dex of dexes) {
    const existingRows = await connection.getAllAsync('SELECT 1 FROM trophies WHERE dexId = ?', [dex.id]);
    if (existingRows.length > 0 || !(await isDexComplete(connection, dex))) continue;
    await connection.runAsync('INSERT INTO trophies (dexId, earnedAt, isPending) VALUES (?, ?, 1)', [dex.id, now]);
    newTrophies.push({ dexId: dex.id, earnedAt: now });
  }
  return newTrophies;
}
