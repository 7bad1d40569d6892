import type { CreatureType, LocalizedText, Region } from './creature';

export const EVOLUTION_TRIGGERS = [
  'level-up',
  'trade',
  'use-item',
  'shed',
  'spin',
  'tower-of-darkness',
  'tower-of-waters',
  'three-critical-hits',
  'take-damage',
  'in-battle-level-up',
  'agile-style-move',
  'strong-style-move',
  'recoil-damage',
  'use-move',
  'three-defeated-bisharp',
  'gimmighoul-coins',
  'meltan-candies',
] as const;
export type EvolutionTrigger = (typeof EVOLUTION_TRIGGERS)[number];

export const TIMES_OF_DAY = ['day', 'night', 'dusk', 'full-moon'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

export interface Spin {
  readonly direction: 'clockwise' | 'counterclockwise' | 'any';
  readonly comparison: 'under' | 'atLeast';
  readonly seconds: number;
}

/** One way to evolve: a trigger and the conditions that must all hold. */
export interface EvolutionMethod {
  readonly trigger: EvolutionTrigger;
  readonly minLevel?: number;
  readonly item?: LocalizedText;
  readonly heldItem?: LocalizedText;
  readonly gender?: 'female' | 'male';
  readonly timeOfDay?: TimeOfDay;
  readonly location?: LocalizedText;
  readonly region?: Region;
  readonly knownMove?: LocalizedText;
  readonly knownMoveType?: CreatureType;
  readonly usedMove?: LocalizedText;
  readonly moveCount?: number;
  readonly stepCount?: number;
  readonly damageTaken?: number;
  readonly attackVersusDefense?: 'higher' | 'equal' | 'lower';
  readonly partyCreatureId?: number;
  readonly partyType?: CreatureType;
  readonly tradeCreatureId?: number;
  readonly natures?: readonly LocalizedText[];
  readonly spin?: Spin;
  readonly chancePercent?: number;
  readonly needsFriendship?: boolean;
  readonly needsAffection?: boolean;
  readonly needsBeauty?: boolean;
  readonly needsRain?: boolean;
  readonly needsUpsideDown?: boolean;
  readonly needsMultiplayer?: boolean;
  readonly needsSpecialRock?: boolean;
  /** Form that the earlier stage must have. */
  readonly requiredForm?: LocalizedText;
  /** Form that the later stage gets. */
  readonly resultingForm?: LocalizedText;
  /** Games in which this alternative method first applies. Absent on the standard methods. */
  readonly gameSlugs?: readonly string[];
}

export interface EvolutionLink {
  readonly fromId: number;
  readonly toId: number;
  /** Standard methods first, then the alternatives of particular games. */
  readonly methods: readonly EvolutionMethod[];
}

export interface EvolutionNode {
  readonly creatureId: number;
  /** Methods that lead to this stage; empty at the root. */
  readonly methods: readonly EvolutionMethod[];
  readonly children: readonly EvolutionNode[];
}
