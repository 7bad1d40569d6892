/** The fixture holds data in format version 1. Never regenerate it: add a fixture for a new version. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { selectCaughtCount } from '@/redux/collection/selectors';
import { selectCollection, selectIsCaught } from '@/redux/collection/slice';
import { loadStoredState } from '@/redux/persistence/loadStoredState';
import { createAppStore } from '@/redux/store';
import { selectSyncAccount } from '@/redux/sync/slice';
import storedValues from '@/test/fixtures/storageV1/asyncStorage.json';
import { createTestDatabase, queryRows } from '@/test/support/testDatabase';
import { createTestServices } from '@/test/support/testServices';

let database;
let state;

beforeAll(async () => {
  await AsyncStorage.multiSet(Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]));
  database = await createTestDatabase(readFileSync(join(__dirname, '../fixtures/storageV1/chatterdex.db')));
  const store = createAppStore({ ...(await createTestServices()), database });
  await loadStoredState(store);
  state = store.getState();
});

it('loads the catches without their tombstones', () => {
  expect([1, 22].map((dexId) => selectCaughtCount(state, dexId))).toEqual([150, 3]);
  expect(selectIsCaught(state, 1, 151)).toBe(false);
});

it('loads the trophies, favourites and team', () => {
  expect(selectCollection(state)).toMatchObject({
    trophies: [{ dexId: 1, earnedAt: '2026-03-01T12:00:00.000Z' }],
    favouriteIds: [448, 25],
    team: [6, null, 130, null, null, 445],
  });
});

it('keeps the pending rows and the sync cursor', async () => {
  expect(await queryRows(database, 'SELECT creatureId, deleted FROM catches WHERE isPending')).toEqual([
    { creatureId: 151, deleted: 1 },
  ]);
  expect(await queryRows(database, 'SELECT cursor FROM syncState')).toEqual([{ cursor: '2026-03-02T10:00:00.000Z' }]);
});

it.each(['settings', 'entitlement', 'quiz', 'clues'])('loads every field of %s.v1', (sliceName) => {
  expect(state[sliceName]).toMatchObject(storedValues[`${sliceName}.v1`]);
});

it('loads every field of sync.v1', () => {
  expect(selectSyncAccount(state)).toMatchObject(storedValues['sync.v1']);
});
