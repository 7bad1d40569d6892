import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { runTransaction, type Database } from '../db/database.ts';
import { accounts, catches, favourites } from '../db/schema.ts';

export const TOMBSTONE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

function createExpiredFilter(table: typeof catches | typeof favourites, cutoff: string): SQL | undefined {
  return and(sql`${table.deleted}`, lt(table.storedAt, cutoff));
}

function purgeAccount(database: Database, accountId: number, cutoff: string): Promise<number> {
  return runTransaction(database, async (transaction) => {
    // A push also locks the account before its records; the same order prevents deadlock.
    await transaction.select({ id: accounts.id }).from(accounts).where(eq(accounts.id, accountId)).for('no key update');
    const storedTimes: string[] = [];
    for (const table of [catches, favourites]) {
      const purgedRows = await transaction
        .delete(table)
        .where(and(eq(table.accountId, accountId), createExpiredFilter(table, cutoff)))
        .returning({ storedAt: table.storedAt });
      for (const { storedAt } of purgedRows) storedTimes.push(storedAt);
    }
    await transaction
      .update(accounts)
      .set({ purgedThrough: sql`greatest(${accounts.purgedThrough}, ${storedTimes.toSorted().at(-1) ?? null})` })
      .where(eq(accounts.id, accountId));
    return storedTimes.length;
  });
}

/** Deletes the catch and favourite tombstones stored more than 30 days before `now`, and returns their number. */
export async function purgeTombstones(database: Database, now: Date, signal?: AbortSignal): Promise<number> {
  const cutoff = new Date(now.getTime() - TOMBSTONE_RETENTION_MS).toISOString();
  const selectAccountIds = (table: typeof catches | typeof favourites) =>
    database.select({ accountId: table.accountId }).from(table).where(createExpiredFilter(table, cutoff));
  let purgedCount = 0;
  for (const { accountId } of await union(selectAccountIds(catches), selectAccountIds(favourites))) {
    if (signal?.aborted) break;
    purgedCount += await purgeAccount(database, accountId, cutoff);
  }
  return purgedCount;
}
