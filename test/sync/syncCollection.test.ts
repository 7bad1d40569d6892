import { createSyncClient } from '@/axios/syncClient';
import { findDex, getAllDexes } from '@/catalog/dexes';
import { createMemoryServer } from '@/dev/sync/memoryServer';
import { selectTrophyQueue } from '@/redux/collection/slice';
import { entitlementChanged } from '@/redux/entitlement/slice';
import { setSyncOn } from '@/redux/sync/thunks';
import { queryRows, rejectWrites } from '@/test/support/testDatabase';
import { createDevice } from '@/test/sync/support/device';
import { DAY_MS } from '@/test/sync/support/records';

const createCatchEdit = (dexId, entries) => ({
  kind: 'catches',
  dexId,
  creatureIds: entries.map(({ creatureId }) => creatureId),
  isCaught: true,
});
const setFavourite = (device, creatureId, isFavourite = true) =>
  device.edit({ kind: 'favourite', creatureId, isFavourite });

let server;
let client;
let phone;
let tablet;

beforeEach(async () => {
  server = createMemoryServer();
  client = createSyncClient(server.http);
  [phone, tablet] = [await createDevice(client), await createDevice(client)];
});

async function syncInOrder(...devices) {
  for (const device of devices) await device.syncAutomatically();
}

it('copies every catch of all 37 dexes in batches of at most 1,000', async () => {
  const pushRecords = jest.spyOn(client, 'pushRecords');
  for (const { id, entries } of getAllDexes()) await phone.edit(createCatchEdit(id, entries));
  await syncInOrder(phone, tablet);
  const batchSizes = pushRecords.mock.calls.map(([, records]) => Object.values(records).flat().length);
  expect(batchSizes).toEqual([...Array(7).fill(1000), 497]);
  expect(tablet.getCollection()).toEqual(phone.getCollection());
});

it('only pulls when nothing has changed', async () => {
  await setFavourite(phone, 25);
  await syncInOrder(phone);
  server.requestLog.length = 0;
  await syncInOrder(phone);
  expect(server.requestLog).toEqual(['GET /sync']);
});

it('keeps a row that is edited during its push pending', async () => {
  await setFavourite(phone, 25);
  phone.interceptOnce('pushRecords', (sendRequest) => setFavourite(phone, 25, false).then(sendRequest));
  await syncInOrder(phone);
  expect(await phone.countPendingRows()).toBe(1);
  expect(phone.getCollection().favouriteIds).toEqual([]);
});

it('runs one more sync after the current one, however many were requested meanwhile', async () => {
  await Promise.all([phone.syncAutomatically(), phone.syncAutomatically(), phone.syncAutomatically()]);
  expect(server.requestLog).toEqual(['POST /auth/session', 'GET /sync', 'GET /sync']);
});

describe('a dex whose catches are split between two devices', () => {
  const { id: dexId, entries } = findDex(21);

  beforeEach(async () => {
    await phone.edit(createCatchEdit(dexId, entries.slice(0, 50)));
    await tablet.edit(createCatchEdit(dexId, entries.slice(50)));
    await syncInOrder(phone, tablet);
  });

  it('earns its trophy when the catches arrive', () => {
    expect(selectTrophyQueue(tablet.store.getState())).toEqual([dexId]);
  });

  it('gives the other device the same trophy without a second celebration', async () => {
    await syncInOrder(phone);
    expect(phone.getCollection().trophies).toEqual(tablet.getCollection().trophies);
    expect(selectTrophyQueue(phone.store.getState())).toEqual([]);
  });
});

it('drops a record whose tombstone was purged before this device pulled it', async () => {
  await setFavourite(phone, 25);
  await syncInOrder(phone, tablet);
  await setFavourite(phone, 25, false);
  await syncInOrder(phone);
  server.advanceClock(31 * DAY_MS);
  await syncInOrder(tablet);
  expect(tablet.getCollection().favouriteIds).toEqual([]);
});

it('keeps an edit made during the pull of a full snapshot', async () => {
  phone.interceptOnce('pullRecords', (sendRequest) => setFavourite(phone, 25).then(sendRequest));
  await syncInOrder(phone);
  expect(phone.getCollection().favouriteIds).toEqual([25]);
});

it('merges its records into another store account when sync is switched on again', async () => {
  const otherDevice = await createDevice(client, { accountName: 'two' });
  await setFavourite(otherDevice, 6);
  await setFavourite(phone, 25);
  await syncInOrder(otherDevice, phone);
  phone.billing.updateAccount({ name: 'two' });
  phone.store.dispatch(setSyncOn(true));
  await syncInOrder(phone, otherDevice);
  const favouriteIds = [phone, otherDevice].map((device) => new Set(device.getCollection().favouriteIds));
  expect(favouriteIds).toEqual([new Set([6, 25]), new Set([6, 25])]);
});

it("does not use a token that another store account's installation left behind", async () => {
  await setFavourite(phone, 25);
  await syncInOrder(phone);
  const reinstalledPhone = await createDevice(client, { accountName: 'two', tokenStore: phone.tokenStore });
  await syncInOrder(reinstalledPhone);
  expect(reinstalledPhone.getCollection().favouriteIds).toEqual([]);
});

it('signs in by itself when a device backup restored everything but the token', async () => {
  await syncInOrder(phone);
  jest.spyOn(phone.tokenStore, 'readSession').mockResolvedValueOnce(null);
  server.requestLog.length = 0;
  await syncInOrder(phone);
  expect(server.requestLog).toEqual(['POST /auth/session', 'GET /sync']);
});

it('sends every record again after the server was restored from a backup', async () => {
  await setFavourite(phone, 25);
  await syncInOrder(phone);
  server.resetAccounts();
  await syncInOrder(phone);
  const pushRecords = jest.spyOn(client, 'pushRecords');
  await phone.syncNow();
  expect(pushRecords.mock.calls[0][1].favourites).toMatchObject([{ creatureId: 25 }]);
});

it.each([
  ['offline', 'offline'],
  ['unauthorized', 'unauthorized'],
  ['unavailable', 'refused'],
])('keeps the edit pending while the server is %s', async (mode, expectedStatus) => {
  await syncInOrder(phone);
  await setFavourite(phone, 25);
  server.mode = mode;
  await syncInOrder(phone);
  expect([phone.getStatus(), await phone.countPendingRows()]).toEqual([expectedStatus, 1]);
});

it('does not advance the cursor past a pull that it could not store', async () => {
  await setFavourite(phone, 25);
  await syncInOrder(phone);
  await rejectWrites(tablet.database, 'favourites');
  await syncInOrder(tablet);
  expect(tablet.getStatus()).toBe('storage');
  expect(await queryRows(tablet.database, 'SELECT cursor FROM syncState')).toEqual([{ cursor: null }]);
});

it('reports offline when the store has no receipt for lack of a connection', async () => {
  phone.billing.outcome = 'offline';
  jest.spyOn(phone.billing, 'getReceipt').mockResolvedValue(null);
  await syncInOrder(phone);
  expect(phone.getStatus()).toBe('offline');
});

it.each([
  ['sync is switched off', setSyncOn(false)],
  ['Plus is lost', entitlementChanged({ plusOwned: false, transactionId: null, verifiedAt: null })],
])('makes no further request when %s during a sync', async (_event, action) => {
  await setFavourite(phone, 25);
  phone.interceptOnce('createSession', (sendRequest) => {
    phone.store.dispatch(action);
    return sendRequest();
  });
  await syncInOrder(phone);
  expect(server.requestLog).toEqual(['POST /auth/session']);
});
