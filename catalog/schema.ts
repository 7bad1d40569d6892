/** Formats of the files in `catalog/data/`: `scripts/data/` writes them and the catalog modules read them. */
import type { Creature, CreatureType, LocalizedText, Region } from '@/types/creature';
import type { MoveCategory } from '@/types/move';

export const CREATURE_COUNT = 1025;

/** A text in the three languages; a single string when they are equal. */
export type PackedText = string | readonly [en: string, es: string, it: string];

/** `creatures.json`, indexed by `id - 1`. */
export type CreatureRow = readonly [
  slug: string,
  names: PackedText,
  category: PackedText,
  heightDm: number,
  weightHg: number,
  types: Creature['types'],
  stats: readonly [hp: number, atk: number, def: number, spa: number, spd: number, spe: number],
  abilitySlugs: readonly string[],
  hiddenAbilitySlug: string | null,
  originRegion: Region,
  originGame: string,
];

/** `names.json` */
export interface NameTable {
  readonly types: Readonly<Record<CreatureType, LocalizedText>>;
  readonly regions: Readonly<Record<Region, LocalizedText>>;
  readonly games: Readonly<Record<string, LocalizedText>>;
}

/** `typeChart.json`: attacking type, then defending type. Pairs with multiplier 1 are omitted. */
export type TypeChart = Readonly<Record<CreatureType, Partial<Record<CreatureType, number>>>>;

/** `abilities.json`, keyed by slug. */
export type AbilityTable = Readonly<Record<string, readonly [id: number, names: PackedText]>>;

/** `dexes.json`, indexed by `id - 1`. */
export type DexRow = readonly [
  slug: string,
  name: PackedText,
  gameSlug: string,
  firstNumber: number,
  creatureIds: readonly number[],
];

/** `moves.json`, keyed by move id. */
export type MoveRow = readonly [
  slug: string,
  names: PackedText,
  type: CreatureType,
  category: MoveCategory,
  power: number | null,
  accuracy: number | null,
];

/** JSON text of one element of `learnsets.json`, which is indexed by `id - 1`. */
export type PackedLearnset = readonly [gameSlug: string, moves: readonly (readonly [level: number, moveId: number])[]];

/** `versions.json`, keyed by version id. */
export type VersionRow = readonly [slug: string, name: PackedText];

/** `methodIndex` is an index into `ENCOUNTER_METHODS`; `locationId` is a key of `locations.json`. */
export type PackedEncounter = [locationId: number, methodIndex: number, minLevel: number, maxLevel: number];

/** JSON text of one element of `encounters.json`, which is indexed by `id - 1`. */
export type PackedEncounters = readonly (readonly [versionId: number, encounters: readonly PackedEncounter[]])[];

export function packText({ en, es, it }: LocalizedText): PackedText {
  return en === es && en === it ? en : [en, es, it];
}

export function unpackText(text: PackedText): LocalizedText {
  return typeof text === 'string' ? { en: text, es: text, it: text } : { en: text[0], es: text[1], it: text[2] };
}

/** Returns `table[key]`. Throws a RangeError that names `tableName` and `key` when the row is absent. */
export function getRow<Row>(table: Readonly<Record<number, Row>>, key: number, tableName: string): Row;
export function getRow<Row>(table: Readonly<Record<string, Row>>, key: string, tableName: string): Row;
export function getRow<Row>(table: Readonly<Record<string, Row>>, key: string | number, tableName: string): Row {
  const row = table[key];
  if (row === undefined) throw new RangeError(`Table "${tableName}" has no row with key ${key}.`);
  return row;
}
