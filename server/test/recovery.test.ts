import { expect } from 'vitest';
import { startDatabaseProxy } from './support/databaseProxy.ts';
import { lockTable, test as baseTest } from './support/fixtures.ts';
import { NO_RECORDS, ONE_OF_EACH } from './support/records.ts';

const test = baseTest
  .extend('proxy', ({ database }) => startDatabaseProxy(database.url))
  .extend('server', ({ proxy, startInstance }) => startInstance({ variables: { DATABASE_URL: proxy.url } }));

test('reports 503 on /health only while PostgreSQL is down', async ({ server, proxy }) => {
  const statuses = [(await server.requestHealth()).status];
  proxy.stop();
  statuses.push((await server.requestHealth()).status);
  await proxy.start();
  statuses.push((await server.requestHealth()).status);
  expect(statuses).toEqual([200, 503, 200]);
});

test('returns 500, not 401, while PostgreSQL is down', async ({ device, proxy }) => {
  proxy.stop();
  expect((await device.requestPull()).status).toBe(500);
});

test('serves the same session and records after PostgreSQL restarts', async ({ device, proxy }) => {
  await device.push(ONE_OF_EACH);
  proxy.stop();
  await device.requestPull();
  await proxy.start();
  expect(await device.pull()).toMatchObject(ONE_OF_EACH);
});

test('stores no part of a push whose backend is terminated', async ({ device, database }) => {
  const lock = await lockTable(database, 'trophies');
  const interruptedPush = device.requestPush(ONE_OF_EACH);
  await lock.waitForBlockedQueries(1);
  await database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  expect((await interruptedPush).status).toBe(500);
  await lock.release();
  expect(await device.pull()).toMatchObject(NO_RECORDS);
});

test('keeps serving after more connections than the pool holds fail at BEGIN', async ({ device, proxy }) => {
  proxy.setDisconnectTrigger('begin');
  for (let count = 0; count < 12; count++) expect((await device.requestPush(ONE_OF_EACH)).status).toBe(500);
  proxy.setDisconnectTrigger(undefined);
  expect((await device.requestPush(ONE_OF_EACH)).status).toBe(204);
});
