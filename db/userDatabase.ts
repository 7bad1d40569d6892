import { migrateDatabase } from '@/db/migrations';
import type { SqlDatabase } from '@/services/sqlDatabase';
import { createSerialQueue } from '@/utils/serialQueue';

export interface UserDatabase {
  /**
   * Runs `task` in a transaction after all earlier tasks have settled, and rolls back if it rejects.
   * `task` must not await another `runTransaction`, which would deadlock.
   */
  runTransaction<Result>(task: (connection: SqlDatabase) => Promise<Result>): Promise<Result>;
}

/** The first transaction opens and migrates the database. If either step fails, the next transaction retries it. */
export function createUserDatabase(openConnection: () => Promise<SqlDatabase>): UserDatabase {
  const enqueue = createSerialQueue();
  let connection: SqlDatabase | undefined;
  let isMigrated = false;

  async function getConnection(): Promise<SqlDatabase> {
    connection ??= await openConnection();
    if (!isMigrated) await migrateDatabase(connection);
    isMigrated = true;
    return connection;
  }

  return {
    runTransaction: <Result>(task: (connection: SqlDatabase) => Promise<Result>) =>
      enqueue(async () => {
        const migratedConnection = await getConnection();
        let result: Result | undefined;
        await migratedConnection.withTransactionAsync(async () => {
          result = await task(migratedConnection);
        });
        return result as Result;
      }),
  };
}
