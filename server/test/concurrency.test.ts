import { expect } from 'vitest';
import { lockTable, test } from './support/fixtures.ts';
import { NO_RECORDS, ONE_OF_EACH, createCatch } from './support/records.ts';

const WRITER_COUNT = 6;
const PUSHES_PER_WRITER = 40;

test('incremental pulls miss no record while two instances with different clocks take pushes', async ({
  startInstance,
  server,
  device,
}) => {
  const skewedServer = await startInstance({ getNow: () => new Date(Date.now() - 3_600_000) });
  const clients = [server, skewedServer].map((instance) => instance.useToken(device.token));
  const { cursor: initialCursor } = await device.pull();
  let isWriting = true;

  async function pushCatches(dexId: number) {
    for (let creatureId = 1; creatureId <= PUSHES_PER_WRITER; creatureId++) {
      await clients[(dexId + creatureId) % 2].push({ catches: [createCatch({ dexId, creatureId })] });
    }
  }

  async function pullCatchKeys(readerIndex: number) {
    const keys: string[] = [];
    let since = initialCursor;
    for (let pullIndex = readerIndex, isLastPull = false; !isLastPull; pullIndex++) {
      isLastPull = !isWriting;
      const { catches, cursor } = await clients[pullIndex % 2].pull(since);
      keys.push(...catches.map(({ dexId, creatureId }) => `${dexId}/${creatureId}`));
      since = cursor;
    }
    return keys;
  }

  const readers = Promise.all([0, 1, 2].map(pullCatchKeys));
  await Promise.all(Array.from({ length: WRITER_COUNT }, (_, index) => pushCatches(index + 1)));
  isWriting = false;

  for (const keys of await readers) {
    expect(new Set(keys).size).toBe(WRITER_COUNT * PUSHES_PER_WRITER);
    expect(keys).toHaveLength(WRITER_COUNT * PUSHES_PER_WRITER);
  }
});

test('a push that commits in the middle of a pull arrives whole in the next pull', async ({ device, database }) => {
  const lock = await lockTable(database, 'team_slots');
  const blockedPull = device.pull();
  await lock.waitForBlockedQueries(1);
  const records = { ...ONE_OF_EACH, teamSlots: [] };
  await device.push(records);
  await lock.release();

  const firstPull = await blockedPull;
  expect(firstPull).toMatchObject(NO_RECORDS);
  expect(await device.pull(firstPull.cursor)).toMatchObject(records);
});

test('a push waits for an earlier push to the same account on another instance', async ({
  startInstance,
  device,
  database,
}) => {
  const otherClient = (await startInstance()).useToken(device.token);
  const lock = await lockTable(database, 'trophies');
  const slowPush = device.push({ trophies: ONE_OF_EACH.trophies });
  await lock.waitForBlockedQueries(1);
  const laterPush = otherClient.push({ catches: ONE_OF_EACH.catches });
  await lock.waitForBlockedQueries(2);
  await lock.release();
  await Promise.all([slowPush, laterPush]);

  expect(await device.pull()).toMatchObject({ catches: ONE_OF_EACH.catches, trophies: ONE_OF_EACH.trophies });
});
