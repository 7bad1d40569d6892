import { getAllCreatures, getCreature } from '@/catalog/creatures';
import { getEvolutionFamilyIds } from '@/catalog/evolutions';
import { normalizeName } from '@/catalog/search';
import { maskFamilyNames, NAME_MASK } from '@/domain/clueMask';
import { applyGuess, createRound, getScore, giveUpRound, revealClue } from '@/domain/clueRound';
import { getClueUtterances, getMaskedEntryText, getSpokenClue } from '@/i18n/gameScripts';
import { LANGUAGES } from '@/types/creature';

const ANSWER_ID = 25;

function createRoundAt(clueCount) {
  return { creatureId: ANSWER_ID, clueCount, wrongGuessIds: [], verdict: null };
}

describe('a round', () => {
  it('does not hide a recent creature', () => {
    expect(createRound([1, 2], () => 0).creatureId).toBe(3);
  });

  it('has no fifth clue', () => {
    expect(revealClue(createRoundAt(4)).clueCount).toBe(4);
  });

  it.each([
    [1, 4],
    [2, 3],
    [3, 2],
    [4, 1],
  ])('with %i clues scores %i', (clueCount, expectedScore) => {
    expect(getScore(applyGuess(createRoundAt(clueCount), ANSWER_ID, 0))).toBe(expectedScore);
  });

  it('ignores a guess before the first clue', () => {
    expect(applyGuess(createRoundAt(0), ANSWER_ID, 0).verdict).toBeNull();
  });

  it('reveals the next clue after a wrong guess', () => {
    expect(applyGuess(createRoundAt(3), 1, 0)).toMatchObject({ clueCount: 4, verdict: null });
  });

  it('ends with 0 after a wrong guess on the last clue', () => {
    const round = applyGuess(createRoundAt(4), 1, 0);

    expect([round.verdict, getScore(round)]).toEqual(['wrong', 0]);
  });

  it('ignores a repeated wrong guess', () => {
    const round = applyGuess(createRoundAt(1), 1, 0);

    expect(applyGuess(round, 1, 0)).toBe(round);
  });

  it('ignores the right guess after giving up', () => {
    expect(getScore(applyGuess(giveUpRound(createRoundAt(1)), ANSWER_ID, 0))).toBe(0);
  });

  it.each([
    [0, 'correct'],
    [2, 'record'],
    [3, 'correct'],
  ])('that scores 3 against a best of %i is %s', (bestScore, expectedVerdict) => {
    expect(applyGuess(createRoundAt(2), ANSWER_ID, bestScore).verdict).toBe(expectedVerdict);
  });
});

describe('maskFamilyNames', () => {
  it.each([
    [25, 'Two PIKACHU met a Pichu.', 'Two # met a #.'],
    [25, 'Pikachu’s tail and two Pikachus', '#’s tail and two #'],
    [25, 'One—Raichu—left', 'One—#—left'],
    [25, 'Eevee stays visible', 'Eevee stays visible'],
    [31, 'Nidoran♀ or Nidoran', '# or #'],
    [83, "Farfetch'd, Farfetchd, Sirfetch’d", '#, #, #'],
    [122, 'Mr. Mime and Mime Jr. wave', '# and #. wave'],
    [137, 'Porygon-Z, Porygon2, Porygon', '#, #, #'],
    [669, '¡Él vio a FLABÉBÉ y a Flabebe!', '¡Él vio a # y a #!'],
    [773, 'Type: Null es Código Cero', '# es #'],
  ])('for creature %i turns "%s" into "%s"', (creatureId, text, expectedText) => {
    expect(maskFamilyNames(text, creatureId)).toBe(expectedText.replaceAll('#', NAME_MASK));
  });
});

describe.each(LANGUAGES)('clue 1 of all 1,025 creatures in %s', (language) => {
  /** Compares without case, accents and punctuation. A name can span up to three words. */
  function containsFamilyName(text, creatureId) {
    const words = text.split(/[\s’'—-]/).map(normalizeName);
    const phrases = words.map((_word, index) => words.slice(index, index + 3).join(''));
    return getEvolutionFamilyIds(creatureId)
      .flatMap((id) => Object.values(getCreature(id).names))
      .map((name) => normalizeName(name.replace(/[♀♂]/, '')))
      .some((name) => words.some((word) => word.includes(name)) || phrases.some((phrase) => phrase.startsWith(name)));
  }

  it.each([
    ['text', (id) => getMaskedEntryText(id, language)],
    ['speech', (id) => getClueUtterances(id, 'entry', 'metric', language).join(' ')],
    ['accessibility label', (id) => getSpokenClue(id, 'entry', 'metric', language)],
  ])('has no name from the evolution family in its %s', (_channel, getClue) => {
    const leakingIds = getAllCreatures()
      .map(({ id }) => id)
      .filter((id) => containsFamilyName(getClue(id), id));

    expect(leakingIds).toEqual([]);
  });

  it('speaks a word for the mask', () => {
    const spokenClues = getAllCreatures().map(({ id }) => getSpokenClue(id, 'entry', 'metric', language));

    expect(spokenClues.filter((clue) => clue.includes(NAME_MASK))).toEqual([]);
  });
});
