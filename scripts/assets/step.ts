import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { groupBy } from '../data/tables';

export interface BuildStep {
  /** Subdirectory of the output directory that this step owns. */
  directoryName: string;
  inputPaths: readonly string[];
  /** Writes the step's files into the empty `directory` and returns its coverage report. */
  writeFiles: (directory: string) => string | Promise<string>;
}

const FINGERPRINT_FILE = 'fingerprint.txt';
const COVERAGE_FILE = 'coverage.txt';

/** Formats a count such as "905/1025 (checkout 649, pokedex 256)" from the source name of each item. */
export function formatCoverage(sourceNames: readonly string[], totalCount: number): string {
  const counts = Object.entries(groupBy(sourceNames, (name) => name)).map(([name, items]) => `${name} ${items.length}`);
  return `${sourceNames.length}/${totalCount} (${counts.join(', ')})`;
}

/** Hashes the contents of `inputPaths` and of the build scripts. */
function computeFingerprint(inputPaths: readonly string[]): string {
  const scriptPaths = readdirSync(__dirname).map((fileName) => path.join(__dirname, fileName));
  const hash = createHash('sha256');
  for (const filePath of [...scriptPaths, path.join(__dirname, '../data/tables.ts'), ...inputPaths])
    hash.update(readFileSync(filePath));
  return hash.digest('hex');
}

/** Runs `step` unless its output is up to date, and returns its coverage. A failure keeps the previous output. */
export async function runBuildStep(step: BuildStep, outputDirectory: string): Promise<string> {
  const directory = path.join(outputDirectory, step.directoryName);
  const fingerprintPath = path.join(directory, FINGERPRINT_FILE);
  const fingerprint = computeFingerprint(step.inputPaths);

  if (!existsSync(fingerprintPath) || readFileSync(fingerprintPath, 'utf8') !== fingerprint) {
    mkdirSync(outputDirectory, { recursive: true });
    const stagingDirectory = mkdtempSync(path.join(outputDirectory, '.staging-'));
    try {
      writeFileSync(path.join(stagingDirectory, COVERAGE_FILE), await step.writeFiles(stagingDirectory));
      writeFileSync(path.join(stagingDirectory, FINGERPRINT_FILE), fingerprint);
      rmSync(directory, { recursive: true, force: true });
      renameSync(stagingDirectory, directory);
    } finally {
      rmSync(stagingDirectory, { recursive: true, force: true });
    }
  }
  return readFileSync(path.join(directory, COVERAGE_FILE), 'utf8');
}
