import { and, eq, gt, type SQL } from 'drizzle-orm';
import { getSingleRow, runTransaction, type Database } from '../db/database.ts';
import { accounts } from '../db/schema.ts';
import type { PullResponse } from './records.ts';
import { recordTables, type RecordTable } from './recordTables.ts';

const { catches, favourites, teamSlots, trophies } = recordTables;

/** Reads the records stored after the cursor `since`, and the next cursor, from one snapshot. */
export function pullRecords(database: Database, accountId: number, since: string | undefined): Promise<PullResponse> {
  return runTransaction(
    database,
    async (transaction) => {
      const { cursor, purgedThrough } = getSingleRow(
        await transaction
          .select({ cursor: accounts.cursor, purgedThrough: accounts.purgedThrough })
          .from(accounts)
          .where(eq(accounts.id, accountId)),
      );
      const isFullSnapshot =
        since === undefined || (purgedThrough !== null && Date.parse(purgedThrough) > Date.parse(since));
      const createFilter = ({ table }: RecordTable): SQL | undefined =>
        and(eq(table.accountId, accountId), isFullSnapshot ? undefined : gt(table.storedAt, since));

      return {
        catches: await transaction.select(catches.columns).from(catches.table).where(createFilter(catches)),
        favourites: await transaction.select(favourites.columns).from(favourites.table).where(createFilter(favourites)),
        teamSlots: await transaction.select(teamSlots.columns).from(teamSlots.table).where(createFilter(teamSlots)),
        trophies: await transaction.select(trophies.columns).from(trophies.table).where(createFilter(trophies)),
        cursor,
        isFullSnapshot,
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
