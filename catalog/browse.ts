import { getAllCreatures } from '@/catalog/creatures';
import { searchCreatures } from '@/catalog/search';
import type { Creature, CreatureType, Region } from '@/types/creature';

export interface BrowseFilters {
  query: string;
  type: CreatureType | null;
  region: Region | null;
}

export const NO_FILTERS: BrowseFilters = { query: '', type: null, region: null };

/** Returns the creatures that pass every filter: in number order, or best match first when there is a query. */
export function filterCreatures({ query, type, region }: BrowseFilters): Creature[] {
  const creatures = getAllCreatures().filter(
    ({ types, originRegion }) =>
      (type === null || types.includes(type)) && (region === null || originRegion === region),
  );
  return query.trim() === ''
    ? creatures
    : searchCreatures(query, { creatureIds: new Set(creatures.map(({ id }) => id)) });
}
