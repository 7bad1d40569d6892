import { getLearnset } from '@/catalog/moves';

describe('getLearnset', () => {
  it('describes a move with its level, type, category, power and accuracy', () => {
    expect(getLearnset(1).moves).toContainEqual({
      moveSlug: 'vine-whip',
      names: { en: 'Vine Whip', es: 'Látigo Cepa', it: 'Frustata' },
      level: 3,
      type: 'grass',
      category: 'physical',
      power: 45,
      accuracy: 100,
    });
  });

  it('lists a move learned on evolution first, at level 0', () => {
    expect(getLearnset(3).moves[0]).toMatchObject({ moveSlug: 'petal-blizzard', level: 0 });
  });

  it.each([
    [25, 'scarlet-violet'],
    [10, 'sword-shield'],
    [13, 'brilliant-diamond-shining-pearl'],
    [504, 'ultra-sun-ultra-moon'],
  ])('takes the moves of creature %i from %s', (id, expectedGameSlug) => {
    expect(getLearnset(id).gameSlug).toBe(expectedGameSlug);
  });
});
