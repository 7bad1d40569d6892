import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import sharp from 'sharp';

import { FRAME_SIZE } from '@/domain/recognition';
import { readManifest } from '@/scripts/recognizer/manifest';
import { computeMetrics, type EvaluationMetrics, type SampleResult } from '@/scripts/recognizer/metrics';
import { createNodeRecognizer } from '@/scripts/recognizer/nodeRecognizer';
import type { Frame } from '@/types/scan';

const USAGE = 'Usage: npm run recognizer:evaluate -- <manifest.csv> [--model <file.tflite>]';
const SHIPPED_MODEL_PATH = join(__dirname, '../../assets/models/recognizer.tflite');

/** Takes the upright centre square, as `modules/frame-pixels` does. */
function readFrame(imagePath: string): Promise<Frame> {
  return sharp(imagePath)
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(FRAME_SIZE, FRAME_SIZE, { fit: 'cover', kernel: 'linear' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
}

function formatRate(rate: number | null): string {
  return rate === null ? 'n/a' : `${(rate * 100).toFixed(1)}%`;
}

function printMetrics(metrics: EvaluationMetrics): void {
  console.table(
    Object.entries(metrics.domains).map(([domain, { sampleCount, top1Accuracy, top3Accuracy, detectionRate }]) => ({
      domain,
      samples: sampleCount,
      'top-1': formatRate(top1Accuracy),
      'top-3': formatRate(top3Accuracy),
      detected: formatRate(detectionRate),
    })),
  );
  console.log(`Automatic opening precision: ${formatRate(metrics.autoOpenPrecision)}`);
  console.log(`Median latency: ${metrics.medianLatencyMs.toFixed(1)} ms`);
  console.log(JSON.stringify(metrics));
}

async function evaluateModel(): Promise<void> {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { model: { type: 'string' } } });
  if (positionals[0] === undefined || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts in the package root; INIT_CWD is the directory that it was called from.
  const callerDirectory = process.env.INIT_CWD ?? process.cwd();
  const samples = readManifest(resolve(callerDirectory, positionals[0]));
  const recognizer = createNodeRecognizer(resolve(callerDirectory, values.model ?? SHIPPED_MODEL_PATH));
  await recognizer.load();

  const results: SampleResult[] = [];
  for (const { imagePath, creatureId, domain } of samples) {
    const frame = await readFrame(imagePath);
    const startTimeMs = performance.now();
    const guesses = await recognizer.recognize(frame);
    results.push({ domain, creatureId, guesses, latencyMs: performance.now() - startTimeMs });
  }
  printMetrics(computeMetrics(results));
}

evaluateModel().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
