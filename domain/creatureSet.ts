import { CREATURE_COUNT } from '@/catalog/creatures';
import type { CreatureSet } from '@/types/collection';

const WORD_BITS = 32;

/** Every set has this length, so an immutable update costs the same however many creatures it holds. */
export const EMPTY_CREATURE_SET: CreatureSet = Array<number>(Math.floor(CREATURE_COUNT / WORD_BITS) + 1).fill(0);

export function hasCreature(creatures: CreatureSet, creatureId: number): boolean {
  const word = creatures[Math.floor(creatureId / WORD_BITS)] ?? 0;
  return (word & (1 << (creatureId % WORD_BITS))) !== 0;
}

/** Returns the size of the union of `creatureSets`. */
export function countDistinctCreatures(creatureSets: readonly CreatureSet[]): number {
  const union = EMPTY_CREATURE_SET.map((_, index) => creatureSets.reduce((word, set) => word | (set[index] ?? 0), 0));
  let count = 0;
  for (let creatureId = 1; creatureId <= CREATURE_COUNT; creatureId += 1) {
    if (hasCreature(union, creatureId)) count += 1;
  }
  return count;
}

/** Returns a copy of `creatures` with the membership of each of `creatureIds` inverted. */
export function toggleCreatures(creatures: CreatureSet, creatureIds: readonly number[]): CreatureSet {
  const words = [...creatures];
  for (const creatureId of creatureIds) {
    const wordIndex = Math.floor(creatureId / WORD_BITS);
    words[wordIndex] = (words[wordIndex] ?? 0) ^ (1 << (creatureId % WORD_BITS));
  }
  return words;
}
