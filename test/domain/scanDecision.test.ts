import { getNextScanState, INITIAL_SCAN_STATE, type ScanState } from '@/domain/scanDecision';

type TimedGuess = [timeMs: number, confidence: number, creatureId?: number];

function runFrames(...frames: TimedGuess[]): ScanState {
  return frames.reduce(
    (state, [timeMs, confidence, creatureId = 25]) => getNextScanState(state, [{ creatureId, confidence }], timeMs),
    INITIAL_SCAN_STATE,
  );
}

describe('getNextScanState', () => {
  it.each([
    [0.49, 'searching'],
    [0.5, 'uncertain'],
    [0.79, 'uncertain'],
    [0.8, 'holding'],
  ])('classifies a first frame at %f as %s', (confidence, status) => {
    expect(runFrames([0, confidence]).status).toBe(status);
  });

  it.each([
    [999, 'holding'],
    [1000, 'matched'],
  ])('after %i ms at 0.80 is %s', (timeMs, status) => {
    expect(runFrames([0, 0.8], [timeMs, 0.8]).status).toBe(status);
  });

  it('restarts the hold when the creature changes', () => {
    expect(runFrames([0, 0.9, 25], [1000, 0.9, 26])).toMatchObject({
      status: 'holding',
      hold: { creatureId: 26, startTimeMs: 1000 },
    });
  });

  it.each([0.79, 0.1])('restarts the hold after one frame at %f', (confidence) => {
    expect(runFrames([0, 0.9], [500, confidence], [1000, 0.9]).hold?.startTimeMs).toBe(1000);
  });

  it('keeps the last guesses during the first second under 0.50', () => {
    expect(runFrames([0, 0.6], [200, 0.1, 7], [1199, 0.1, 7])).toMatchObject({
      status: 'uncertain',
      guesses: [{ creatureId: 25, confidence: 0.6 }],
    });
  });

  it('reports no creature after a second under 0.50', () => {
    expect(runFrames([0, 0.6], [200, 0.1], [1200, 0.1])).toMatchObject({ status: 'notFound', guesses: [] });
  });

  it('keeps reporting no creature on later frames', () => {
    expect(runFrames([0, 0.1], [1000, 0.1], [1200, 0.1]).status).toBe('notFound');
  });

  it('never reports no creature while the confidence alternates around 0.50', () => {
    expect(runFrames([0, 0.49], [600, 0.51], [1200, 0.49], [1800, 0.49]).status).toBe('uncertain');
  });
});
