import type { RegionalDex } from '@/types/creature';

import { getGameNames } from './names';
import { type DexRow, unpackText } from './schema';

let allDexes: readonly RegionalDex[] | undefined;

function decodeDex([slug, name, gameSlug, firstNumber, creatureIds]: DexRow, index: number): RegionalDex {
  return {
    id: index + 1,
    slug,
    name: unpackText(name),
    gameName: getGameNames(gameSlug),
    entries: creatureIds.map((creatureId, offset) => ({ number: firstNumber + offset, creatureId })),
  };
}

/** Returns the regional dexes in id order, as the same array on every call. */
export function getAllDexes(): readonly RegionalDex[] {
  allDexes ??= (require('./data/dexes.json') as DexRow[]).map(decodeDex);
  return allDexes;
}

export function findDex(dexId: number): RegionalDex | undefined {
  return getAllDexes()[dexId - 1];
}
