import { getAllCreatures } from '@/catalog/creatures';
import { getEditDistance } from '@/catalog/editDistance';
import { normalizeName, searchCreatures, type SearchOptions } from '@/catalog/search';
import { LANGUAGES } from '@/types/creature';

function searchIds(query: string, options?: SearchOptions): number[] {
  return searchCreatures(query, options).map((creature) => creature.id);
}

describe('searchCreatures', () => {
  it.each(LANGUAGES)('ranks each creature first for its name in "%s"', (language) => {
    const misrankedCreatures = getAllCreatures().filter(({ id, names }) => searchIds(names[language])[0] !== id);
    expect(misrankedCreatures).toEqual([]);
  });

  it.each([
    ['PIKACHU', 25],
    ['  pikachu\n', 25],
    ['ｐｉｋａｃｈｕ', 25],
    ['pika chu', 25],
    ['flabebe', 669],
    ['Flabe\u0301be\u0301', 669],
    ["farfetch'd", 83],
    ['farfetchd', 83],
    ['mr mime', 122],
    ['ho oh', 250],
    ['type null', 772],
    ['codigo cero', 772],
    ['porygon 2', 233],
    ['nidoran f', 29],
    ['Nidoran♂', 32],
    ['nidoran female', 29],
    ['nidoran hembra', 29],
    ['nidoran maschio', 32],
  ])('finds %j as creature %i', (query, expectedId) => {
    expect(searchIds(query)).toEqual([expectedId]);
  });

  it.each(['25', '#25', '025', '#0025', ' 25 ', '２５', 'No. 25', 'nº25'])('reads %j as number 25', (query) => {
    expect(searchIds(query)).toEqual([25]);
  });

  it('reads a number with a thousands separator', () => {
    expect(searchIds('1,025')).toEqual([1025]);
  });

  it('ranks an exact match before a prefix match', () => {
    expect(searchIds('mew')).toEqual([151, 150]);
  });

  it('ranks a prefix match before a substring match', () => {
    expect(searchIds('lit', { creatureIds: new Set([58, 607]) })).toEqual([607, 58]);
  });

  it('lists a creature once when several of its names match', () => {
    expect(searchIds('o').filter((id) => id === 772)).toEqual([772]);
  });

  it.each(['pikahcu', 'pikachoo', 'picachu', 'pkiahcu'])('offers Pikachu for the mistyped %j', (query) => {
    expect(searchIds(query)).toContain(25);
  });

  it('offers the nearest name first', () => {
    expect(searchIds('latioz')).toEqual([381, 380]);
  });

  it('offers no similar name when a name matches', () => {
    expect(searchIds('latios')).toEqual([381]);
  });

  it.each(['', '   ', '?!', '🙂', '0', '1026', 'qwertyuiop', 'pekechoo'])('finds nothing for %j', (query) => {
    expect(searchIds(query)).toEqual([]);
  });

  it('finds nothing for very long input', () => {
    expect(searchIds('pikachu'.repeat(100_000))).toEqual([]);
  });

  it('returns at most `limit` results', () => {
    expect(searchIds('char', { limit: 2 })).toEqual([4, 5]);
  });

  it('matches names only within `creatureIds`', () => {
    expect(searchIds('char', { creatureIds: new Set([6, 25]), limit: 1 })).toEqual([6]);
  });

  it('matches numbers only within `creatureIds`', () => {
    expect(searchIds('25', { creatureIds: new Set([6]) })).toEqual([]);
  });
});

describe('normalizeName', () => {
  it('keeps every creature’s name distinct', () => {
    expect(new Set(getAllCreatures().map(({ names }) => normalizeName(names.en))).size).toBe(1025);
  });
});

describe('getEditDistance', () => {
  it.each([
    ['eevee', 'eevee', 0],
    ['eeve', 'eevee', 1],
    ['eeevee', 'eevee', 1],
    ['eavee', 'eevee', 1],
    ['eveee', 'eevee', 1],
    ['evie', 'eevee', 2],
    ['', 'ab', 2],
    ['abc', 'xyz', Infinity],
  ])('measures %j to %j as %p', (source, target, expectedDistance) => {
    expect(getEditDistance(source, target, 2)).toBe(expectedDistance);
  });
});
