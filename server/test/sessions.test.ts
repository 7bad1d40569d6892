import { expect } from 'vitest';
import { MAX_SESSIONS_PER_ACCOUNT } from '../src/accounts/sessions.ts';
import { test } from './support/fixtures.ts';
import { NO_RECORDS, ONE_OF_EACH, LATER, createCatch, createFavourite, createTeamSlot } from './support/records.ts';

test('opens a new session on the same account for the same receipt', async ({ server }) => {
  const first = await server.signIn('dev-same');
  const second = await server.signIn('dev-same');
  expect(second.accountId).toBe(first.accountId);
  expect(second.token).not.toBe(first.token);
});

test('creates one account when devices sign in for the first time at once', async ({ server }) => {
  const devices = await Promise.all(Array.from({ length: 8 }, () => server.signIn('dev-concurrent')));
  expect(new Set(devices.map(({ accountId }) => accountId)).size).toBe(1);
});

test('stores neither the token nor the account key in clear text', async ({ server, database }) => {
  const { token } = await server.signIn('dev-secret');
  const rows = await database.query('SELECT * FROM sessions JOIN account_keys USING (account_id)');
  expect(rows).not.toHaveLength(0);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${token}|dev-secret`));
});

test('creates no account for a rejected receipt', async ({ server, database }) => {
  const accountsBefore = await database.query('SELECT id FROM accounts');
  expect((await server.requestSession({ store: 'apple', receipt: 'forged' })).status).toBe(401);
  expect(await database.query('SELECT id FROM accounts')).toEqual(accountsBefore);
});

test('ends only the oldest session of an account that exceeds the session limit', async ({ server, device }) => {
  const oldest = await server.signIn('dev-many');
  const secondOldest = await server.signIn('dev-many');
  for (let count = 2; count <= MAX_SESSIONS_PER_ACCOUNT; count++) await server.signIn('dev-many');
  const responses = await Promise.all([oldest, secondOldest, device].map(({ requestPull }) => requestPull()));
  expect(responses.map(({ status }) => status)).toEqual([401, 200, 200]);
});

test.for(['', 'Bearer', 'Bearer unknown', 'Basic abc', "Bearer '--"])(
  'returns 401 for the Authorization header "%s"',
  async (header, { server }) => {
    const response = await fetch(`${server.baseUrl}/sync`, { headers: { Authorization: header } });
    expect(response.status).toBe(401);
  },
);

test('does not accept the account id as a token', async ({ server, device }) => {
  expect((await server.useToken(device.accountId).requestPush(ONE_OF_EACH)).status).toBe(401);
});

test("never returns another account's records", async ({ server, device }) => {
  const other = await server.signIn();
  const { cursor } = await other.pull();
  await device.push(ONE_OF_EACH);
  expect(await other.pull()).toMatchObject(NO_RECORDS);
  expect(await other.pull(cursor)).toMatchObject(NO_RECORDS);
});

test("never changes another account's records that have the same keys", async ({ server, device }) => {
  await device.push(ONE_OF_EACH);
  const snapshotBefore = await device.pull();
  const other = await server.signIn();
  await other.push({
    catches: [createCatch({ updatedAt: LATER, deleted: true })],
    favourites: [createFavourite({ updatedAt: LATER, deleted: true })],
    teamSlots: [createTeamSlot({ updatedAt: LATER, creatureId: 1 })],
    trophies: [{ dexId: 1, earnedAt: '2020-01-01T00:00:00.000Z' }],
  });
  expect(await device.pull()).toEqual(snapshotBefore);
});

test('refuses a record that names an account', async ({ device }) => {
  const response = await device.requestPush({ ...NO_RECORDS, catches: [{ ...createCatch(), accountId: 1 }] });
  expect(response.status).toBe(400);
});
