import { getEncounters } from '@/catalog/encounters';

describe('getEncounters', () => {
  it('has all 1,904 of Magikarp’s encounters', () => {
    expect(getEncounters(129).flatMap((game) => game.encounters)).toHaveLength(1904);
  });

  it('merges the slots of a location into one level range', () => {
    const redEncounters = getEncounters(25).find((game) => game.gameSlug === 'red')?.encounters;
    expect(redEncounters?.find((encounter) => encounter.locationName.en === 'Viridian Forest')).toMatchObject({
      method: 'walk',
      minLevel: 3,
      maxLevel: 5,
    });
  });

  it('lists the newest game first', () => {
    const gameSlugs = getEncounters(129).map((game) => game.gameSlug);
    expect(gameSlugs.filter((slug) => ['red-japan', 'red', 'sword'].includes(slug))).toEqual([
      'sword',
      'red',
      'red-japan',
    ]);
  });

  it('tells the Japanese games from the international ones', () => {
    const gameNames = getEncounters(129).map((game) => game.gameName.en);
    expect(new Set(gameNames).size).toBe(gameNames.length);
  });

  it('includes the encounters of a creature’s other forms', () => {
    expect(getEncounters(647)).not.toEqual([]);
  });

  it('is empty for a creature that the source does not cover', () => {
    expect(getEncounters(906)).toEqual([]);
  });
});
