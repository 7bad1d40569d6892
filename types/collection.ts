/** A fixed-size bit set of creature ids; see `domain/creatureSet.ts`. */
export type CreatureSet = readonly number[];

export interface DexCatches {
  readonly creatures: CreatureSet;
  readonly caughtCount: number;
}

export interface Trophy {
  readonly dexId: number;
  /** ISO 8601, in UTC. */
  readonly earnedAt: string;
}

/** Creature ids by slot index. An empty slot is null. */
export type Team = readonly (number | null)[];

/** The user's data as the screens show it, without tombstones and edit times. */
export interface Collection {
  readonly catchesByDexId: Readonly<Partial<Record<number, DexCatches>>>;
  readonly trophies: readonly Trophy[];
  /** Newest first. */
  readonly favouriteIds: readonly number[];
  readonly team: Team;
}

export interface CatchesEdit {
  readonly kind: 'catches';
  readonly dexId: number;
  readonly creatureIds: readonly number[];
  readonly isCaught: boolean;
}

export interface FavouriteEdit {
  readonly kind: 'favourite';
  readonly creatureId: number;
  readonly isFavourite: boolean;
}

export interface TeamSlotEdit {
  readonly kind: 'teamSlot';
  /** From 1 to 6. */
  readonly slot: number;
  readonly creatureId: number | null;
}

/** Holds the resulting value, not a toggle, so that it can be applied again on top of newer data. */
export type CollectionEdit = CatchesEdit | FavouriteEdit | TeamSlotEdit;
