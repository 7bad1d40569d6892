import * as fc from 'fast-check';

import { getNextPostureState, INITIAL_POSTURE_STATE, type PostureState } from '@/domain/posture';
import type { FoldReading, Posture } from '@/types/fold';

function createReading(hingeAngle: number | null, platformPosture: Posture | null = null): FoldReading {
  return { fold: null, cutout: null, hingeAngle, platformPosture };
}

function getPostures(initialState: PostureState, readings: FoldReading[]): Posture[] {
  let state = initialState;
  return readings.map((reading) => {
    state = getNextPostureState(state, reading);
    return state.posture;
  });
}

describe('getNextPostureState', () => {
  it.each<[Posture, number, Posture]>([
    ['closed', 29, 'closed'],
    ['closed', 30, 'halfOpen'],
    ['closed', 151, 'flat'],
    ['flat', 151, 'flat'],
    ['flat', 150, 'halfOpen'],
    ['flat', 29, 'closed'],
    ['halfOpen', 20, 'halfOpen'],
    ['halfOpen', 19, 'closed'],
    ['halfOpen', 160, 'halfOpen'],
    ['halfOpen', 161, 'flat'],
  ])('moves from %s at %i° to %s', (posture, hingeAngle, expectedPosture) => {
    const state = getNextPostureState({ posture, hasFineAngles: true }, createReading(hingeAngle, 'halfOpen'));

    expect(state.posture).toBe(expectedPosture);
  });

  it('stays flat without a hinge', () => {
    expect(getPostures(INITIAL_POSTURE_STATE, [createReading(null)])).toEqual(['flat']);
  });

  it('follows the platform without an angle sensor', () => {
    const postures: Posture[] = ['closed', 'halfOpen', 'flat'];
    const readings = postures.map((posture) => createReading(null, posture));

    expect(getPostures(INITIAL_POSTURE_STATE, readings)).toEqual(postures);
  });

  it('follows the platform when a coarse sensor skips 90°', () => {
    const readings = [createReading(180, 'flat'), createReading(180, 'halfOpen'), createReading(0, 'closed')];

    expect(getPostures(INITIAL_POSTURE_STATE, readings)).toEqual(['flat', 'halfOpen', 'closed']);
  });

  it('keeps following a fine sensor at a multiple of 90°', () => {
    const readings = [createReading(175, 'halfOpen'), createReading(180, 'halfOpen')];

    expect(getPostures(INITIAL_POSTURE_STATE, readings)).toEqual(['flat', 'flat']);
  });

  it('is closed on the outer display at any angle', () => {
    expect(getPostures(INITIAL_POSTURE_STATE, [createReading(55, 'closed')])).toEqual(['closed']);
  });

  it('never returns to an earlier posture under jitter of less than 10°', () => {
    const property = fc.property(
      fc.constantFrom<Posture>('closed', 'halfOpen', 'flat'),
      fc.integer({ min: 0, max: 1700 }),
      fc.array(fc.integer({ min: 0, max: 99 }), { minLength: 20, maxLength: 60 }),
      (posture, baseTenths, jitterTenths) => {
        const readings = jitterTenths.map((offset) => createReading((baseTenths + offset) / 10, 'halfOpen'));

        const postures = getPostures({ posture, hasFineAngles: true }, readings);

        const visitedPostures = postures.filter((value, index) => value !== postures[index - 1]);
        expect(visitedPostures).toEqual([...new Set(visitedPostures)]);
      },
    );

    fc.assert(property, { seed: 1025, numRuns: 3000 });
  });
});
