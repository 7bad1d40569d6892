import { getButton } from '../support/app';
import { createCluesStorage, createQuizStorage, submitGuess, typeGuess } from '../support/games';
import { defineScreenshot } from '../support/screenshots';

const LONG_NAME_QUESTION = { creatureId: 740, choiceIds: [740, 662, 851, 1021], currentStreak: 127, bestStreak: 127 };

function defineQuizScreenshot(name, { quiz = undefined, buttonName = undefined, ...options }) {
  const prepare = buttonName && ((page) => getButton(page, buttonName).click());
  defineScreenshot(name, { url: '/quiz', storage: createQuizStorage(quiz), prepare, ...options });
}

function defineCluesScreenshot(name, { round = undefined, ...options }) {
  defineScreenshot(name, { url: '/clues', storage: createCluesStorage(round), ...options });
}

defineQuizScreenshot('quiz', {});
defineQuizScreenshot('quiz-reading', { buttonName: 'Read the names' });
defineQuizScreenshot('quiz-correct', { buttonName: 'Gengar' });
defineQuizScreenshot('quiz-wrong', { buttonName: 'Sableye' });
defineQuizScreenshot('quiz-regions', { buttonName: /^Region/ });
defineQuizScreenshot('quiz-record-italian-yellow-large-text', {
  quiz: LONG_NAME_QUESTION,
  buttonName: 'Crabominable',
  settings: { lang: 'it', caseColor: 'yellow' },
  hasPlus: true,
  fontScale: 1.3,
});

defineCluesScreenshot('clues-start', {});
defineCluesScreenshot('clues', { round: { clueCount: 2, wrongGuessIds: [46] } });
defineCluesScreenshot('clues-guess', { round: { clueCount: 1 }, prepare: (page) => typeGuess(page, 'para') });
defineCluesScreenshot('clues-record', {
  round: { clueCount: 2, clueBestScore: 1 },
  prepare: (page) => submitGuess(page, 'Parasect'),
});
defineCluesScreenshot('clues-lost', { round: { clueCount: 4 }, prepare: (page) => submitGuess(page, 'Pikachu') });
defineCluesScreenshot('clues-italian-black-large-text', {
  round: { creatureId: 720, clueCount: 4, wrongGuessIds: [25, 151, 94] },
  settings: { lang: 'it', caseColor: 'black', units: 'imperial' },
  hasPlus: true,
  fontScale: 1.3,
});
defineCluesScreenshot('clues-gave-up-spanish-silver-large-text', {
  round: { creatureId: 740, clueCount: 1 },
  prepare: (page) => getButton(page, 'Me rindo').click(),
  settings: { lang: 'es', caseColor: 'silver' },
  hasPlus: true,
  fontScale: 1.3,
});
