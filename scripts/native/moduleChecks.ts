import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join, relative } from 'node:path';

import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { findCaptures, findFiles, readText, type Autolinking } from '@/scripts/native/nativeProject';

const MODEL_RUNTIME_PACKAGES = ['react-native-fast-tflite', 'react-native-nitro-modules'];

/** The module name, methods, constants and event names in a Kotlin or Swift module definition. */
const NATIVE_MEMBER_PATTERN = /(?:\b(?:Name|AsyncFunction|Constant)\(|(?:_EVENT|Event) = )"(\w+)"/g;
/** The same in `index.ts`: the members of the declared class, and the argument of `requireNativeModule`. */
const DECLARED_MEMBER_PATTERN = /(?:^ {2}(?:readonly )?|\(')(\w+)(?=[(:'])/gm;

function getModuleNames(projectDirectory: string): string[] {
  const entries = readdirSync(join(projectDirectory, 'modules'), { withFileTypes: true });
  return entries.filter((entry) => entry.isDirectory()).map(({ name }) => name);
}

export function checkAutolinking(projectDirectory: string, { packageNames }: Autolinking): void {
  const expectedNames = [...getModuleNames(projectDirectory), ...MODEL_RUNTIME_PACKAGES];
  const missingNames = expectedNames.filter((name) => !packageNames.includes(name));
  assert.deepEqual(missingNames, [], `Not autolinked: ${missingNames.join(', ')}`);
}

export function checkModuleMembers(projectDirectory: string): void {
  for (const moduleName of getModuleNames(projectDirectory)) {
    const moduleDirectory = join(projectDirectory, 'modules', moduleName);
    const declaration = readText(moduleDirectory, 'index.ts').split('declare class')[1] ?? '';
    const declaredMembers = findCaptures(declaration, DECLARED_MEMBER_PATTERN);
    for (const extension of ['.kt', '.swift']) {
      const source = findFiles(moduleDirectory, extension).map((path) => readText(path));
      const members = findCaptures(source.join('\n'), NATIVE_MEMBER_PATTERN);
      const message = `${moduleName}: *${extension} defines ${members.join()}; index.ts declares ${declaredMembers.join()}`;
      assert.deepEqual(members, declaredMembers, message);
    }
  }
}

/** Returns the line numbers at which the parser skipped text or inserted a missing token, which has no text. */
function findErrorLines(node: SgNode): number[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node.range().start.line + 1];
  return node.children().flatMap(findErrorLines);
}

function parseSwift(source: string): SgNode {
  // The grammar lacks the `_version` argument of `canImport`.
  return parse('swift', source.replaceAll(/, _version: [\d.]+/g, '')).root();
}

export function checkSwiftSyntax(projectDirectory: string): void {
  registerDynamicLanguage({ swift: swiftLanguage });
  const errorLocations = findFiles(join(projectDirectory, 'modules'), '.swift').flatMap((path) =>
    findErrorLines(parseSwift(readText(path))).map((line) => `${relative(projectDirectory, path)}:${line}`),
  );
  assert.deepEqual(errorLocations, [], `Swift syntax errors at ${errorLocations.join(', ')}`);
}
