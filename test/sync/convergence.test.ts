/**
 * @jest-environment node
 */
import * as fc from 'fast-check';

import { openSqlJsDatabase } from '@/scripts/support/sqlJsDatabase';
import { queryRows } from '@/test/support/testDatabase';
import { BACKENDS } from '@/test/sync/support/backends';
import { getRecordKey, getRecordValue } from '@/test/sync/support/editHistory';
import { DAY_MS } from '@/test/sync/support/records';
import { createSimulation, TARGETS, TROPHY_DEX } from '@/test/sync/support/simulation';

const SEED = Number(process.env.SYNC_SEED ?? 1025);
const RUN_COUNTS = { 'the in-memory server': 300, 'the real server': 15 };

const deviceIndex = fc.constantFrom(0, 1, 2);
const editFields = { deviceIndex, target: fc.constantFrom(...TARGETS), isDeletion: fc.boolean() };

function defineStep(weight, action, fields = {}) {
  return { weight, arbitrary: fc.record({ action: fc.constant(action), ...fields }) };
}

const stepArbitrary = fc.oneof(
  defineStep(12, 'edit', editFields),
  defineStep(16, 'sync', {
    ...editFields,
    isManual: fc.boolean(),
    methodName: fc.constantFrom('pushRecords', 'pullRecords'),
    fault: fc.constantFrom('none', 'none', 'none', 'lostRequest', 'lostResponse', 'unauthorized', 'editInFlight'),
  }),
  defineStep(3, 'advanceTime', { milliseconds: fc.constantFrom(1, 2, 60_000) }),
  defineStep(1, 'catchHalfOfDex', { deviceIndex, parity: fc.constantFrom(0, 1) }),
  defineStep(1, 'reinstall', { deviceIndex, keepsToken: fc.boolean() }),
  defineStep(1, 'endSessions'),
  defineStep(1, 'skip31Days'),
);
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
const clockSkewsArbitrary = fc.array(fc.constantFrom(0, 1, -3_600_000, 2 * DAY_MS), { minLength: 3, maxLength: 3 });

/** A device may keep a tombstone that the server has purged, so only live records are compared. */
function getLiveRecords(records) {
  const liveRecords = records.filter(({ deleted }) => !deleted);
  return liveRecords.map(({ deleted, isPending, ...fields }) => JSON.stringify(Object.entries(fields).sort())).sort();
}

async function expectConvergence(devices, snapshot) {
  for (const device of devices) {
    expect(device.getStatus()).toBe('idle');
    expect(await device.countPendingRows()).toBe(0);
    expect(device.getCollection()).toEqual(devices[0].getCollection());
    for (const kind of ['catches', 'favourites', 'teamSlots', 'trophies']) {
      expect(getLiveRecords(await queryRows(device.database, `SELECT * FROM ${kind}`))).toEqual(
        getLiveRecords(snapshot[kind]),
      );
    }
  }
}

function expectNoReplacedEditToWin(history, snapshot) {
  for (const { kind, ...target } of TARGETS) {
    const key = getRecordKey(kind, target);
    const allowedValues = history.getAllowedValues(key);
    const record = snapshot[kind].find((candidate) => getRecordKey(kind, candidate) === key);
    if (allowedValues) expect(allowedValues).toContain(getRecordValue(kind, record));
  }
}

function expectTrophyIfComplete(snapshot) {
  const isComplete =
    snapshot.catches.filter(({ dexId }) => dexId === TROPHY_DEX.id).length === TROPHY_DEX.entries.length;
  expect(snapshot.trophies).toHaveLength(isComplete ? 1 : 0);
}

describe.each(BACKENDS)('three devices on $name', ({ name, startBackend }) => {
  let backend;

  beforeAll(async () => {
    backend = await startBackend();
    await openSqlJsDatabase();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  });
  afterAll(() => {
    jest.useRealTimers();
    return backend?.stop();
  });

  it('converge, and an edit wins over the value that it replaced', async () => {
    const property = fc.asyncProperty(clockSkewsArbitrary, stepsArbitrary, async (clockSkewsMs, steps) => {
      const simulation = await createSimulation(backend, clockSkewsMs);
      for (const step of steps) await simulation.runStep(step);
      await simulation.syncAllDevices();

      const snapshot = await simulation.readServerSnapshot();
      await expectConvergence(simulation.devices, snapshot);
      expectNoReplacedEditToWin(simulation.history, snapshot);
      expectTrophyIfComplete(snapshot);
    });
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNTS[name] });
  }, 600_000);
});
