import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export const CONNECTION_TIMEOUT_MS = 8_000;
const QUERY_TIMEOUT_MS = 15_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases an account's row lock if the instance that holds it stops responding.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  const handleConnectionError = (error: Error): void => {
    logger.warn({ err: error }, 'Database connection lost');
  };
  // An `error` event without a listener ends the process. The pool listens only while a client is idle.
  pool.on('error', handleConnectionError);
  pool.on('acquire', (client) => client.on('error', handleConnectionError));
  pool.on('release', (_error, client) => client.off('error', handleConnectionError));
  return drizzle(pool);
}

/**
 * Use this instead of `database.transaction`, which never returns its client to the pool if BEGIN fails:
 * each PostgreSQL restart would shrink the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client).transaction(callback, config);
    client.release();
    return result;
  } catch (error) {
    // After a timeout the connection may still be inside the transaction, so it is destroyed.
    client.release(true);
    throw error;
  }
}

/** Returns the row of a query that must produce one. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}
