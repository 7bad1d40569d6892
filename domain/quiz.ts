import { drawCreatureId, drawSample, type RandomSource } from '@/domain/randomDraw';
import type { Verdict } from '@/types/game';

export const CHOICE_COUNT = 4;

export interface QuizQuestion {
  creatureId: number;
  /** In display order. Includes `creatureId`. */
  choiceIds: number[];
  /** Null until the question is answered. */
  selectedId: number | null;
}

export interface QuizStreaks {
  currentStreak: number;
  bestStreak: number;
  /** The value of `bestStreak` when the current streak began. */
  previousBestStreak: number;
}

export function createQuestion(
  poolIds: readonly number[],
  recentIds: readonly number[],
  random: RandomSource,
): QuizQuestion {
  const creatureId = drawCreatureId(poolIds, recentIds, random);
  const otherIds = poolIds.filter((id) => id !== creatureId);
  const distractorIds = drawSample(otherIds, CHOICE_COUNT - 1, random);
  return { creatureId, choiceIds: drawSample([creatureId, ...distractorIds], CHOICE_COUNT, random), selectedId: null };
}

export function getNextStreaks(
  { currentStreak, bestStreak, previousBestStreak }: QuizStreaks,
  isCorrect: boolean,
): QuizStreaks {
  if (!isCorrect) return { currentStreak: 0, bestStreak, previousBestStreak: bestStreak };
  return { currentStreak: currentStreak + 1, bestStreak: Math.max(bestStreak, currentStreak + 1), previousBestStreak };
}

/** True from the answer that exceeds an earlier record until the streak ends. The first streak has no record to exceed. */
export function isRecordStreak({ currentStreak, previousBestStreak }: QuizStreaks): boolean {
  return previousBestStreak > 0 && currentStreak > previousBestStreak;
}

/** Returns null while `question` is unanswered. `streaks` already includes the answer. A streak has one `record` at most. */
export function getQuizVerdict(question: QuizQuestion, streaks: QuizStreaks): Verdict | null {
  if (question.selectedId === null) return null;
  if (question.selectedId !== question.creatureId) return 'wrong';
  return isRecordStreak(streaks) && streaks.currentStreak === streaks.previousBestStreak + 1 ? 'record' : 'correct';
}
