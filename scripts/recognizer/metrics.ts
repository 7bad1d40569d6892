import { AUTO_OPEN_CONFIDENCE, DETECTION_CONFIDENCE } from '@/domain/recognition';
import type { Guess } from '@/types/scan';

export interface SampleResult {
  domain: string;
  /** 0 for a frame with no creature. */
  creatureId: number;
  guesses: Guess[];
  latencyMs: number;
}

interface DomainMetrics {
  sampleCount: number;
  top1Accuracy: number;
  top3Accuracy: number;
  detectionRate: number;
}

export interface EvaluationMetrics {
  domains: Record<string, DomainMetrics>;
  /** Null if no sample reaches the automatic opening confidence. */
  autoOpenPrecision: number | null;
  medianLatencyMs: number;
}

function getTopConfidence({ guesses }: SampleResult): number {
  return guesses[0]?.confidence ?? 0;
}

function isDetected(result: SampleResult): boolean {
  return getTopConfidence(result) >= DETECTION_CONFIDENCE;
}

/** A frame with no creature is correct when the app would report none. */
function isCorrect(result: SampleResult, guessCount: number): boolean {
  if (result.creatureId === 0) return !isDetected(result);
  return result.guesses.slice(0, guessCount).some(({ creatureId }) => creatureId === result.creatureId);
}

function getRate(results: SampleResult[], predicate: (result: SampleResult) => boolean): number {
  return results.filter(predicate).length / results.length;
}

function computeDomainMetrics(results: SampleResult[]): DomainMetrics {
  return {
    sampleCount: results.length,
    top1Accuracy: getRate(results, (result) => isCorrect(result, 1)),
    top3Accuracy: getRate(results, (result) => isCorrect(result, 3)),
    detectionRate: getRate(results, isDetected),
  };
}

/** `results` must not be empty. */
export function computeMetrics(results: SampleResult[]): EvaluationMetrics {
  const domains = [...new Set(results.map(({ domain }) => domain))].sort();
  const autoOpened = results.filter((result) => getTopConfidence(result) >= AUTO_OPEN_CONFIDENCE);
  const latenciesMs = results.map(({ latencyMs }) => latencyMs).sort((first, second) => first - second);
  return {
    domains: Object.fromEntries(
      domains.map((domain) => [domain, computeDomainMetrics(results.filter((result) => result.domain === domain))]),
    ),
    autoOpenPrecision: autoOpened.length === 0 ? null : getRate(autoOpened, (result) => isCorrect(result, 1)),
    medianLatencyMs: latenciesMs[Math.floor(latenciesMs.length / 2)] ?? 0,
  };
}
