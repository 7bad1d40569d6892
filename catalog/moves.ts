import type { Learnset } from '@/types/move';

import { getCreatureRow } from './creatures';
import { getRow, type MoveRow, type PackedLearnset, unpackText } from './schema';

/** Decodes the level-up moves of creature `id`. The move files are evaluated on the first call. */
export function getLearnset(id: number): Learnset {
  const moveRows = require('./data/moves.json') as Record<number, MoveRow>;
  const learnsets = require('./data/learnsets.json') as string[];
  const [gameSlug, packedMoves] = JSON.parse(getCreatureRow(learnsets, id)) as PackedLearnset;
  const moves = packedMoves.map(([level, moveId]) => {
    const [moveSlug, names, type, category, power, accuracy] = getRow(moveRows, moveId, 'moves');
    return { moveSlug, names: unpackText(names), level, type, category, power, accuracy };
  });
  return { gameSlug, moves };
}
