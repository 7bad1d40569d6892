import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, onTestFinished } from 'vitest';
import { migrateDatabase } from '../src/db/migrateDatabase.ts';
import { createCertificateChain } from './support/appleCertificates.ts';
import { spawnEntry } from './support/entryProcess.ts';
import { lockTable, test } from './support/fixtures.ts';
import { ONE_OF_EACH } from './support/records.ts';
import { createEmptyDatabase } from './support/testDatabase.ts';

async function createDatabaseWithoutSchema() {
  const database = await createEmptyDatabase();
  onTestFinished(database.drop);
  return database;
}

describe('production entry', () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const files = {
    'root.cer': createCertificateChain().rootCertificate,
    'account.json': JSON.stringify({
      client_email: 'sync@example.com',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    }),
  };

  test.for([
    ['No store is configured', {}],
    ['must be set together', { APPLE_APP_ID: '1' }],
    ['is not Apple Root CA - G3', { APPLE_APP_ID: '1', APPLE_ROOT_CERTIFICATE_FILE: 'root.cer' }],
    ['GOOGLE_SERVICE_ACCOUNT_FILE: root.cer', { GOOGLE_SERVICE_ACCOUNT_FILE: 'root.cer' }],
  ] as const)('refuses to start and prints "%s"', async ([message, variables], { database }) => {
    const { result } = spawnEntry('src/main.ts', { DATABASE_URL: database.url, ...variables }, files);
    expect(await result).toEqual({ exitCode: 1, output: expect.stringContaining(message) });
  });

  test('opens no session for a development receipt, even with NODE_ENV=development', async ({ database }) => {
    const variables = {
      DATABASE_URL: database.url,
      GOOGLE_SERVICE_ACCOUNT_FILE: 'account.json',
      NODE_ENV: 'development',
    };
    const server = await spawnEntry('src/main.ts', variables, files).connect();
    expect((await server.requestSession({ store: 'apple', receipt: 'dev-first' })).status).toBe(503);
  });
});

describe('development entry', () => {
  test('prints how to set DATABASE_URL and exits without it', async () => {
    const { result } = spawnEntry('dev/checkEnvironment.ts', {});
    expect(await result).toEqual({ exitCode: 1, output: expect.stringMatching(/^DATABASE_URL.*\.env\.example/) });
  });

  test('migrates the database named in .env and accepts a development receipt', async () => {
    const database = await createDatabaseWithoutSchema();
    const server = await spawnEntry('dev/main.ts', {}, { '.env': `DATABASE_URL=${database.url}` }).connect();
    expect((await server.requestSession({ store: 'google', receipt: 'dev-first' })).status).toBe(200);
  });

  test('finishes a push in progress on SIGTERM, then exits with status 0', async ({ database }) => {
    const entry = spawnEntry('dev/main.ts', { DATABASE_URL: database.url });
    const device = await (await entry.connect()).signIn();
    const lock = await lockTable(database, 'trophies');
    const push = device.requestPush(ONE_OF_EACH);
    await lock.waitForBlockedQueries(1);
    entry.child.kill('SIGTERM');
    await entry.waitForOutput('Shutting down');
    await lock.release();
    expect((await push).status).toBe(204);
    expect((await entry.result).exitCode).toBe(0);
  });
});

describe('db:migrate', () => {
  test('creates the schema', async () => {
    const database = await createDatabaseWithoutSchema();
    expect((await spawnEntry('src/commands/migrate.ts', { DATABASE_URL: database.url }).result).exitCode).toBe(0);
    expect(await database.query('SELECT * FROM accounts')).toEqual([]);
  });

  test('applies each migration once when instances migrate at once', async () => {
    const database = await createDatabaseWithoutSchema();
    await Promise.all([1, 2, 3].map(() => migrateDatabase(database.url)));
    const duplicates = await database.query(
      'SELECT hash FROM drizzle.__drizzle_migrations GROUP BY hash HAVING count(*) > 1',
    );
    expect(duplicates).toEqual([]);
  });
});

describe('db:after-restore', () => {
  const runCommand = (databaseUrl: string) =>
    spawnEntry('src/commands/afterRestore.ts', { DATABASE_URL: databaseUrl }).result;

  test('ends every session', async ({ device, database }) => {
    await runCommand(database.url);
    expect((await device.requestPull()).status).toBe(401);
  });

  test("gives an account a new id and keeps the account's records", async ({ server, database }) => {
    const before = await server.signIn('dev-restored');
    await before.push(ONE_OF_EACH);
    await runCommand(database.url);
    const after = await server.signIn('dev-restored');
    expect(after.accountId).not.toBe(before.accountId);
    expect(await after.pull()).toMatchObject(ONE_OF_EACH);
  });
});
