import { averageGuesses, getTopGuesses } from '@/domain/recognition';

const getIds = (...probabilities: number[]): number[] =>
  getTopGuesses(Float32Array.from(probabilities)).map(({ creatureId }) => creatureId);

describe('getTopGuesses', () => {
  it('returns the three most probable creatures, best first', () => {
    expect(getIds(0, 0.1, 0.05, 0.4, 0.15, 0.3)).toEqual([3, 5, 4]);
  });

  it('never guesses the no-creature class', () => {
    expect(getIds(0.9, 0.04, 0.06)).toEqual([2, 1]);
  });

  it('skips probabilities that are not numbers', () => {
    expect(getIds(0, NaN, 0.5)).toEqual([2]);
  });
});

describe('averageGuesses', () => {
  const createGuess = (creatureId, confidence) => ({ creatureId, confidence });

  it('keeps the best guess through one outlying frame', () => {
    const guesses = averageGuesses([[createGuess(25, 0.9)], [createGuess(25, 0.6)], [createGuess(26, 0.75)]]);

    expect(guesses).toEqual([createGuess(25, 0.5), createGuess(26, 0.25)]);
  });

  it('returns at most three guesses', () => {
    expect(averageGuesses([1, 2, 3, 4].map((creatureId) => [createGuess(creatureId, 0.9)]))).toHaveLength(3);
  });
});
