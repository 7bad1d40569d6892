import { getRow, type NameTable, type TypeChart } from '@/catalog/schema';
import { CREATURE_TYPES, type CreatureType, type LocalizedText } from '@/types/creature';

import { GAME_NAMES, JAPAN_NAME, LOCATION_NAMES, REGION_NAMES } from './localNames';
import { groupBy, mapLanguages, readSlugs, readTable, readTranslations, requireCompleteText } from './tables';

/** `CREATURE_TYPES` is in PokeAPI's id order. */
export function getTypeById(typeId: string): CreatureType {
  return getRow(CREATURE_TYPES, Number(typeId) - 1, 'types');
}

function mapTypes<Value>(getValue: (typeId: string) => Value): Record<CreatureType, Value> {
  const entries = CREATURE_TYPES.map((type, index) => [type, getValue(String(index + 1))]);
  return Object.fromEntries(entries) as Record<CreatureType, Value>;
}

/** Returns a function that looks up a name by id in `<entity>_names.csv` and throws when it lacks a language. */
export function createNameLookup(csvDirectory: string, entity: string): (id: string) => LocalizedText {
  const names = readTranslations(csvDirectory, `${entity}_names`, `${entity}_id`, 'name');
  return (id) => requireCompleteText(names[id], `${entity} ${id}`);
}

/** Returns a function that looks up a location name by id. An untranslated location keeps its English name. */
export function createLocationLookup(csvDirectory: string): (id: string) => LocalizedText {
  const slugs = readSlugs(csvDirectory, 'locations');
  const names = readTranslations(csvDirectory, 'location_names', 'location_id', 'name');
  return (id) => {
    const name = LOCATION_NAMES[getRow(slugs, id, 'locations')] ?? names[id];
    return requireCompleteText({ es: name?.en, it: name?.en, ...name }, `location ${id}`);
  };
}

/** Returns a function that looks up a version's title. Japan-only versions get a suffix, since their titles collide. */
export function createVersionLookup(csvDirectory: string): (id: string) => LocalizedText {
  const slugs = readSlugs(csvDirectory, 'versions');
  const getName = createNameLookup(csvDirectory, 'version');
  return (id) =>
    slugs[id]?.endsWith('-japan')
      ? mapLanguages((language) => `${getName(id)[language]} (${JAPAN_NAME[language]})`)
      : getName(id);
}

/** Joins paired titles ("Red / Blue"). An expansion's versions ("Sword: X", "Shield: X") reduce to its title. */
function joinTitles(titles: string[]): string {
  if (titles.length === 1) return titles.join('');
  return [...new Set(titles.map((title) => title.replace(/^.*: /, '')))].join(' / ');
}

export function compileNames(csvDirectory: string): NameTable {
  const getVersionName = createVersionLookup(csvDirectory);
  const versionsByGroup = groupBy(
    readTable(csvDirectory, 'versions', ['id', 'version_group_id']),
    (row) => row.version_group_id,
  );
  const games = { ...GAME_NAMES };
  for (const [groupId, slug] of Object.entries(readSlugs(csvDirectory, 'version_groups'))) {
    const versions = getRow(versionsByGroup, groupId, 'versions');
    games[slug] ??= mapLanguages((language) => joinTitles(versions.map((row) => getVersionName(row.id)[language])));
  }
  return { types: mapTypes(createNameLookup(csvDirectory, 'type')), regions: REGION_NAMES, games };
}

export function compileTypeChart(csvDirectory: string): TypeChart {
  const rows = readTable(csvDirectory, 'type_efficacy', ['damage_type_id', 'target_type_id', 'damage_factor']);
  return mapTypes((typeId) =>
    Object.fromEntries(
      rows
        .filter((row) => row.damage_type_id === typeId && row.damage_factor !== '100')
        .map((row) => [getTypeById(row.target_type_id), Number(row.damage_factor) / 100]),
    ),
  );
}
