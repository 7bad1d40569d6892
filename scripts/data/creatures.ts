import { type AbilityTable, type CreatureRow, getRow, packText } from '@/catalog/schema';
import type { Region } from '@/types/creature';

import { CREATURE_IDS } from './creatureIds';
import { createNameLookup, getTypeById } from './names';
import { groupBy, readSlugs, readTable, readTranslations, requireCompleteText } from './tables';

/** Debuts by id range. `generation_id` cannot give them: it merges expansions, Hisui and Pokémon GO. */
const ORIGINS: readonly (readonly [lastId: number, region: Region, gameSlug: string])[] = [
  [151, 'kanto', 'red-blue'],
  [251, 'johto', 'gold-silver'],
  [386, 'hoenn', 'ruby-sapphire'],
  [493, 'sinnoh', 'diamond-pearl'],
  [649, 'unova', 'black-white'],
  [721, 'kalos', 'x-y'],
  [802, 'alola', 'sun-moon'],
  [807, 'alola', 'ultra-sun-ultra-moon'],
  [809, 'unknown', 'go'],
  [890, 'galar', 'sword-shield'],
  [893, 'galar', 'the-isle-of-armor'],
  [898, 'galar', 'the-crown-tundra'],
  [905, 'hisui', 'legends-arceus'],
  [1010, 'paldea', 'scarlet-violet'],
  [1017, 'paldea', 'the-teal-mask'],
  [1025, 'paldea', 'the-indigo-disk'],
];

function getOrigin(id: number): [region: Region, gameSlug: string] {
  const origin = ORIGINS.find(([lastId]) => id <= lastId);
  if (!origin) throw new RangeError(`ORIGINS has no range for creature ${id}.`);
  return [origin[1], origin[2]];
}

/** Groups a table by `pokemon_id`, which equals the species id for default forms, in ascending `orderColumn`. */
function readByCreature<Column extends string>(
  csvDirectory: string,
  tableName: string,
  orderColumn: Column,
  valueColumns: Column[],
): Record<string, Record<Column, string>[]> {
  const rows = readTable(csvDirectory, tableName, ['pokemon_id', orderColumn, ...valueColumns]);
  rows.sort((first, second) => Number(first[orderColumn]) - Number(second[orderColumn]));
  return groupBy(rows, (row) => row.pokemon_id);
}

export function compileCreatures(csvDirectory: string): CreatureRow[] {
  const slugs = readSlugs(csvDirectory, 'pokemon_species');
  const abilitySlugs = readSlugs(csvDirectory, 'abilities');
  const getName = createNameLookup(csvDirectory, 'pokemon_species');
  const categories = readTranslations(csvDirectory, 'pokemon_species_names', 'pokemon_species_id', 'genus');
  const sizes = Object.fromEntries(
    readTable(csvDirectory, 'pokemon', ['id', 'height', 'weight']).map((row) => [row.id, row]),
  );
  const types = readByCreature(csvDirectory, 'pokemon_types', 'slot', ['type_id']);
  const stats = readByCreature(csvDirectory, 'pokemon_stats', 'stat_id', ['base_stat']);
  const abilities = readByCreature(csvDirectory, 'pokemon_abilities', 'slot', ['ability_id', 'is_hidden']);

  return CREATURE_IDS.map((id) => {
    const key = String(id);
    const size = getRow(sizes, key, 'pokemon');
    const [primaryType, ...otherTypes] = getRow(types, key, 'pokemon_types').map((row) => getTypeById(row.type_id));
    if (!primaryType) throw new Error(`Creature ${key} has no type.`);
    const getStat = (index: number): number =>
      Number(getRow(getRow(stats, key, 'pokemon_stats'), index, 'pokemon_stats').base_stat);
    const listAbilities = (isHidden: string): string[] =>
      getRow(abilities, key, 'pokemon_abilities')
        .filter((row) => row.is_hidden === isHidden)
        .map((row) => getRow(abilitySlugs, row.ability_id, 'abilities'));
    const regularAbilities = [...new Set(listAbilities('0'))];
    return [
      getRow(slugs, key, 'pokemon_species'),
      packText(getName(key)),
      packText(requireCompleteText(categories[key], `category ${key}`)),
      Number(size.height),
      Number(size.weight),
      [primaryType, ...otherTypes],
      [getStat(0), getStat(1), getStat(2), getStat(3), getStat(4), getStat(5)],
      regularAbilities,
      listAbilities('1').find((slug) => !regularAbilities.includes(slug)) ?? null,
      ...getOrigin(id),
    ];
  });
}

/** Compiles the abilities that `creatures` use. */
export function compileAbilities(csvDirectory: string, creatures: readonly CreatureRow[]): AbilityTable {
  const getName = createNameLookup(csvDirectory, 'ability');
  const usedSlugs = new Set(
    creatures.flatMap(([, , , , , , , abilitySlugs, hiddenSlug]) => [...abilitySlugs, hiddenSlug]),
  );
  return Object.fromEntries(
    Object.entries(readSlugs(csvDirectory, 'abilities'))
      .filter(([, slug]) => usedSlugs.has(slug))
      .map(([id, slug]) => [slug, [Number(id), packText(getName(id))]]),
  );
}
