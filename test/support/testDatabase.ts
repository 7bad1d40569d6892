import { createUserDatabase, type UserDatabase } from '@/db/userDatabase';
import { openSqlJsDatabase } from '@/scripts/support/sqlJsDatabase';
import type { SqlValue } from '@/services/sqlDatabase';

/** Call it before fake timers start. */
export async function createTestDatabase(fileBytes?: Uint8Array): Promise<UserDatabase> {
  const connection = await openSqlJsDatabase(fileBytes);
  return createUserDatabase(() => Promise.resolve(connection));
}

export function queryRows<Row>(database: UserDatabase, sql: string, params: SqlValue[] = []): Promise<Row[]> {
  return database.runTransaction((connection) => connection.getAllAsync<Row>(sql, params));
}

/** Makes SQLite reject every insert or upsert into `table` that satisfies the trigger's `condition`. */
export function rejectWrites(database: UserDatabase, table: string, condition = 'true'): Promise<void> {
  return database.runTransaction((connection) =>
    connection.execAsync(
      `CREATE TRIGGER reject_${table} BEFORE INSERT ON ${table} WHEN ${condition}
       BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    ),
  );
}
