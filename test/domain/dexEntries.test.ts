import { findDex } from '@/catalog/dexes';
import { EMPTY_CREATURE_SET, toggleCreatures } from '@/domain/creatureSet';
import { filterDexEntries, formatRegionalNumber } from '@/domain/dexEntries';

const [KANTO, JOHTO, UNOVA] = [1, 3, 11].map(findDex);

function listIds(dex, criteria, caughtIds = []) {
  const caughtCreatures = toggleCreatures(EMPTY_CREATURE_SET, caughtIds);
  return filterDexEntries(dex, { filter: 'all', query: '', ...criteria }, caughtCreatures).map(
    ({ creatureId }) => creatureId,
  );
}

it('lists caught entries in the order of the dex', () => {
  expect(listIds(JOHTO, { filter: 'caught' }, [31, 32, 152])).toEqual([152, 31, 32]);
});

it('combines a search with the Missing filter', () => {
  expect(listIds(KANTO, { filter: 'missing', query: 'saur' }, [2])).toEqual([1, 3]);
});

it('searches only the entries of the dex', () => {
  expect(listIds(KANTO, { query: 'chikorita' })).toEqual([]);
});

it('reads a number as the regional number', () => {
  expect(listIds(JOHTO, { query: '#001' })).toEqual([152]);
});

it('finds entry 000 in Unova', () => {
  expect(listIds(UNOVA, { query: formatRegionalNumber(0) })).toEqual([494]);
});

it('treats a blank query as none', () => {
  expect(listIds(KANTO, { query: '  ' })).toHaveLength(151);
});
