import { parseNumberQuery, searchCreatures } from '@/catalog/search';
import { hasCreature } from '@/domain/creatureSet';
import type { CreatureSet } from '@/types/collection';
import type { RegionalDex, RegionalDexEntry } from '@/types/creature';

export const CATCH_FILTERS = ['all', 'missing', 'caught'] as const;
export type CatchFilter = (typeof CATCH_FILTERS)[number];

export interface DexCriteria {
  filter: CatchFilter;
  query: string;
}

/** A number in `query` is the regional number that the grid shows. */
function searchEntries({ entries }: RegionalDex, query: string): readonly RegionalDexEntry[] {
  if (query.trim() === '') return entries;
  const queriedNumber = parseNumberQuery(query);
  if (queriedNumber !== undefined) return entries.filter(({ number }) => number === queriedNumber);
  const entriesById = new Map(entries.map((entry) => [entry.creatureId, entry]));
  return searchCreatures(query, { creatureIds: new Set(entriesById.keys()) }).flatMap(
    ({ id }) => entriesById.get(id) ?? [],
  );
}

export function filterDexEntries(
  dex: RegionalDex,
  { filter, query }: DexCriteria,
  caughtCreatures: CreatureSet,
): readonly RegionalDexEntry[] {
  const entries = searchEntries(dex, query);
  if (filter === 'all') return entries;
  return entries.filter(({ creatureId }) => hasCreature(caughtCreatures, creatureId) === (filter === 'caught'));
}

export function formatRegionalNumber(number: number): string {
  return String(number).padStart(3, '0');
}
