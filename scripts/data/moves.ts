import { getRow, type MoveRow, type PackedLearnset, packText } from '@/catalog/schema';
import { MOVE_CATEGORIES } from '@/types/move';

import { CREATURE_IDS } from './creatureIds';
import { createNameLookup, getTypeById } from './names';
import { groupBy, readSlugs, readTable, requireMember } from './tables';

/** Games to take a learnset from, in priority order. The Legends games are excluded: their battle rules differ. */
const LEARNSET_GAMES = ['scarlet-violet', 'sword-shield', 'brilliant-diamond-shining-pearl', 'ultra-sun-ultra-moon'];
const LEVEL_UP_METHOD_ID = '1';

export function compileLearnsets(csvDirectory: string): PackedLearnset[] {
  const gameSlugs = readSlugs(csvDirectory, 'version_groups');
  const rows = readTable(csvDirectory, 'pokemon_moves', [
    'pokemon_id',
    'version_group_id',
    'move_id',
    'pokemon_move_method_id',
    'level',
    'order',
  ])
    .filter((row) => row.pokemon_move_method_id === LEVEL_UP_METHOD_ID)
    .sort((first, second) => Number(first.level) - Number(second.level) || Number(first.order) - Number(second.order));
  const rowsByCreature = groupBy(rows, (row) => row.pokemon_id);

  return CREATURE_IDS.map((id) => {
    const rowsByGame = groupBy(getRow(rowsByCreature, String(id), 'pokemon_moves'), (row) =>
      getRow(gameSlugs, row.version_group_id, 'version_groups'),
    );
    const gameSlug = LEARNSET_GAMES.find((slug) => slug in rowsByGame);
    if (!gameSlug) throw new Error(`Creature ${id} has no level-up moves in: ${LEARNSET_GAMES.join(', ')}.`);
    return [
      gameSlug,
      getRow(rowsByGame, gameSlug, 'pokemon_moves').map((row) => [Number(row.level), Number(row.move_id)]),
    ];
  });
}

/** The source writes "not applicable" as an empty field or as 0. */
function parsePositiveNumber(field: string): number | null {
  return Number(field) > 0 ? Number(field) : null;
}

/** Compiles the moves that `learnsets` use. */
export function compileMoves(csvDirectory: string, learnsets: readonly PackedLearnset[]): Record<number, MoveRow> {
  const getName = createNameLookup(csvDirectory, 'move');
  const categories = readSlugs(csvDirectory, 'move_damage_classes');
  const usedIds = new Set(learnsets.flatMap(([, moves]) => moves.map(([, moveId]) => moveId)));
  return Object.fromEntries(
    readTable(csvDirectory, 'moves', ['id', 'identifier', 'type_id', 'damage_class_id', 'power', 'accuracy'])
      .filter((row) => usedIds.has(Number(row.id)))
      .map((row): [string, MoveRow] => [
        row.id,
        [
          row.identifier,
          packText(getName(row.id)),
          getTypeById(row.type_id),
          requireMember(MOVE_CATEGORIES, categories[row.damage_class_id]),
          parsePositiveNumber(row.power),
          parsePositiveNumber(row.accuracy),
        ],
      ]),
  );
}
