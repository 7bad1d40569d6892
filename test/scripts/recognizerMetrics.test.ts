import { computeMetrics, type SampleResult } from '@/scripts/recognizer/metrics';

/** The guesses are always creatures 1, 2 and 3, in that order. */
function createResult(domain: string, creatureId: number, confidence: number, latencyMs = 1): SampleResult {
  const guesses = [confidence, 0.02, 0.01].map((value, index) => ({ creatureId: index + 1, confidence: value }));
  return { domain, creatureId, guesses, latencyMs };
}

describe('computeMetrics', () => {
  it('scores creature frames by rank, whatever the confidence', () => {
    const results = [
      createResult('card', 1, 0.1),
      createResult('card', 3, 0.5),
      createResult('card', 3, 0.9),
      createResult('card', 4, 0.49),
    ];

    expect(computeMetrics(results).domains).toEqual({
      card: { sampleCount: 4, top1Accuracy: 0.25, top3Accuracy: 0.75, detectionRate: 0.5 },
    });
  });

  it('counts a frame with no creature as correct below 0.50', () => {
    const results = [0.1, 0.2, 0.49, 0.5].map((confidence) => createResult('none', 0, confidence));

    expect(computeMetrics(results).domains.none).toMatchObject({ top1Accuracy: 0.75, detectionRate: 0.25 });
  });

  it('measures the automatic opening precision across domains', () => {
    const results = [createResult('toy', 1, 0.8), createResult('none', 0, 0.9), createResult('toy', 1, 0.79)];

    expect(computeMetrics(results).autoOpenPrecision).toBe(0.5);
  });

  it('has no automatic opening precision when nothing reaches 0.80', () => {
    expect(computeMetrics([createResult('toy', 1, 0.6)]).autoOpenPrecision).toBeNull();
  });

  it('takes the median latency', () => {
    const results = [100, 9, 20].map((latencyMs) => createResult('toy', 1, 0.9, latencyMs));

    expect(computeMetrics(results).medianLatencyMs).toBe(20);
  });
});
