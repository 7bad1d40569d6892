import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type BuildStep, runBuildStep } from '@/scripts/assets/step';

import { createTemporaryDirectory } from './temporaryDirectory';

describe('runBuildStep', () => {
  let outputDirectory: string;
  let copyStep: BuildStep;

  const readOutput = (): string => readFileSync(path.join(outputDirectory, 'copy/output.txt'), 'utf8');

  beforeEach(async () => {
    outputDirectory = createTemporaryDirectory();
    const inputPath = path.join(createTemporaryDirectory({ 'input.txt': 'first' }), 'input.txt');
    copyStep = {
      directoryName: 'copy',
      inputPaths: [inputPath],
      writeFiles(directory) {
        writeFileSync(path.join(directory, 'output.txt'), readFileSync(inputPath));
        return 'Copied';
      },
    };
    await runBuildStep(copyStep, outputDirectory);
    writeFileSync(inputPath, 'second');
  });

  it('rebuilds when an input changes', async () => {
    await runBuildStep(copyStep, outputDirectory);
    expect(readOutput()).toBe('second');
  });

  it('keeps the previous output when the step fails', async () => {
    const failingStep = { ...copyStep, writeFiles: () => Promise.reject(new Error('Disk full')) };
    await expect(runBuildStep(failingStep, outputDirectory)).rejects.toThrow('Disk full');
    expect(readOutput()).toBe('first');
  });
});
