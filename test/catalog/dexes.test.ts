import { findDex, getAllDexes } from '@/catalog/dexes';
import { LANGUAGES } from '@/types/creature';

describe('regional dexes', () => {
  it('has 37 dexes with 7,460 entries', () => {
    expect(getAllDexes()).toHaveLength(37);
    expect(getAllDexes().flatMap((dex) => dex.entries)).toHaveLength(7460);
  });

  it('lists every creature in at least one dex', () => {
    expect(new Set(getAllDexes().flatMap((dex) => dex.entries.map((entry) => entry.creatureId))).size).toBe(1025);
  });

  it.each(LANGUAGES)('gives each dex a distinct title in "%s"', (language) => {
    expect(new Set(getAllDexes().map((dex) => `${dex.name[language]} ${dex.gameName[language]}`)).size).toBe(37);
  });

  it('names a dex by region and game', () => {
    expect(findDex(11)).toMatchObject({ slug: 'unova-bw', name: { es: 'Teselia' }, gameName: { en: 'Black / White' } });
  });

  it('starts the Unova dex at number 0', () => {
    expect(findDex(11)?.entries[0]).toEqual({ number: 0, creatureId: 494 });
  });

  it.each([0, 38, 1.5, NaN])('finds no dex with id %p', (dexId) => {
    expect(findDex(dexId)).toBeUndefined();
  });
});
