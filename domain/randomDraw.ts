/** Returns a number from 0 (inclusive) to 1 (exclusive), like `Math.random`. */
export type RandomSource = () => number;

/** A game does not draw any of its previous `RECENT_ID_COUNT` creatures. */
export const RECENT_ID_COUNT = 20;

/** Returns `count` elements of `items` in random order, each at most once. */
export function drawSample<Item>(items: readonly Item[], count: number, random: RandomSource): Item[] {
  const remainingItems = [...items];
  return Array.from({ length: count }).flatMap(() =>
    remainingItems.splice(Math.floor(random() * remainingItems.length), 1),
  );
}

/** Throws a RangeError if `recentIds` contains every id of `poolIds`. */
export function drawCreatureId(poolIds: readonly number[], recentIds: readonly number[], random: RandomSource): number {
  const excludedIds = new Set(recentIds);
  const candidateIds = poolIds.filter((id) => !excludedIds.has(id));
  const [creatureId] = drawSample(candidateIds, 1, random);
  if (creatureId === undefined) throw new RangeError(`recentIds contains all ${poolIds.length} ids of poolIds.`);
  return creatureId;
}

export function appendRecentId(recentIds: readonly number[], creatureId: number): number[] {
  return [...recentIds, creatureId].slice(-RECENT_ID_COUNT);
}
