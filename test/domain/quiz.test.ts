import { getAllCreatures, getCreature } from '@/catalog/creatures';
import * as sprites from '@/catalog/sprites';
import { createQuestion, getNextStreaks, getQuizVerdict } from '@/domain/quiz';
import { getPlayableRegions, getPoolIds } from '@/domain/quizPools';
import { appendRecentId, drawSample } from '@/domain/randomDraw';
import { createSeededRandom } from '@/test/support/seededRandom';
import { LANGUAGES } from '@/types/creature';

const QUESTION_COUNT = 10_000;
const SEED = 7;

/** `getNextPoolIds` is called before each question. */
function createQuestions(getNextPoolIds) {
  const random = createSeededRandom(SEED);
  let recentIds = [];
  return Array.from({ length: QUESTION_COUNT }, () => {
    const question = createQuestion(getNextPoolIds(random), recentIds, random);
    recentIds = appendRecentId(recentIds, question.creatureId);
    return question;
  });
}

function findRepeatedIds(questions) {
  const ids = questions.map(({ creatureId }) => creatureId);
  return ids.filter((id, index) => ids.slice(Math.max(0, index - 20), index).includes(id));
}

function hasFourDistinctNames({ choiceIds }) {
  return LANGUAGES.every((language) => new Set(choiceIds.map((id) => getCreature(id).names[language])).size === 4);
}

function limitSprites(lastId) {
  jest.spyOn(sprites, 'hasSprite').mockImplementation((id) => id <= lastId);
}

afterEach(() => jest.restoreAllMocks());

describe.each(getPlayableRegions())('10,000 seeded questions in the region filter %s', (region) => {
  const poolIds = getPoolIds(region);
  const questions = createQuestions(() => poolIds);

  it('repeat no creature within 20', () => {
    expect(findRepeatedIds(questions)).toEqual([]);
  });

  it('always offer four distinct names in every language', () => {
    expect(questions.filter((question) => !hasFourDistinctNames(question))).toEqual([]);
  });

  it('always offer the answer', () => {
    expect(questions.filter(({ creatureId, choiceIds }) => !choiceIds.includes(creatureId))).toEqual([]);
  });

  it('offer only creatures of the region', () => {
    expect(new Set(questions.flatMap(({ choiceIds }) => choiceIds))).toEqual(new Set(poolIds));
  });
});

describe('createQuestion', () => {
  it('repeats no creature within 20 when the region changes before every question', () => {
    const pools = getPlayableRegions().map(getPoolIds);

    expect(findRepeatedIds(createQuestions((random) => drawSample(pools, 1, random)[0]))).toEqual([]);
  });

  it('repeats no creature within 20 in a pool of the minimum size', () => {
    const poolIds = Array.from({ length: 21 }, (_, index) => index + 1);

    expect(findRepeatedIds(createQuestions(() => poolIds))).toEqual([]);
  });

  it('puts the answer at each index about equally often', () => {
    const poolIds = getPoolIds('kanto');
    const counts = [0, 0, 0, 0];

    for (const { creatureId, choiceIds } of createQuestions(() => poolIds)) counts[choiceIds.indexOf(creatureId)] += 1;

    expect(Math.min(...counts)).toBeGreaterThan(QUESTION_COUNT * 0.23);
  });

  it('throws when every creature of the pool is recent', () => {
    expect(() => createQuestion([1, 2, 3, 4], [1, 2, 3, 4], createSeededRandom(SEED))).toThrow(RangeError);
  });
});

describe('region pools', () => {
  it('offers each region that is large enough when the build has every sprite', () => {
    limitSprites(1025);

    expect(getPlayableRegions()).toEqual([
      'all',
      'kanto',
      'johto',
      'hoenn',
      'sinnoh',
      'unova',
      'kalos',
      'alola',
      'galar',
      'paldea',
    ]);
  });

  it('groups Hisui with Sinnoh', () => {
    const hisuiIds = getAllCreatures()
      .filter(({ originRegion }) => originRegion === 'hisui')
      .map(({ id }) => id);

    expect(getPoolIds('sinnoh').slice(-7)).toEqual(hisuiIds);
  });

  it('omits creatures that have no sprite', () => {
    limitSprites(905);

    expect(getPoolIds('all')).toHaveLength(905);
  });

  it.each([905, 925])('omits Paldea when the sprites end at %i', (lastId) => {
    limitSprites(lastId);

    expect(getPlayableRegions()).not.toContain('paldea');
  });
});

describe('streaks', () => {
  function getVerdicts(answers) {
    let streaks = { currentStreak: 0, bestStreak: 0, previousBestStreak: 0 };
    return answers.map((isCorrect) => {
      streaks = getNextStreaks(streaks, isCorrect);
      return getQuizVerdict({ creatureId: 1, choiceIds: [1, 2, 3, 4], selectedId: isCorrect ? 1 : 2 }, streaks);
    });
  }

  it('raises the best streak with the current one', () => {
    expect(getNextStreaks({ currentStreak: 4, bestStreak: 4, previousBestStreak: 2 }, true)).toMatchObject({
      currentStreak: 5,
      bestStreak: 5,
    });
  });

  it('reports no record during the first streak', () => {
    expect(getVerdicts([true, true])).toEqual(['correct', 'correct']);
  });

  it('reports a record once, on the answer that exceeds the earlier best', () => {
    expect(getVerdicts([true, false, true, true, true])).toEqual(['correct', 'wrong', 'correct', 'record', 'correct']);
  });
});
