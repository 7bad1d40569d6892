import { eq, sql, type SQL, type SQLChunk } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { getSingleRow, runTransaction, type Database } from '../db/database.ts';
import { accounts } from '../db/schema.ts';
import type { SyncRecords } from './records.ts';
import { RECORD_KINDS, recordTables, type RecordTable } from './recordTables.ts';

function joinList(items: SQLChunk[]): SQL {
  return sql.join(items, sql`, `);
}

/**
 * Builds one upsert for all `records`. They travel as a single JSON parameter, so the statement's size does not depend
 * on their number. DISTINCT ON keeps the winner if a key occurs twice.
 */
function buildUpsert(recordTable: RecordTable, records: object[], accountId: number, storedAt: string): SQL {
  const { table, keyFields, versionField, winner } = recordTable;
  const fields = Object.entries<PgColumn>(recordTable.columns).map(([fieldName, column]) => ({
    fieldName,
    field: sql.identifier(fieldName),
    column: sql.identifier(column.name),
    type: sql.raw(column.getSQLType()),
  }));
  const keys = fields.filter(({ fieldName }) => keyFields.some((keyField) => keyField === fieldName));
  const values = fields.filter((field) => !keys.includes(field));
  const version = getSingleRow(fields.filter(({ fieldName }) => fieldName === versionField));
  const keyList = joinList(keys.map(({ field }) => field));
  const [winnerFirst, winsOver] = winner === 'latest' ? [sql`DESC`, sql`>`] : [sql`ASC`, sql`<`];

  return sql`
    INSERT INTO ${table} (account_id, stored_at, ${joinList(fields.map(({ column }) => column))})
    SELECT DISTINCT ON (${keyList}) ${accountId}::bigint, ${storedAt}::timestamptz, pushed.*
    FROM json_to_recordset(${JSON.stringify(records)})
      AS pushed (${joinList(fields.map(({ field, type }) => sql`${field} ${type}`))})
    ORDER BY ${keyList}, ${version.field} ${winnerFirst}
    ON CONFLICT (account_id, ${joinList(keys.map(({ column }) => column))}) DO UPDATE
    SET stored_at = excluded.stored_at, ${joinList(values.map(({ column }) => sql`${column} = excluded.${column}`))}
    WHERE excluded.${version.column} ${winsOver} ${table}.${version.column}`;
}

/** Merges `records` into the account in one transaction. On a tie the stored row stays, so a push is repeatable. */
export function pushRecords(database: Database, accountId: number, records: SyncRecords, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    // This update holds the account's row lock until commit, so pushes commit in cursor order.
    const { cursor } = getSingleRow(
      await transaction
        .update(accounts)
        .set({ cursor: sql`greatest(${now.toISOString()}, ${accounts.cursor} + interval '1 millisecond')` })
        .where(eq(accounts.id, accountId))
        .returning({ cursor: accounts.cursor }),
    );
    for (const kind of RECORD_KINDS) {
      if (records[kind].length === 0) continue;
      await transaction.execute(buildUpsert(recordTables[kind], records[kind], accountId, cursor));
    }
  });
}
