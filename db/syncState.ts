import { RECORD_KINDS } from '@/db/syncTables';
import type { SqlDatabase } from '@/services/sqlDatabase';

/**
 * Returns the cursor for `accountId`. If the database last synced with another account, clears the cursor and marks
 * every row pending, so that the new account merges the local data and deletes none. Call it in a transaction.
 */
export async function linkAccount(connection: SqlDatabase, accountId: string): Promise<string | null> {
  const [state] = await connection.getAllAsync<{ accountId: string | null; cursor: string | null }>(
    'SELECT accountId, cursor FROM syncState',
    [],
  );
  if (state?.accountId === accountId) return state.cursor;
  await connection.runAsync('UPDATE syncState SET accountId = ?, cursor = NULL', [accountId]);
  for (const kind of RECORD_KINDS) await connection.execAsync(`UPDATE ${kind} SET isPending = 1`);
  return null;
}

export async function writeCursor(connection: SqlDatabase, cursor: string): Promise<void> {
  await connection.runAsync('UPDATE syncState SET cursor = ?', [cursor]);
}
