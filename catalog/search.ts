import type { Creature } from '@/types/creature';

import { getAllCreatures, getCreature, isCreatureId } from './creatures';
import { getEditDistance } from './editDistance';

export interface SearchOptions {
  /** Maximum result count. Unlimited by default. */
  limit?: number;
  /** Restricts the results to these ids. */
  creatureIds?: ReadonlySet<number>;
}

interface IndexEntry {
  readonly name: string;
  readonly creature: Creature;
}

const MAX_QUERY_LENGTH = 100;
const MAX_TYPO_COUNT = 2;
/** Matches the normalized forms of "25", "#025" and "No. 25". */
const NUMBER_PATTERN = /^(?:no?)?(\d+)$/;

let nameIndex: readonly IndexEntry[] | undefined;

/** Reduces `text` to lower-case ASCII letters and digits. ♀ becomes `f` and ♂ becomes `m`. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/♀/g, 'f')
    .replace(/♂/g, 'm')
    .replace(/[^a-z0-9]/g, '');
}

/** Returns the number that `query` spells, as in "25", "#025" or "No. 25". */
export function parseNumberQuery(query: string): number | undefined {
  const digits = NUMBER_PATTERN.exec(normalizeName(query))?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** Maps a spelled-out gender in any language ("Nidoran female", "Nidoran hembra") to the indexed name. */
function abbreviateGender(name: string): string {
  return name.replace(/^nidoran[fh].*/, 'nidoranf').replace(/^nidoranm.*/, 'nidoranm');
}

function getNameIndex(): readonly IndexEntry[] {
  nameIndex ??= getAllCreatures().flatMap((creature) =>
    [...new Set(Object.values(creature.names))].map((name) => ({ name: normalizeName(name), creature })),
  );
  return nameIndex;
}

function findSubstringMatches(query: string, entries: readonly IndexEntry[]): Creature[] {
  const exactMatches: Creature[] = [];
  const prefixMatches: Creature[] = [];
  const innerMatches: Creature[] = [];
  for (const { name, creature } of entries) {
    const matchIndex = name.indexOf(query);
    if (matchIndex > 0) innerMatches.push(creature);
    else if (matchIndex === 0) (name === query ? exactMatches : prefixMatches).push(creature);
  }
  return [...exactMatches, ...prefixMatches, ...innerMatches];
}

function findTypoMatches(query: string, entries: readonly IndexEntry[]): Creature[] {
  const matches: { creature: Creature; distance: number }[] = [];
  for (const { name, creature } of entries) {
    const distance = getEditDistance(query, name, MAX_TYPO_COUNT);
    if (distance <= MAX_TYPO_COUNT) matches.push({ creature, distance });
  }
  return matches
    .sort((first, second) => first.distance - second.distance || first.creature.id - second.creature.id)
    .map((match) => match.creature);
}

/**
 * Finds creatures by national number or by name in any language: exact matches, then prefix matches, then substring
 * matches, each in id order. When none matches, returns the names within two typing errors, nearest first.
 * A blank `query` has no results.
 */
export function searchCreatures(query: string, { limit, creatureIds }: SearchOptions = {}): Creature[] {
  const trimmedQuery = query.trim();
  if (trimmedQuery.length > MAX_QUERY_LENGTH) return [];
  const normalizedQuery = abbreviateGender(normalizeName(trimmedQuery));
  if (normalizedQuery === '') return [];

  const id = parseNumberQuery(normalizedQuery);
  if (id !== undefined) {
    return isCreatureId(id) && (creatureIds?.has(id) ?? true) ? [getCreature(id)].slice(0, limit) : [];
  }

  const entries = creatureIds ? getNameIndex().filter((entry) => creatureIds.has(entry.creature.id)) : getNameIndex();
  const substringMatches = findSubstringMatches(normalizedQuery, entries);
  const matches = substringMatches.length > 0 ? substringMatches : findTypoMatches(normalizedQuery, entries);
  return [...new Set(matches)].slice(0, limit);
}
