import { getButton } from './app';

/** Stored state with an unanswered question. The default answer is Gengar. */
export function createQuizStorage({
  creatureId = 94,
  choiceIds = [36, 94, 34, 302],
  currentStreak = 4,
  bestStreak = 12,
} = {}) {
  const question = { creatureId, choiceIds, selectedId: null };
  return { 'quiz.v1': { currentStreak, bestStreak, previousBestStreak: bestStreak, question } };
}

/** Stored state with a round in progress. The default answer is Parasect. */
export function createCluesStorage({ creatureId = 47, clueCount = 0, wrongGuessIds = [], clueBestScore = 4 } = {}) {
  return { 'clues.v1': { clueBestScore, round: { creatureId, clueCount, wrongGuessIds, verdict: null } } };
}

export async function typeGuess(page, query) {
  await getButton(page, 'Your guess').click();
  await page.getByRole('textbox').fill(query);
}

export async function submitGuess(page, name) {
  await typeGuess(page, name);
  await getButton(page, name).click();
}
