import { CREATURE_COUNT, getAllCreatures, getCreature, isCreatureId } from '@/catalog/creatures';
import { getOriginText } from '@/catalog/names';
import { getSpriteAsset } from '@/catalog/sprites';
import { LANGUAGES } from '@/types/creature';

import { DISPLAY_TEXT_PATTERN } from './displayText';

describe('getCreature', () => {
  it('returns the facts of a creature', () => {
    expect(getCreature(1)).toEqual({
      id: 1,
      slug: 'bulbasaur',
      names: { en: 'Bulbasaur', es: 'Bulbasaur', it: 'Bulbasaur' },
      category: { en: 'Seed Pokémon', es: 'Pokémon Semilla', it: 'Pokémon Seme' },
      heightDm: 7,
      weightHg: 69,
      types: ['grass', 'poison'],
      stats: { hp: 45, atk: 49, def: 49, spa: 65, spd: 65, spe: 45 },
      abilities: [
        { slug: 'overgrow', hidden: false },
        { slug: 'chlorophyll', hidden: true },
      ],
      originRegion: 'kanto',
      originGame: 'red-blue',
    });
  });

  it('returns the same object on every call', () => {
    expect(getCreature(25)).toBe(getAllCreatures()[24]);
  });

  it.each([0, -1, 1026, 2.5, NaN])('throws a RangeError for id %p', (id) => {
    expect(() => getCreature(id)).toThrow(RangeError);
  });
});

describe('isCreatureId', () => {
  it.each([1, 1025])('accepts %p', (value) => {
    expect(isCreatureId(value)).toBe(true);
  });

  it.each([0, 1026, 1.5, '25', null, undefined])('rejects %p', (value) => {
    expect(isCreatureId(value)).toBe(false);
  });
});

describe('getAllCreatures', () => {
  it('lists 1,025 distinct creatures', () => {
    expect(new Set(getAllCreatures().map((creature) => creature.slug)).size).toBe(CREATURE_COUNT);
  });

  it.each(LANGUAGES)('gives every creature a name, category and origin in "%s"', (language) => {
    const texts = getAllCreatures().flatMap((creature) => [
      creature.names[language],
      creature.category[language],
      getOriginText(creature, language),
    ]);
    expect(texts.filter((text) => !DISPLAY_TEXT_PATTERN.test(text))).toEqual([]);
  });
});

describe('getOriginText', () => {
  it.each([
    [25, 'en', 'Kanto · Red / Blue'],
    [495, 'es', 'Teselia · Negro / Blanco'],
    [495, 'it', 'Unima · Nera / Bianca'],
    [803, 'en', 'Alola · Ultra Sun / Ultra Moon'],
    [808, 'en', 'Unknown region · Pokémon GO'],
    [891, 'en', 'Galar · The Isle of Armor'],
    [899, 'en', 'Hisui · Legends: Arceus'],
    [1025, 'en', 'Paldea · The Indigo Disk'],
  ] as const)('describes creature %i in "%s" as "%s"', (id, language, expectedText) => {
    expect(getOriginText(getCreature(id), language)).toBe(expectedText);
  });
});

describe('getSpriteAsset', () => {
  it('has a sprite for each of the 905 creatures that every build covers', () => {
    expect(
      getAllCreatures()
        .slice(0, 905)
        .filter(({ id }) => getSpriteAsset(id) === undefined),
    ).toEqual([]);
  });

  it('returns undefined for an id without a sprite', () => {
    expect(getSpriteAsset(1026)).toBeUndefined();
  });
});
