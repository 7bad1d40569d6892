export const LANGUAGES = ['en', 'es', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Readonly<Record<Language, string>>;

export const CREATURE_TYPES = [
  'normal',
  'fighting',
  'flying',
  'poison',
  'ground',
  'rock',
  'bug',
  'ghost',
  'steel',
  'fire',
  'water',
  'grass',
  'electric',
  'psychic',
  'ice',
  'dragon',
  'dark',
  'fairy',
] as const;
export type CreatureType = (typeof CREATURE_TYPES)[number];

/** Origin regions in release order. `unknown` holds 808 and 809, which have no official region. */
export const REGIONS = [
  'kanto',
  'johto',
  'hoenn',
  'sinnoh',
  'unova',
  'kalos',
  'alola',
  'unknown',
  'galar',
  'hisui',
  'paldea',
] as const;
export type Region = (typeof REGIONS)[number];

export const STAT_KEYS = ['hp', 'atk', 'def', 'spa', 'spd', 'spe'] as const;
type StatKey = (typeof STAT_KEYS)[number];
export type BaseStats = Readonly<Record<StatKey, number>>;

export interface CreatureAbility {
  readonly slug: string;
  readonly hidden: boolean;
}

export interface Creature {
  /** National number, from 1 to `CREATURE_COUNT`. */
  readonly id: number;
  readonly slug: string;
  readonly names: LocalizedText;
  /** Includes the word "Pokémon", as in "Mouse Pokémon". */
  readonly category: LocalizedText;
  readonly heightDm: number;
  readonly weightHg: number;
  readonly types: readonly [CreatureType, ...CreatureType[]];
  readonly stats: BaseStats;
  readonly abilities: readonly CreatureAbility[];
  readonly originRegion: Region;
  /** Game slug accepted by `getGameName`. */
  readonly originGame: string;
}

export interface RegionalDexEntry {
  /** Number in that game's dex. The Unova dexes start at 0. */
  readonly number: number;
  readonly creatureId: number;
}

export interface RegionalDex {
  readonly id: number;
  readonly slug: string;
  /** Region or area, as in "Kanto" or "Isle of Armor". */
  readonly name: LocalizedText;
  /** Game titles, as in "Red / Blue". */
  readonly gameName: LocalizedText;
  readonly entries: readonly RegionalDexEntry[];
}
