import type { SyncRecords } from '@/axios/schemas';
import { buildJsonSelect, getFields, RECORD_KINDS, SYNC_TABLES } from '@/db/syncTables';
import type { SqlDatabase } from '@/services/sqlDatabase';

/** Returns at most `limit` records that the server has not accepted yet. */
export async function readPendingRecords(connection: SqlDatabase, limit: number): Promise<SyncRecords> {
  const records: Record<string, object[]> = {};
  let remainingCount = limit;
  for (const kind of RECORD_KINDS) {
    const rows = await connection.getAllAsync<{ deleted?: number }>(
      `SELECT ${getFields(kind).join(', ')} FROM ${kind} WHERE isPending LIMIT ?`,
      [remainingCount],
    );
    records[kind] = rows.map((row) => ('deleted' in row ? { ...row, deleted: row.deleted === 1 } : row));
    remainingCount -= rows.length;
  }
  return records as SyncRecords;
}

/** Clears the pending flag of `records`. A row edited since it was read has another version, and stays pending. */
export async function markRecordsPushed(connection: SqlDatabase, records: SyncRecords): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const fields = [...SYNC_TABLES[kind].keyFields, SYNC_TABLES[kind].versionField];
    await connection.runAsync(
      `UPDATE ${kind} SET isPending = 0 WHERE (${fields.join(', ')}) IN (${buildJsonSelect(fields)})`,
      [JSON.stringify(records[kind])],
    );
  }
}
