import { loadSprite, SPRITE_IDS } from '@/assets/generated/sprites';

const spriteIds = new Set(SPRITE_IDS);

/** Returns the bundled image of creature `id`, or `undefined` when the build had no sprite for it. */
export function getSpriteAsset(id: number): number | undefined {
  return loadSprite(id);
}

/** Unlike `getSpriteAsset`, it evaluates no asset module. */
export function hasSprite(id: number): boolean {
  return spriteIds.has(id);
}
