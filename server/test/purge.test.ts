import { expect } from 'vitest';
import { openDatabase } from '../src/db/database.ts';
import { createLogger } from '../src/logger.ts';
import { purgeTombstones } from '../src/sync/purgeTombstones.ts';
import { test as baseTest, waitUntil } from './support/fixtures.ts';
import { NO_RECORDS, ONE_OF_EACH, createCatch, createFavourite, createTeamSlot } from './support/records.ts';

const DAY_MS = 86_400_000;
const tombstone = createCatch({ creatureId: 1, deleted: true, updatedAt: '2001-01-01T00:00:00.000Z' });

const getFutureDate = (dayCount: number) => new Date(Date.now() + dayCount * DAY_MS);

const test = baseTest.extend('purgeAfterDays', ({ database }, { onCleanup }) => {
  const connection = openDatabase(database.url, createLogger('silent'));
  onCleanup(() => connection.$client.end());
  return (dayCount: number) => purgeTombstones(connection, getFutureDate(dayCount));
});

test('keeps a tombstone for 30 days after it was stored, whatever its updatedAt', async ({
  device,
  purgeAfterDays,
}) => {
  await device.push({ catches: [tombstone] });
  await purgeAfterDays(29.99);
  expect((await device.pull()).catches).toEqual([tombstone]);
});

test('purges catch and favourite tombstones after 30 days, and no live record', async ({ device, purgeAfterDays }) => {
  await device.push(ONE_OF_EACH);
  await device.push({ catches: [tombstone], favourites: [createFavourite({ creatureId: 1, deleted: true })] });
  await purgeAfterDays(30.01);
  expect(await device.pull()).toMatchObject(ONE_OF_EACH);
});

test('never purges an emptied team slot', async ({ device, purgeAfterDays }) => {
  const teamSlots = [createTeamSlot({ creatureId: null, deleted: true })];
  await device.push({ catches: [tombstone], teamSlots });
  await purgeAfterDays(400);
  expect((await device.pull()).teamSlots).toEqual(teamSlots);
});

test('sends a full snapshot to a device that missed a purged tombstone', async ({ device, purgeAfterDays }) => {
  await device.push(ONE_OF_EACH);
  const { cursor } = await device.pull();
  await device.push({ catches: [tombstone] });
  await purgeAfterDays(31);
  expect(await device.pull(cursor)).toMatchObject({ ...ONE_OF_EACH, isFullSnapshot: true });
});

test('sends no full snapshot to a device that pulled the purged tombstone', async ({ device, purgeAfterDays }) => {
  await device.push({ catches: [createCatch(), tombstone] });
  const { cursor } = await device.pull();
  await purgeAfterDays(31);
  expect(await device.pull(cursor)).toMatchObject({ ...NO_RECORDS, isFullSnapshot: false });
});

test("sends no full snapshot because of another account's purge", async ({ server, device, purgeAfterDays }) => {
  const { cursor } = await device.pull();
  await (await server.signIn()).push({ catches: [tombstone] });
  await purgeAfterDays(31);
  expect((await device.pull(cursor)).isFullSnapshot).toBe(false);
});

test('purges when an instance starts', async ({ device, startInstance }) => {
  await device.push({ catches: [createCatch(), tombstone] });
  await startInstance({ getNow: () => getFutureDate(31) });
  await waitUntil(async () => (await device.pull()).catches.length === 1);
  expect((await device.pull()).catches).toEqual([createCatch()]);
});
