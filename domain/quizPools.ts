import { getAllCreatures } from '@/catalog/creatures';
import { hasSprite } from '@/catalog/sprites';
import { RECENT_ID_COUNT } from '@/domain/randomDraw';
import { REGIONS, type Region } from '@/types/creature';

export type QuizRegion = Region | 'all';

export const QUIZ_REGIONS: readonly QuizRegion[] = ['all', ...REGIONS];

/** Hisui is Sinnoh's earlier name, and its seven creatures are too few for a pool. */
const REGION_GROUPS: Partial<Record<QuizRegion, readonly Region[]>> = { all: REGIONS, sinnoh: ['sinnoh', 'hisui'] };

export function getOriginRegions(region: QuizRegion): readonly Region[] {
  return REGION_GROUPS[region] ?? REGIONS.filter((originRegion) => originRegion === region);
}

export function getPoolIds(region: QuizRegion): number[] {
  const originRegions = getOriginRegions(region);
  return getAllCreatures()
    .filter(({ id, originRegion }) => originRegions.includes(originRegion) && hasSprite(id))
    .map(({ id }) => id);
}

/** A playable region always has a creature that was not asked recently. */
export function isPlayableRegion(region: QuizRegion): boolean {
  return getPoolIds(region).length > RECENT_ID_COUNT;
}

export function getPlayableRegions(): QuizRegion[] {
  return QUIZ_REGIONS.filter(isPlayableRegion);
}
