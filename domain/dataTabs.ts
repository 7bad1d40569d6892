/** The text of each tab of the data screen. `t` must translate into `language`. */
import type { TFunction } from 'i18next';

import { getAbilityDescription, getAbilityName } from '@/catalog/abilities';
import { getCreature } from '@/catalog/creatures';
import { getEncounters } from '@/catalog/encounters';
import { getEvolutionTree } from '@/catalog/evolutions';
import { getLearnset } from '@/catalog/moves';
import { getGameName, getTypeName } from '@/catalog/names';
import { describeEvolutionMethod } from '@/domain/evolutionText';
import { getDamageMultiplier } from '@/domain/matchups';
import { type Creature, CREATURE_TYPES, type CreatureType, type Language, STAT_KEYS } from '@/types/creature';
import type { EvolutionNode } from '@/types/evolution';
import type { Move } from '@/types/move';

interface StatsContent {
  rows: { label: string; value: number }[];
  total: number;
}

interface AbilityContent {
  name: string;
  description: string;
  isHidden: boolean;
}

export interface MoveContent extends Pick<Move, 'level' | 'type' | 'category' | 'power' | 'accuracy'> {
  name: string;
  levelText: string;
  typeName: string;
  categoryName: string;
}

export interface StageContent {
  creatureId: number;
  name: string;
  /** `games` is set on a method that only those games use. */
  methods: { text: string; games?: string }[];
  children: StageContent[];
}

interface MatchupGroup {
  title: string;
  matchups: { type: CreatureType; multiplier: number }[];
}

export interface LocationContent {
  name: string;
  encounters: { method: string; levels: string }[];
}

export interface GameContent {
  gameSlug: string;
  name: string;
  locationCountText: string;
  locations: LocationContent[];
}

const MATCHUP_GROUPS = [
  { key: 'weak', multipliers: [4, 2] },
  { key: 'resistant', multipliers: [0.25, 0.5] },
  { key: 'immune', multipliers: [0] },
  { key: 'neutral', multipliers: [1] },
] as const;

export function buildStats({ stats }: Creature, t: TFunction): StatsContent {
  const rows = STAT_KEYS.map((key) => ({ label: t(`data.stats.names.${key}`), value: stats[key] }));
  return { rows, total: rows.reduce((sum, row) => sum + row.value, 0) };
}

export function buildAbilities({ abilities }: Creature, language: Language): AbilityContent[] {
  return abilities.map(({ slug, hidden }) => ({
    name: getAbilityName(slug, language),
    description: getAbilityDescription(slug, language),
    isHidden: hidden,
  }));
}

export function buildMoves(
  { id }: Creature,
  language: Language,
  t: TFunction,
): { caption: string; moves: MoveContent[] } {
  const { gameSlug, moves } = getLearnset(id);
  return {
    caption: t('data.moves.source', { game: getGameName(gameSlug, language) }),
    moves: moves.map(({ names, level, type, category, power, accuracy }) => ({
      level,
      type,
      category,
      power,
      accuracy,
      name: names[language],
      levelText: level === 0 ? t('data.moves.onEvolution') : t('data.moves.level', { level }),
      typeName: getTypeName(type, language),
      categoryName: t(`data.moves.categories.${category}`),
    })),
  };
}

/** Returns the first stage of the tree that contains the creature. */
export function buildEvolutions({ id }: Creature, language: Language, t: TFunction): StageContent {
  const buildStage = ({ creatureId, methods, children }: EvolutionNode): StageContent => ({
    creatureId,
    name: getCreature(creatureId).names[language],
    methods: methods.map((method) => ({
      text: describeEvolutionMethod(method, language, t),
      games: method.gameSlugs?.map((gameSlug) => getGameName(gameSlug, language)).join(', '),
    })),
    children: children.map(buildStage),
  });
  return buildStage(getEvolutionTree(id));
}

/** Groups the 18 attacking types by their effect on the creature, strongest effect first. Empty groups are omitted. */
export function buildMatchups({ types }: Creature, t: TFunction): MatchupGroup[] {
  const matchups = CREATURE_TYPES.map((type) => ({ type, multiplier: getDamageMultiplier(type, types) }));
  return MATCHUP_GROUPS.map(({ key, multipliers }) => ({
    title: t(`data.matchups.groups.${key}`),
    matchups: multipliers.flatMap((multiplier) => matchups.filter((matchup) => matchup.multiplier === multiplier)),
  })).filter((group) => group.matchups.length > 0);
}

export function buildLocations({ id }: Creature, language: Language, t: TFunction): GameContent[] {
  // A creature can have 1,904 rows but few distinct methods, and a `t` call costs far more than a map lookup.
  const methodNames = new Map<string, string>();
  const levelAbbreviation = t('data.levelAbbreviation');
  return getEncounters(id).map(({ gameSlug, gameName, encounters }) => {
    const locations = new Map<string, LocationContent>();
    for (const { locationName, method, minLevel, maxLevel } of encounters) {
      const name = locationName[language];
      const location = locations.get(name) ?? { name, encounters: [] };
      const methodName = methodNames.get(method) ?? t(`data.encounterMethods.${method}`);
      const levelRange = minLevel === maxLevel ? minLevel : `${minLevel}–${maxLevel}`;
      location.encounters.push({ method: methodName, levels: `${levelAbbreviation} ${levelRange}` });
      locations.set(name, location);
      methodNames.set(method, methodName);
    }
    return {
      gameSlug,
      name: gameName[language],
      locationCountText: t('data.locations.count', { count: locations.size }),
      locations: [...locations.values()],
    };
  });
}
