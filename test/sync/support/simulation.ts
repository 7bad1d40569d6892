import { randomUUID } from 'node:crypto';

import { createSyncClient } from '@/axios/syncClient';
import { findDex } from '@/catalog/dexes';
import { SyncError } from '@/services/syncApi';
import { queryRows } from '@/test/support/testDatabase';
import { createDevice } from '@/test/sync/support/device';
import { createEditHistory, getRecordKey } from '@/test/sync/support/editHistory';
import { DAY_MS } from '@/test/sync/support/records';

/** Few records, so that devices often edit the same one. */
export const TARGETS = [
  { kind: 'catches', dexId: 1, creatureId: 1 },
  { kind: 'catches', dexId: 1, creatureId: 4 },
  { kind: 'favourites', creatureId: 25 },
  { kind: 'teamSlots', slot: 1 },
];

export const TROPHY_DEX = findDex(21);

function createEdit({ kind, dexId, creatureId, slot }, teamCreatureId) {
  const isPresent = teamCreatureId !== null;
  if (kind === 'catches') return { kind, dexId, creatureIds: [creatureId], isCaught: isPresent };
  if (kind === 'favourites') return { kind: 'favourite', creatureId, isFavourite: isPresent };
  return { kind: 'teamSlot', slot, creatureId: teamCreatureId };
}

/** Devices on one account, one for each of `clockSkewsMs`. Needs Jest's fake clock. */
export async function createSimulation(backend, clockSkewsMs) {
  const accountName = randomUUID();
  const history = createEditHistory();
  const realClient = createSyncClient(backend.http);
  const client = {
    ...realClient,
    async pushRecords(token, records) {
      await realClient.pushRecords(token, records);
      history.recordDelivery(records);
    },
  };
  const devices = await Promise.all(clockSkewsMs.map(() => createDevice(client, { accountName })));
  let editCount = 0;
  let trueTime = Date.parse('2027-01-01T00:00:00Z');

  function activateDevice(deviceIndex) {
    jest.setSystemTime(trueTime + clockSkewsMs[deviceIndex]);
    return devices[deviceIndex];
  }

  async function readServerSnapshot() {
    const { token } = await client.createSession({ store: 'apple', receipt: `dev-${accountName}` });
    return client.pullRecords(token, null);
  }

  async function readRow(device, target) {
    const rows = await queryRows(device.database, `SELECT * FROM ${target.kind}`);
    return rows.find((row) => getRecordKey(target.kind, row) === getRecordKey(target.kind, target));
  }

  async function editRecord({ deviceIndex, target, isDeletion }) {
    const device = activateDevice(deviceIndex);
    const previousRow = await readRow(device, target);
    // A different creature each time identifies the edit that won a team slot.
    await device.edit(createEdit(target, isDeletion ? null : ++editCount));
    history.recordEdit(deviceIndex, target.kind, previousRow, await readRow(device, target));
  }

  const faults = {
    none: () => (sendRequest) => sendRequest(),
    lostRequest: () => () => Promise.reject(new SyncError('offline')),
    lostResponse: () => (sendRequest) => sendRequest().then(() => Promise.reject(new SyncError('timeout'))),
    unauthorized: () => () => Promise.reject(new SyncError('unauthorized')),
    editInFlight: (step) => async (sendRequest) => {
      const response = await sendRequest();
      await editRecord(step);
      return response;
    },
  };

  const actions = {
    edit: editRecord,
    catchHalfOfDex({ deviceIndex, parity }) {
      const creatureIds = TROPHY_DEX.entries
        .filter(({ number }) => number % 2 === parity)
        .map(({ creatureId }) => creatureId);
      return activateDevice(deviceIndex).edit({ kind: 'catches', dexId: TROPHY_DEX.id, creatureIds, isCaught: true });
    },
    async sync(step) {
      const device = activateDevice(step.deviceIndex);
      device.interceptOnce(step.methodName, faults[step.fault](step));
      await (step.isManual ? device.syncNow() : device.syncAutomatically());
      device.clearInterceptors();
    },
    /** iOS keeps the token over a reinstall. */
    async reinstall({ deviceIndex, keepsToken }) {
      const tokenStore = keepsToken ? devices[deviceIndex].tokenStore : undefined;
      devices[deviceIndex] = await createDevice(client, { accountName, tokenStore });
      history.recordUninstall(deviceIndex);
    },
    endSessions: () => backend.resetAccounts(),
    advanceTime: ({ milliseconds }) => (trueTime += milliseconds),
    async skip31Days() {
      history.recordPurge(await readServerSnapshot());
      trueTime += 31 * DAY_MS;
      await backend.advanceClock(31 * DAY_MS);
    },
  };

  return {
    devices,
    history,
    readServerSnapshot,
    runStep: (step) => actions[step.action](step),
    /** Three rounds: one can end in a 401, one pushes every edit, and one pulls what the last device pushed. */
    async syncAllDevices() {
      for (let round = 0; round < 3; round++) {
        for (const deviceIndex of devices.keys()) await activateDevice(deviceIndex).syncNow();
      }
    },
  };
}
