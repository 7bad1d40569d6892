import * as fc from 'fast-check';

import { getAllDexes } from '@/catalog/dexes';
import { writeCatches } from '@/db/catches';
import { readCollection, writeEdit } from '@/db/collection';
import { awardTrophies } from '@/db/trophies';
import { EMPTY_COLLECTION } from '@/domain/collection';
import { createTestDatabase, queryRows, rejectWrites } from '@/test/support/testDatabase';

const NOON = '2026-03-01T12:00:00.000Z';
const EVENING = '2026-03-01T20:00:00.000Z';
const [kanto, secondDex] = getAllDexes();

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const getCreatureIds = (dex) => dex.entries.map(({ creatureId }) => creatureId);
const createCatchesEdit = (creatureIds, isCaught = true, dex = kanto) => ({
  kind: 'catches',
  dexId: dex.id,
  creatureIds,
  isCaught,
});
const storeEdit = (edit, now = NOON) => database.runTransaction((connection) => writeEdit(connection, edit, now));
const loadCollection = () => database.runTransaction(readCollection);

describe('rows', () => {
  it('starts with no catches, trophies, favourites or team', async () => {
    expect(await loadCollection()).toEqual(EMPTY_COLLECTION);
  });

  it('stores a catch as a pending row', async () => {
    await storeEdit(createCatchesEdit([25]));
    expect(await queryRows(database, 'SELECT * FROM catches')).toEqual([
      { dexId: kanto.id, creatureId: 25, caughtAt: NOON, updatedAt: NOON, deleted: 0, isPending: 1 },
    ]);
  });

  it('keeps catches per dex', async () => {
    await storeEdit(createCatchesEdit([25]));
    expect(Object.keys((await loadCollection()).catchesByDexId)).toEqual([String(kanto.id)]);
  });

  it('orders favourites newest first', async () => {
    await storeEdit({ kind: 'favourite', creatureId: 7, isFavourite: true }, NOON);
    await storeEdit({ kind: 'favourite', creatureId: 25, isFavourite: true }, EVENING);
    expect((await loadCollection()).favouriteIds).toEqual([25, 7]);
  });

  it('keeps team members in their slots, duplicates included', async () => {
    await storeEdit({ kind: 'teamSlot', slot: 2, creatureId: 25 });
    await storeEdit({ kind: 'teamSlot', slot: 6, creatureId: 25 });
    expect((await loadCollection()).team).toEqual([null, 25, null, null, null, 25]);
  });

  it('ignores a stored catch that its dex does not list', async () => {
    await storeEdit(createCatchesEdit([25, 1000]));
    expect((await loadCollection()).catchesByDexId[kanto.id].caughtCount).toBe(1);
  });
});

describe.each([
  ['catches', createCatchesEdit([25]), createCatchesEdit([25], false)],
  [
    'favourites',
    { kind: 'favourite', creatureId: 25, isFavourite: true },
    { kind: 'favourite', creatureId: 25, isFavourite: false },
  ],
  ['teamSlots', { kind: 'teamSlot', slot: 1, creatureId: 25 }, { kind: 'teamSlot', slot: 1, creatureId: null }],
])('an edit of %s', (table, addition, removal) => {
  it('leaves a pending tombstone on removal', async () => {
    await storeEdit(addition, NOON);
    await queryRows(database, `UPDATE ${table} SET isPending = 0`);
    await storeEdit(removal, EVENING);
    expect(await queryRows(database, `SELECT * FROM ${table}`)).toMatchObject([
      { updatedAt: EVENING, deleted: 1, isPending: 1 },
    ]);
  });

  it('is not loaded after removal', async () => {
    await storeEdit(addition);
    await storeEdit(removal);
    expect(await loadCollection()).toEqual(EMPTY_COLLECTION);
  });

  it('is stamped max(now, previous + 1 ms)', async () => {
    const timeMs = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) });
    const property = fc.asyncProperty(timeMs, fc.integer({ min: -2000, max: 2000 }), async (previousMs, offsetMs) => {
      await queryRows(database, `DELETE FROM ${table}`);
      await storeEdit(addition, new Date(previousMs).toISOString());
      await storeEdit(removal, new Date(previousMs + offsetMs).toISOString());
      const expected = new Date(previousMs + Math.max(offsetMs, 1)).toISOString();
      expect(await queryRows(database, `SELECT updatedAt FROM ${table}`)).toEqual([{ updatedAt: expected }]);
    });
    await fc.assert(property, { examples: [[Date.UTC(2027, 0) - 1, 0]] });
  });
});

describe('trophies', () => {
  const [lastId, ...otherIds] = getCreatureIds(kanto);

  it('awards none while an entry is missing', async () => {
    expect(await storeEdit(createCatchesEdit(otherIds))).toEqual([]);
  });

  it('does not count a catch that the dex does not list', async () => {
    expect(await storeEdit(createCatchesEdit([...otherIds, 1000]))).toEqual([]);
  });

  it('does not count a tombstone', async () => {
    await storeEdit(createCatchesEdit([lastId], false));
    expect(await storeEdit(createCatchesEdit(otherIds))).toEqual([]);
  });

  it('stores a pending trophy with the last catch', async () => {
    await storeEdit(createCatchesEdit(otherIds), NOON);
    await storeEdit(createCatchesEdit([lastId]), EVENING);
    expect(await queryRows(database, 'SELECT * FROM trophies')).toEqual([
      { dexId: kanto.id, earnedAt: EVENING, isPending: 1 },
    ]);
  });

  it('rolls the last catch back when its trophy cannot be stored', async () => {
    await storeEdit(createCatchesEdit(otherIds));
    await rejectWrites(database, 'trophies');
    await expect(storeEdit(createCatchesEdit([lastId]))).rejects.toThrow('disk is full');
    expect(await queryRows(database, 'SELECT * FROM catches WHERE creatureId = ?', [lastId])).toEqual([]);
  });

  it('keeps the trophy when an entry is un-caught', async () => {
    await storeEdit(createCatchesEdit(getCreatureIds(kanto)));
    await storeEdit(createCatchesEdit([lastId], false));
    expect((await loadCollection()).trophies).toEqual([{ dexId: kanto.id, earnedAt: NOON }]);
  });

  it('awards a trophy once', async () => {
    await storeEdit(createCatchesEdit(getCreatureIds(kanto)));
    await storeEdit(createCatchesEdit([lastId], false));
    expect(await storeEdit(createCatchesEdit([lastId]), EVENING)).toEqual([]);
  });

  it('awards every complete dex in one step', async () => {
    const trophies = await database.runTransaction(async (connection) => {
      for (const dex of [kanto, secondDex])
        await writeCatches(connection, createCatchesEdit(getCreatureIds(dex), true, dex), NOON);
      return awardTrophies(connection, getAllDexes(), EVENING);
    });
    expect(trophies.map(({ dexId }) => dexId)).toEqual([kanto.id, secondDex.id]);
  });
});
