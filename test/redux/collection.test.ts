import * as fc from 'fast-check';
import Toast from 'react-native-toast-message';

import { findDex, getAllDexes } from '@/catalog/dexes';
import { readCollection, writeEdit } from '@/db/collection';
import { selectDistinctCaughtCount } from '@/redux/collection/selectors';
import {
  selectCollection,
  selectIsCaught,
  selectSavedEditCount,
  selectTeam,
  selectTrophyQueue,
} from '@/redux/collection/slice';
import { loadCollection } from '@/redux/collection/storage';
import {
  editCollection,
  removeTeamMembers,
  setTeamSlot,
  toggleCatch,
  toggleFavourite,
} from '@/redux/collection/thunks';
import { createAppStore } from '@/redux/store';
import { queryRows, rejectWrites } from '@/test/support/testDatabase';
import { createTestServices } from '@/test/support/testServices';

const KANTO_ID = 1;

let database;
let store;
let showToast;

async function createStore() {
  const services = await createTestServices();
  database = services.database;
  store = createAppStore(services);
}

beforeEach(async () => {
  showToast = jest.spyOn(Toast, 'show').mockClear();
  await createStore();
});

const isCaught = (creatureId) => selectIsCaught(store.getState(), KANTO_ID, creatureId);

function completeDex({ id, entries }) {
  const creatureIds = entries.map(({ creatureId }) => creatureId);
  return store.dispatch(editCollection({ kind: 'catches', dexId: id, creatureIds, isCaught: true }));
}

it('shows a catch before its write settles', async () => {
  const write = store.dispatch(toggleCatch(KANTO_ID, 25));

  expect(isCaught(25)).toBe(true);
  await write;
});

it('counts only committed edits as saved', async () => {
  await rejectWrites(database, 'favourites');

  await Promise.all([store.dispatch(toggleCatch(KANTO_ID, 25)), store.dispatch(toggleFavourite(25))]);

  expect(selectSavedEditCount(store.getState())).toBe(1);
});

it.each([
  ['catches', () => toggleCatch(KANTO_ID, 25)],
  ['favourites', () => toggleFavourite(25)],
  ['teamSlots', () => setTeamSlot(1, 25)],
])('reverts a failed write to %s', async (table, createThunk) => {
  const expected = selectCollection(store.getState());
  await rejectWrites(database, table);

  await store.dispatch(createThunk());

  expect(selectCollection(store.getState())).toEqual(expected);
});

it('keeps the edits that follow a failed write', async () => {
  await rejectWrites(database, 'catches', 'NEW.creatureId = 4');

  await Promise.all([1, 4, 7].map((creatureId) => store.dispatch(toggleCatch(KANTO_ID, creatureId))));

  expect([1, 4, 7].map(isCaught)).toEqual([true, false, true]);
});

it('keeps an edit in flight when the collection is reloaded', async () => {
  const externalEdit = { kind: 'catches', dexId: KANTO_ID, creatureIds: [1], isCaught: true } as const;
  await database.runTransaction((connection) => writeEdit(connection, externalEdit, new Date().toISOString()));
  const reload = store.dispatch(loadCollection());
  const write = store.dispatch(toggleCatch(KANTO_ID, 25));

  await reload;

  expect([1, 25].map(isCaught)).toEqual([true, true]);
  await write;
});

it('ends equal to the database after any mix of toggles, failed writes and reloads', async () => {
  const RELOAD = 0;
  const property = fc.asyncProperty(fc.array(fc.integer({ min: RELOAD, max: 5 }), { maxLength: 60 }), async (steps) => {
    await createStore();
    // Creature 1 cannot be caught, and creature 2 cannot be un-caught.
    await rejectWrites(database, 'catches', 'NEW.creatureId = 1 + NEW.deleted');

    await Promise.all(
      steps.map((step) => store.dispatch(step === RELOAD ? loadCollection() : toggleCatch(KANTO_ID, step))),
    );

    const rows = await queryRows<{ creatureId: number }>(database, 'SELECT creatureId FROM catches WHERE NOT deleted');
    expect([1, 2, 3, 4, 5].filter(isCaught)).toEqual(rows.map(({ creatureId }) => creatureId));
  });
  await fc.assert(property, { numRuns: 40 });
});

it('queues no trophy when the last catch is not stored', async () => {
  await rejectWrites(database, 'trophies');

  await completeDex(findDex(KANTO_ID));

  expect(selectTrophyQueue(store.getState())).toEqual([]);
});

it('stores and reloads all 7,460 catches with their 37 trophies', async () => {
  await Promise.all(getAllDexes().map(completeDex));

  const collection = await database.runTransaction(readCollection);

  expect(collection).toEqual(selectCollection(store.getState()));
  expect(Object.values(collection.catchesByDexId).reduce((sum, { caughtCount }) => sum + caughtCount, 0)).toBe(7460);
  expect(collection.trophies).toHaveLength(37);
});

it('counts a creature once however many dexes it is caught in', async () => {
  await Promise.all(getAllDexes().map(completeDex));

  expect(selectDistinctCaughtCount(store.getState())).toBe(1025);
});

it('offers no Undo for a removal that failed', async () => {
  await store.dispatch(setTeamSlot(2, 25));
  await rejectWrites(database, 'teamSlots');

  await store.dispatch(removeTeamMembers());

  expect(selectTeam(store.getState())[1]).toBe(25);
  expect(showToast.mock.calls.map(([{ type }]) => type)).toEqual(['error']);
});
