import { getAllCreatures } from '@/catalog/creatures';
import { drawCreatureId, type RandomSource } from '@/domain/randomDraw';
import type { Verdict } from '@/types/game';

export const CLUE_KINDS = ['entry', 'height', 'weight', 'type'] as const;
export type ClueKind = (typeof CLUE_KINDS)[number];

export const MAX_CLUE_COUNT = CLUE_KINDS.length;
export const MAX_CLUE_SCORE = 4;

export interface ClueRound {
  creatureId: number;
  /** The number of revealed clues, from 0 to `MAX_CLUE_COUNT`. */
  clueCount: number;
  wrongGuessIds: number[];
  /** Null while the round is in progress. */
  verdict: Verdict | null;
}

export function createRound(recentIds: readonly number[], random: RandomSource): ClueRound {
  const poolIds = getAllCreatures().map(({ id }) => id);
  return { creatureId: drawCreatureId(poolIds, recentIds, random), clueCount: 0, wrongGuessIds: [], verdict: null };
}

export function canRevealClue({ clueCount, verdict }: ClueRound): boolean {
  return verdict === null && clueCount < MAX_CLUE_COUNT;
}

export function canGuess({ clueCount, verdict }: ClueRound): boolean {
  return verdict === null && clueCount > 0;
}

/** Returns 5 minus the clues used: the final score, or what a correct guess would earn. A lost round scores 0. */
export function getScore({ clueCount, verdict }: ClueRound): number {
  if (verdict === 'wrong' || verdict === 'gaveUp') return 0;
  return MAX_CLUE_SCORE + 1 - Math.max(clueCount, 1);
}

export function revealClue(round: ClueRound): ClueRound {
  return canRevealClue(round) ? { ...round, clueCount: round.clueCount + 1 } : round;
}

/** A wrong guess reveals the next clue, or ends the round after the last one. Repeating a wrong guess has no effect. */
export function applyGuess(round: ClueRound, guessId: number, bestScore: number): ClueRound {
  if (!canGuess(round) || round.wrongGuessIds.includes(guessId)) return round;
  if (guessId === round.creatureId) {
    return { ...round, verdict: bestScore > 0 && getScore(round) > bestScore ? 'record' : 'correct' };
  }
  const guessedRound = { ...round, wrongGuessIds: [...round.wrongGuessIds, guessId] };
  return canRevealClue(round) ? revealClue(guessedRound) : { ...guessedRound, verdict: 'wrong' };
}

export function giveUpRound(round: ClueRound): ClueRound {
  return canGuess(round) ? { ...round, verdict: 'gaveUp' } : round;
}
