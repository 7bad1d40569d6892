import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import * as v from 'valibot';

const REPOSITORY_ROOT = join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'modules', 'assets/images', 'assets/locales'];

export type NativePlatform = 'android' | 'ios';

const expoModuleSchema = v.object({
  packageName: v.string(),
  projects: v.optional(v.array(v.object({ sourceDir: v.string() })), []),
});
const expoModulesSchema = v.object({
  modules: v.array(expoModuleSchema),
  configuration: v.optional(v.object({ buildFromSource: v.optional(v.array(v.string()), []) }), {}),
});

const librarySchema = v.object({
  platforms: v.record(v.string(), v.nullable(v.object({ sourceDir: v.optional(v.string()) }))),
});
const librariesSchema = v.object({ dependencies: v.record(v.string(), librarySchema) });

export interface Autolinking {
  packageNames: string[];
  /** Android only. */
  sourceDirectories: string[];
  /** Android only: the Expo modules that Gradle compiles instead of using their prebuilt library. */
  packagesBuiltFromSource: string[];
}

function runTool(projectDirectory: string, toolArguments: string[]): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync('npx', toolArguments, { cwd: projectDirectory, env, encoding: 'utf8', stdio: 'pipe' });
}

/** Copies the inputs of `expo prebuild` to a temporary directory, so that the working tree stays untouched. */
export function createProjectCopy(): string {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'chatterdex-native-'));
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(REPOSITORY_ROOT, path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  return projectDirectory;
}

export function runPrebuild(projectDirectory: string): void {
  runTool(projectDirectory, ['expo', 'prebuild', '--no-install']);
}

export function resolveAutolinking(projectDirectory: string, platform: NativePlatform): Autolinking {
  const runAutolinking = (command: string, platformName: string): unknown =>
    JSON.parse(runTool(projectDirectory, ['expo-modules-autolinking', command, '--platform', platformName, '--json']));

  const expo = v.parse(expoModulesSchema, runAutolinking('resolve', platform === 'ios' ? 'apple' : platform));
  const { dependencies } = v.parse(librariesSchema, runAutolinking('react-native-config', platform));
  const libraries = Object.entries(dependencies).filter(([, { platforms }]) => platforms[platform]);
  return {
    packageNames: [...expo.modules.map(({ packageName }) => packageName), ...libraries.map(([name]) => name)],
    sourceDirectories: [
      ...expo.modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
      ...libraries.flatMap(([, { platforms }]) => platforms[platform]?.sourceDir ?? []),
    ],
    packagesBuiltFromSource: expo.configuration.buildFromSource,
  };
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), 'utf8');
}

export function findFiles(directory: string, extension: string): string[] {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return paths.filter((path) => path.endsWith(extension)).map((path) => join(directory, path));
}

/** Returns the sorted, distinct values of the first capture group of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].flatMap((match) => match[1] ?? []))].sort();
}
