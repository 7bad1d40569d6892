import { test as baseTest, vi } from 'vitest';
import { connectClient, createTestDatabase, type TestDatabase } from './testDatabase.ts';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer.ts';

interface Fixtures {
  /** Shared by the tests of one file, which isolate themselves by signing in to new accounts. */
  database: TestDatabase;
  startInstance: (options?: TestServerOptions) => Promise<TestServer>;
  server: TestServer;
  device: Awaited<ReturnType<TestServer['signIn']>>;
}

export const test = baseTest.extend<Fixtures>({
  database: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database);
      await database.drop();
    },
    { scope: 'file' },
  ],
  startInstance: async ({ database }, provide) => {
    const servers: TestServer[] = [];
    await provide(async (options) => {
      const server = await startTestServer(database.url, options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },
  server: async ({ startInstance }, provide) => provide(await startInstance()),
  device: async ({ server }, provide) => provide(await server.signIn()),
});

export function waitUntil(condition: () => Promise<boolean> | boolean): Promise<unknown> {
  return vi.waitUntil(condition, { timeout: 60_000, interval: 50 });
}

/** Blocks every query on `tableName` until `release` is called, to hold a request in the middle of its transaction. */
export async function lockTable(database: TestDatabase, tableName: string) {
  const client = await connectClient(database.url);
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN ACCESS EXCLUSIVE MODE`);
  return {
    waitForBlockedQueries: (queryCount: number) =>
      waitUntil(async () => {
        const blockedQueries = await database.query(
          `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        );
        return blockedQueries.length >= queryCount;
      }),
    release: () => client.end(),
  };
}
