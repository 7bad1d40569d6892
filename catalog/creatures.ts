import type { Creature } from '@/types/creature';

import { CREATURE_COUNT, type CreatureRow, getRow, unpackText } from './schema';

export { CREATURE_COUNT };

const creatureCache = new Map<number, Creature>();
let allCreatures: readonly Creature[] | undefined;

export function isCreatureId(value: unknown): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= 1 && value <= CREATURE_COUNT;
}

/** Returns the row of creature `id` from a table indexed by `id - 1`. Throws a RangeError for an invalid `id`. */
export function getCreatureRow<Row>(table: readonly Row[], id: number): Row {
  if (!isCreatureId(id)) {
    throw new RangeError(`Creature id must be an integer from 1 to ${CREATURE_COUNT}; received ${String(id)}.`);
  }
  return getRow(table, id - 1, 'creatures');
}

function decodeCreature(id: number): Creature {
  const [slug, names, category, heightDm, weightHg, types, stats, abilitySlugs, hiddenSlug, originRegion, originGame] =
    getCreatureRow(require('./data/creatures.json') as CreatureRow[], id);
  const [hp, atk, def, spa, spd, spe] = stats;
  const abilities = abilitySlugs.map((abilitySlug) => ({ slug: abilitySlug, hidden: false }));
  if (hiddenSlug !== null) abilities.push({ slug: hiddenSlug, hidden: true });
  return {
    id,
    slug,
    names: unpackText(names),
    category: unpackText(category),
    heightDm,
    weightHg,
    types,
    stats: { hp, atk, def, spa, spd, spe },
    abilities,
    originRegion,
    originGame,
  };
}

/** Returns the same object on every call with the same `id`. Throws a RangeError for an invalid `id`. */
export function getCreature(id: number): Creature {
  let creature = creatureCache.get(id);
  if (!creature) {
    creature = decodeCreature(id);
    creatureCache.set(id, creature);
  }
  return creature;
}

/** Returns every creature in id order, as the same array on every call. */
export function getAllCreatures(): readonly Creature[] {
  allCreatures ??= Array.from({ length: CREATURE_COUNT }, (_, index) => getCreature(index + 1));
  return allCreatures;
}
