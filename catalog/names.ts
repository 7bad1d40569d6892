import type { Creature, CreatureType, Language, LocalizedText, Region } from '@/types/creature';

import nameData from './data/names.json';
import { getRow, type NameTable } from './schema';

const names: NameTable = nameData;

export function getTypeName(type: CreatureType, language: Language): string {
  return names.types[type][language];
}

export function getRegionName(region: Region, language: Language): string {
  return names.regions[region][language];
}

export function getGameNames(gameSlug: string): LocalizedText {
  return getRow(names.games, gameSlug, 'games');
}

/** Returns the titles of a release, as in "Red / Blue" for `red-blue`. */
export function getGameName(gameSlug: string, language: Language): string {
  return getGameNames(gameSlug)[language];
}

/** Returns the region and game, as in "Kanto · Red / Blue". */
export function getOriginText(creature: Creature, language: Language): string {
  return `${getRegionName(creature.originRegion, language)} · ${getGameName(creature.originGame, language)}`;
}
