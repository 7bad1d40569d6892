import { CREATURE_COUNT, isCreatureId } from '@/catalog/creatures';

export const MAX_DIGIT_COUNT = 4;

export function formatEntryNumber(creatureId: number): string {
  return String(creatureId).padStart(MAX_DIGIT_COUNT, '0');
}

/** Returns the id that `text` names in decimal digits, or null if there is none. */
export function parseCreatureId(text: unknown): number | null {
  if (typeof text !== 'string' || !/^\d+$/.test(text.trim())) return null;
  const creatureId = Number(text);
  return isCreatureId(creatureId) ? creatureId : null;
}

/** Returns the id `step` entries after `creatureId`, wrapping at both ends. */
export function getAdjacentId(creatureId: number, step: 1 | -1): number {
  return ((creatureId - 1 + step + CREATURE_COUNT) % CREATURE_COUNT) + 1;
}
