import { getRow } from '@/catalog/schema';
import { REGIONS } from '@/types/creature';
import { EVOLUTION_TRIGGERS, type EvolutionMethod, type Spin, TIMES_OF_DAY } from '@/types/evolution';

import { ANY_SWEET_NAME } from './localNames';
import { createLocationLookup, createNameLookup, getTypeById } from './names';
import { readSlugs, requireMember } from './tables';

export const CONDITION_COLUMNS = [
  'evolution_trigger_id',
  'trigger_item_id',
  'minimum_level',
  'gender_id',
  'location_id',
  'held_item_id',
  'time_of_day',
  'known_move_id',
  'known_move_type_id',
  'minimum_happiness',
  'minimum_beauty',
  'minimum_affection',
  'relative_physical_stats',
  'party_species_id',
  'party_type_id',
  'trade_species_id',
  'needs_overworld_rain',
  'turn_upside_down',
  'needs_multiplayer',
  'near_special_rock',
  'region_id',
  'used_move_id',
  'minimum_move_count',
  'minimum_steps',
  'minimum_damage_taken',
  'nature_bitmask',
  'condition_expression',
  'percentage_chance',
] as const;
type ConditionRow = Record<(typeof CONDITION_COLUMNS)[number], string>;

const GENDERS: Record<string, EvolutionMethod['gender']> = { 1: 'female', 2: 'male' };
const STAT_COMPARISONS: Record<string, EvolutionMethod['attackVersusDefense']> = {
  1: 'higher',
  0: 'equal',
  '-1': 'lower',
};
const SPIN_DIRECTIONS: Record<string, Spin['direction']> = { 0: 'clockwise', 1: 'counterclockwise' };

function parseOptional<Value>(field: string, parseField: (field: string) => Value): Value | undefined {
  return field === '' ? undefined : parseField(field);
}

function parseFlag(field: string): true | undefined {
  return Number(field) > 0 ? true : undefined;
}

/**
 * Reads the spin of a postfix expression such as `SPIN_DIR 0 == SPIN_SEC 5 < &&`. The other expressions test a hidden
 * random value, which `percentage_chance` describes.
 */
function parseSpin(expression: string): Spin | undefined {
  const duration = /SPIN_SEC (\d+) (<|>=)/.exec(expression);
  if (!duration) return undefined;
  return {
    direction: SPIN_DIRECTIONS[/SPIN_DIR (\d) ==/.exec(expression)?.[1] ?? ''] ?? 'any',
    comparison: duration[2] === '<' ? 'under' : 'atLeast',
    seconds: Number(duration[1]),
  };
}

/** Returns a function that converts the trigger and conditions of a `pokemon_evolution` row, without its forms. */
export function createConditionParser(csvDirectory: string): (row: ConditionRow) => EvolutionMethod {
  const triggerSlugs = readSlugs(csvDirectory, 'evolution_triggers');
  const regionSlugs = readSlugs(csvDirectory, 'regions');
  const natureIds = Object.keys(readSlugs(csvDirectory, 'natures'));
  const getItemName = createNameLookup(csvDirectory, 'item');
  const getMoveName = createNameLookup(csvDirectory, 'move');
  const getNatureName = createNameLookup(csvDirectory, 'nature');
  const getLocationName = createLocationLookup(csvDirectory);

  return (row) => {
    const trigger = requireMember(EVOLUTION_TRIGGERS, triggerSlugs[row.evolution_trigger_id]);
    return {
      trigger,
      minLevel: parseOptional(row.minimum_level, Number),
      item: parseOptional(row.trigger_item_id, getItemName),
      heldItem: trigger === 'spin' ? ANY_SWEET_NAME : parseOptional(row.held_item_id, getItemName),
      gender: parseOptional(row.gender_id, (id) => getRow(GENDERS, id, 'genders')),
      timeOfDay: parseOptional(row.time_of_day, (time) => requireMember(TIMES_OF_DAY, time)),
      location: parseOptional(row.location_id, getLocationName),
      region: parseOptional(row.region_id, (id) => requireMember(REGIONS, regionSlugs[id])),
      knownMove: parseOptional(row.known_move_id, getMoveName),
      knownMoveType: parseOptional(row.known_move_type_id, getTypeById),
      usedMove: parseOptional(row.used_move_id, getMoveName),
      moveCount: parseOptional(row.minimum_move_count, Number),
      stepCount: parseOptional(row.minimum_steps, Number),
      damageTaken: parseOptional(row.minimum_damage_taken, Number),
      attackVersusDefense: parseOptional(row.relative_physical_stats, (sign) =>
        getRow(STAT_COMPARISONS, sign, 'stat comparisons'),
      ),
      partyCreatureId: parseOptional(row.party_species_id, Number),
      partyType: parseOptional(row.party_type_id, getTypeById),
      tradeCreatureId: parseOptional(row.trade_species_id, Number),
      natures: parseOptional(row.nature_bitmask, (bitmask) =>
        natureIds.filter((id) => Number(bitmask) & (1 << (Number(id) - 1))).map(getNatureName),
      ),
      spin: parseSpin(row.condition_expression),
      chancePercent: parseOptional(row.percentage_chance, Number),
      needsFriendship: parseFlag(row.minimum_happiness),
      needsAffection: parseFlag(row.minimum_affection),
      needsBeauty: parseFlag(row.minimum_beauty),
      needsRain: parseFlag(row.needs_overworld_rain),
      needsUpsideDown: parseFlag(row.turn_upside_down),
      needsMultiplayer: parseFlag(row.needs_multiplayer),
      needsSpecialRock: parseFlag(row.near_special_rock),
    };
  };
}
