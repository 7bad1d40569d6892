import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../../src/db/migrateDatabase.ts';
import { loadEnvironment } from '../../src/environment.ts';

export interface TestDatabase {
  url: string;
  query: (text: string, values?: unknown[]) => Promise<Record<string, unknown>[]>;
  drop: () => Promise<void>;
}

export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 30_000 });
  try {
    await client.connect();
  } catch (error) {
    throw new Error('Cannot connect to PostgreSQL. Start it, and check DATABASE_URL', { cause: error });
  }
  return client;
}

async function runQuery(databaseUrl: string, text: string, values?: unknown[]) {
  const client = await connectClient(databaseUrl);
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database with a random name on the PostgreSQL server of `DATABASE_URL`, whose own data is not touched. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const adminUrl = loadEnvironment().DATABASE_URL;
  const name = `chatterdex_test_${randomBytes(8).toString('hex')}`;
  await runQuery(adminUrl, `CREATE DATABASE ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    url: url.href,
    query: (text, values) => runQuery(url.href, text, values),
    drop: async () => void (await runQuery(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`)),
  };
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url);
  return database;
}
