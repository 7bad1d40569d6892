import { getEarlierStageIds, getEvolutionFamilyIds } from '@/catalog/evolutions';

describe('getEvolutionFamilyIds', () => {
  it('starts at the first stage, also when that has a higher number', () => {
    expect(getEvolutionFamilyIds(26)).toEqual([172, 25, 26]);
  });

  it('includes the other branches', () => {
    expect(getEvolutionFamilyIds(267)).toEqual([265, 266, 267, 268, 269]);
  });

  it('contains only the creature when it does not evolve', () => {
    expect(getEvolutionFamilyIds(128)).toEqual([128]);
  });

  it('throws a RangeError for an invalid id', () => {
    expect(() => getEvolutionFamilyIds(0)).toThrow(RangeError);
  });
});

it('lists the earlier stages nearest first', () => {
  expect(getEarlierStageIds(6)).toEqual([5, 4]);
});
