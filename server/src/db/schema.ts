import { sql } from 'drizzle-orm';
import { bigint, boolean, customType, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';

/** An instant with millisecond precision, read and written as an ISO 8601 string in UTC. */
const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const accounts = pgTable('accounts', {
  id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  /** The protocol's `accountId`. It is regenerated after a database restore. */
  publicId: uuid('public_id').notNull().defaultRandom(),
  /** The `storedAt` of the latest push. It strictly increases. */
  cursor: isoTimestamp('cursor').notNull(),
  /** The `storedAt` of the newest purged tombstone. */
  purgedThrough: isoTimestamp('purged_through'),
});

function createAccountIdColumn() {
  return bigint('account_id', { mode: 'number' })
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });
}

/** Hashed store identities. An App Store purchase has two, and either one finds the account. */
export const accountKeys = pgTable(
  'account_keys',
  { keyHash: text('key_hash').primaryKey(), accountId: createAccountIdColumn() },
  (table) => [index('account_keys_account_idx').on(table.accountId)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    accountId: createAccountIdColumn(),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  (table) => [index('sessions_account_idx').on(table.accountId)],
);

/** `storedAt` is the account's cursor at the push that stored the row. */
function createRecordColumns() {
  return { accountId: createAccountIdColumn(), storedAt: isoTimestamp('stored_at').notNull() };
}

function createEditableRecordColumns() {
  return {
    ...createRecordColumns(),
    updatedAt: isoTimestamp('updated_at').notNull(),
    deleted: boolean('deleted').notNull(),
  };
}

export const catches = pgTable(
  'catches',
  {
    ...createEditableRecordColumns(),
    dexId: smallint('dex_id').notNull(),
    creatureId: smallint('creature_id').notNull(),
    caughtAt: isoTimestamp('caught_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.dexId, table.creatureId] }),
    index('catches_pull_idx').on(table.accountId, table.storedAt),
    index('catches_purge_idx')
      .on(table.storedAt)
      .where(sql`deleted`),
  ],
);

export const favourites = pgTable(
  'favourites',
  {
    ...createEditableRecordColumns(),
    creatureId: smallint('creature_id').notNull(),
    addedAt: isoTimestamp('added_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.creatureId] }),
    index('favourites_pull_idx').on(table.accountId, table.storedAt),
    index('favourites_purge_idx')
      .on(table.storedAt)
      .where(sql`deleted`),
  ],
);

export const teamSlots = pgTable(
  'team_slots',
  { ...createEditableRecordColumns(), slot: smallint('slot').notNull(), creatureId: smallint('creature_id') },
  (table) => [primaryKey({ columns: [table.accountId, table.slot] })],
);

export const trophies = pgTable(
  'trophies',
  { ...createRecordColumns(), dexId: smallint('dex_id').notNull(), earnedAt: isoTimestamp('earned_at').notNull() },
  (table) => [primaryKey({ columns: [table.accountId, table.dexId] })],
);
