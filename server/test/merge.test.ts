import { describe, expect } from 'vitest';
import { test } from './support/fixtures.ts';
import {
  EARLIER,
  LATER,
  NO_RECORDS,
  ONE_OF_EACH,
  createCatch,
  createFavourite,
  createTeamSlot,
} from './support/records.ts';

test('returns every kind of record as it was pushed', async ({ device }) => {
  await device.push(ONE_OF_EACH);
  expect(await device.pull()).toEqual({ ...ONE_OF_EACH, cursor: expect.any(String), isFullSnapshot: true });
});

describe.for([
  ['catches', createCatch],
  ['favourites', createFavourite],
  ['teamSlots', createTeamSlot],
] as const)('%s', ([kind, createRecord]) => {
  const original = createRecord();
  const laterTombstone = createRecord({ updatedAt: LATER, deleted: true });

  test('a later edit replaces the stored record', async ({ device }) => {
    await device.push({ [kind]: [original] });
    await device.push({ [kind]: [laterTombstone] });
    expect((await device.pull())[kind]).toEqual([laterTombstone]);
  });

  test('an earlier edit leaves the stored record', async ({ device }) => {
    await device.push({ [kind]: [laterTombstone] });
    await device.push({ [kind]: [original] });
    expect((await device.pull())[kind]).toEqual([laterTombstone]);
  });

  test('a tie leaves the stored record', async ({ device }) => {
    await device.push({ [kind]: [original] });
    await device.push({ [kind]: [createRecord({ deleted: true })] });
    expect((await device.pull())[kind]).toEqual([original]);
  });

  test('the later edit wins when one push repeats a key', async ({ device }) => {
    await device.push({ [kind]: [original, laterTombstone, original] });
    expect((await device.pull())[kind]).toEqual([laterTombstone]);
  });
});

test.for([
  [EARLIER, LATER],
  [LATER, EARLIER],
])('keeps the earliest earnedAt of a trophy pushed as %s, then %s', async (times, { device }) => {
  for (const earnedAt of times) await device.push({ trophies: [{ dexId: 1, earnedAt }] });
  expect((await device.pull()).trophies).toEqual([{ dexId: 1, earnedAt: EARLIER }]);
});

test.for(['1970-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'])(
  'stores %s unchanged',
  async (updatedAt, { device }) => {
    await device.push({ catches: [createCatch({ updatedAt })] });
    expect((await device.pull()).catches).toEqual([createCatch({ updatedAt })]);
  },
);

test('returns only what was stored after the cursor, whatever its updatedAt', async ({ device }) => {
  await device.push(ONE_OF_EACH);
  const { cursor } = await device.pull();
  const oldCatch = createCatch({ creatureId: 1, updatedAt: '2001-01-01T00:00:00.000Z' });
  await device.push({ catches: [oldCatch] });
  expect(await device.pull(cursor)).toMatchObject({ ...NO_RECORDS, catches: [oldCatch], isFullSnapshot: false });
});

test('does not return records again after a repeated push', async ({ device }) => {
  await device.push(ONE_OF_EACH);
  const { cursor } = await device.pull();
  await device.push(ONE_OF_EACH);
  expect(await device.pull(cursor)).toMatchObject(NO_RECORDS);
});

test("advances the cursor when the server's clock goes back", async ({ startInstance }) => {
  let now = new Date(LATER);
  const device = await (await startInstance({ getNow: () => now })).signIn();
  const { cursor } = await device.pull();
  now = new Date('2020-01-01T00:00:00Z');
  await device.push(ONE_OF_EACH);
  expect(await device.pull(cursor)).toMatchObject(ONE_OF_EACH);
});
