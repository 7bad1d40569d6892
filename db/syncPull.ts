import type { PullResponse } from '@/axios/schemas';
import { getAllDexes } from '@/catalog/dexes';
import { writeCursor } from '@/db/syncState';
import { buildJsonSelect, getFields, RECORD_KINDS, SYNC_TABLES, type RecordKind } from '@/db/syncTables';
import { awardTrophies } from '@/db/trophies';
import type { SqlDatabase } from '@/services/sqlDatabase';
import type { Trophy } from '@/types/collection';

/** A pulled record replaces the local row, unless that row is pending and strictly wins. */
async function mergeRecords(connection: SqlDatabase, kind: RecordKind, records: object[]): Promise<void> {
  const { valueFields, versionField, winner } = SYNC_TABLES[kind];
  const fields = getFields(kind);
  const isLocalWinner = `${versionField} ${winner === 'latest' ? '>' : '<'} excluded.${versionField}`;
  // `WHERE true` stops SQLite from parsing ON CONFLICT as a join constraint.
  await connection.runAsync(
    `INSERT INTO ${kind} (${fields.join(', ')}, isPending) SELECT *, 0 FROM (${buildJsonSelect(fields)}) WHERE true
     ON CONFLICT DO UPDATE SET ${valueFields.map((field) => `${field} = excluded.${field}`).join(', ')}, isPending = 0
     WHERE NOT (isPending AND ${isLocalWinner})`,
    [JSON.stringify(records)],
  );
}

/** Stores `pull` with its cursor, and returns the trophies that its catches newly earn. Call it in a transaction. */
export async function applyPull(connection: SqlDatabase, pull: PullResponse, now: string): Promise<Trophy[]> {
  for (const kind of RECORD_KINDS) {
    // A snapshot lacks the records whose tombstones were purged; the merge restores all the others.
    if (pull.isFullSnapshot) await connection.execAsync(`DELETE FROM ${kind} WHERE NOT isPending`);
    await mergeRecords(connection, kind, pull[kind]);
  }
  await writeCursor(connection, pull.cursor);
  const changedDexIds = new Set(pull.catches.map(({ dexId }) => dexId));
  const changedDexes = getAllDexes().filter(({ id }) => changedDexIds.has(id));
  return awardTrophies(connection, changedDexes, now);
}
