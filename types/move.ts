import type { CreatureType, LocalizedText } from './creature';

export const MOVE_CATEGORIES = ['status', 'physical', 'special'] as const;
export type MoveCategory = (typeof MOVE_CATEGORIES)[number];

export interface Move {
  readonly moveSlug: string;
  readonly names: LocalizedText;
  /** 0 means that the move is learned on evolution. */
  readonly level: number;
  readonly type: CreatureType;
  readonly category: MoveCategory;
  /** `null` for status moves and for moves with variable power. */
  readonly power: number | null;
  /** Percentage; `null` for moves that skip the accuracy check. */
  readonly accuracy: number | null;
}

/** The level-up moves of one creature in one game, in ascending level order. */
export interface Learnset {
  readonly gameSlug: string;
  readonly moves: readonly Move[];
}
