import { loadSprite } from '@/assets/generated/sprites';

/** Returns the bundled image of creature `id`, or `undefined` when the build had no sprite for it. */
export function getSpriteAsset(id: number): number | undefined {
  return loadSprite(id);
}
