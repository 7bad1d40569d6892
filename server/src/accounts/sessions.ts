import { createHash, randomBytes } from 'node:crypto';
import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm';
import { getSingleRow, runTransaction, type Database, type Transaction } from '../db/database.ts';
import { accountKeys, accounts, sessions } from '../db/schema.ts';

export const MAX_SESSIONS_PER_ACCOUNT = 100;

export interface Session {
  token: string;
  accountId: string;
}

function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** Returns the account of the first known key, or a new account, and links the unknown keys to it. */
async function findOrCreateAccount(transaction: Transaction, keys: string[], now: Date) {
  const keyHashes = keys.map(hashSecret);
  // Two devices may sign in for the first time at once. A fixed lock order prevents deadlock.
  for (const keyHash of keyHashes.toSorted()) {
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${keyHash}, 0))`);
  }
  const columns = { id: accounts.id, publicId: accounts.publicId };
  const [existingAccount] = await transaction
    .select(columns)
    .from(accountKeys)
    .innerJoin(accounts, eq(accounts.id, accountKeys.accountId))
    .where(inArray(accountKeys.keyHash, keyHashes))
    .orderBy(sql`array_position(${sql.param(keyHashes)}::text[], ${accountKeys.keyHash})`)
    .limit(1);
  const account =
    existingAccount ??
    getSingleRow(await transaction.insert(accounts).values({ cursor: now.toISOString() }).returning(columns));
  await transaction
    .insert(accountKeys)
    .values(keyHashes.map((keyHash) => ({ keyHash, accountId: account.id })))
    .onConflictDoNothing();
  return account;
}

async function deleteOldestSessions(transaction: Transaction, accountId: number, newTokenHash: string): Promise<void> {
  const excessSessions = transaction
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(and(eq(sessions.accountId, accountId), ne(sessions.tokenHash, newTokenHash)))
    .orderBy(desc(sessions.createdAt))
    .offset(MAX_SESSIONS_PER_ACCOUNT - 1);
  await transaction.delete(sessions).where(inArray(sessions.tokenHash, excessSessions));
}

/** Opens a session on the account that `keys` identify, most stable key first. */
export function createSession(database: Database, keys: string[], now: Date): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const tokenHash = hashSecret(token);
  return runTransaction(database, async (transaction) => {
    const account = await findOrCreateAccount(transaction, keys, now);
    await transaction.insert(sessions).values({ tokenHash, accountId: account.id, createdAt: now.toISOString() });
    await deleteOldestSessions(transaction, account.id, tokenHash);
    return { token, accountId: account.publicId };
  });
}

/** Returns the primary key of the account that `token` belongs to. */
export async function findAccountId(database: Database, token: string): Promise<number | undefined> {
  const [session] = await database
    .select({ accountId: sessions.accountId })
    .from(sessions)
    .where(eq(sessions.tokenHash, hashSecret(token)));
  return session?.accountId;
}

/**
 * Ends every session and regenerates every public account id, so that each device sends all its records again.
 * Returns the number of accounts.
 */
export function resetAccountsAfterRestore(database: Database): Promise<number> {
  return runTransaction(database, async (transaction) => {
    await transaction.delete(sessions);
    const { rowCount } = await transaction.update(accounts).set({ publicId: sql`gen_random_uuid()` });
    return rowCount ?? 0;
  });
}
