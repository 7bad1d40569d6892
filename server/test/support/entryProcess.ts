import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { onTestFinished } from 'vitest';
import { createApiClient } from './apiClient.ts';
import { waitUntil } from './fixtures.ts';

const TSX_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Runs an entry point with only `variables` set, in a temporary directory that holds only `files`. */
export function spawnEntry(
  entryPath: string,
  variables: Record<string, string>,
  files: Record<string, string | Buffer> = {},
) {
  const workingDirectory = mkdtempSync(join(tmpdir(), 'chatterdex-'));
  for (const [name, content] of Object.entries(files)) writeFileSync(join(workingDirectory, name), content);
  const entryFile = fileURLToPath(new URL(`../../${entryPath}`, import.meta.url));
  const child = spawn(process.execPath, ['--import', TSX_URL, entryFile], {
    cwd: workingDirectory,
    env: { HOST: '127.0.0.1', PORT: '0', ...variables },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await result;
    rmSync(workingDirectory, { recursive: true });
  });

  const waitForOutput = (text: string) => waitUntil(() => output.includes(text));
  return {
    child,
    result,
    waitForOutput,
    async connect() {
      await waitForOutput('Listening');
      return createApiClient(Number(/"port":(\d+)/.exec(output)?.[1]));
    },
  };
}
