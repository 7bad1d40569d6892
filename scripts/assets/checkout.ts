import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { CREATURE_IDS } from '../data/creatureIds';
import { PROJECT_ROOT } from './paths';
import { getErrorMessage } from './runScript';

export interface GitSource {
  url: string;
  commit: string;
  /** Top-level directory of the repository that becomes part of the checkout. */
  directoryName: string;
  /** Sparse-checkout patterns, in gitignore syntax. */
  patterns: readonly string[];
}

interface CheckoutOptions {
  shouldDownload: boolean;
  /** Defaults to `POKEAPI_DIR`. */
  configuredDirectory?: string;
  cacheDirectory?: string;
  sources?: readonly GitSource[];
  /** Limit for each git command. */
  timeoutMs?: number;
}

const POKEAPI_SOURCES: readonly GitSource[] = [
  {
    url: 'https://github.com/PokeAPI/pokeapi.git',
    commit: 'acf7a9d3a061c6865648e8dc6ce970ae664962fc',
    directoryName: 'data',
    patterns: ['/data/v2/csv/'],
  },
  {
    url: 'https://github.com/PokeAPI/sprites.git',
    commit: 'bf4c47ac82c33b330e33d98b8882d1cedb2f53e7',
    directoryName: 'sprites',
    patterns: CREATURE_IDS.map((id) => `/sprites/pokemon/${id}.png`),
  },
];
const CACHE_DIRECTORY = path.join(PROJECT_ROOT, '.cache/pokeapi');
const GIT_TIMEOUT_MS = 120_000;

export function getCsvDirectory(checkoutDirectory: string): string {
  return path.join(checkoutDirectory, 'data/v2/csv');
}

/** Fetches into a temporary directory and renames the result, so an interrupted download leaves no partial files. */
function downloadSource(source: GitSource, cacheDirectory: string, timeoutMs: number): void {
  mkdirSync(cacheDirectory, { recursive: true });
  const workDirectory = mkdtempSync(path.join(cacheDirectory, 'download-'));
  const runGit = (gitArguments: string[], input?: string): void => {
    // Explicit locations override the GIT_DIR and GIT_WORK_TREE variables that a git hook would pass down.
    execFileSync('git', ['--git-dir=.git', '--work-tree=.', ...gitArguments], {
      cwd: workDirectory,
      env: { ...process.env, GIT_TERMINAL_PROMPT: '0', GIT_INDEX_FILE: undefined },
      input,
      stdio: 'pipe',
      timeout: timeoutMs,
    });
  };
  try {
    runGit(['init', '--quiet']);
    runGit(['remote', 'add', 'origin', source.url]);
    runGit(['sparse-checkout', 'set', '--no-cone', '--stdin'], source.patterns.join('\n'));
    runGit(['fetch', '--quiet', '--depth=1', '--filter=blob:none', 'origin', source.commit]);
    runGit(['-c', 'core.autocrlf=false', 'checkout', '--quiet', 'FETCH_HEAD']);
    renameSync(path.join(workDirectory, source.directoryName), path.join(cacheDirectory, source.directoryName));
  } finally {
    rmSync(workDirectory, { recursive: true, force: true });
  }
}

/**
 * Returns the directory of the PokeAPI checkout: `configuredDirectory` if set, otherwise the cache, into which
 * `shouldDownload` first fetches the missing sources. The directory may be empty or absent; a failed download prints
 * one warning and does not throw.
 */
export function resolveCheckout({
  shouldDownload,
  configuredDirectory = process.env.POKEAPI_DIR,
  cacheDirectory = CACHE_DIRECTORY,
  sources = POKEAPI_SOURCES,
  timeoutMs = GIT_TIMEOUT_MS,
}: CheckoutOptions): string {
  if (configuredDirectory) {
    if (!existsSync(configuredDirectory))
      throw new Error(`POKEAPI_DIR is "${configuredDirectory}", which does not exist.`);
    return path.resolve(configuredDirectory);
  }
  if (!shouldDownload) return cacheDirectory;

  for (const source of sources.filter(({ directoryName }) => !existsSync(path.join(cacheDirectory, directoryName)))) {
    console.log(`Downloading ${source.url} (first run only)…`);
    try {
      downloadSource(source, cacheDirectory, timeoutMs);
    } catch (error) {
      const reason = getErrorMessage(error).trim().split('\n').pop() ?? '';
      console.warn(`Could not download ${source.url}; using the npm packages instead (${reason}).`);
      break;
    }
  }
  return cacheDirectory;
}
