import { rmSync } from 'node:fs';

import {
  checkAndroidPermissions,
  checkBackupRules,
  checkFoldConfigChanges,
  checkIosPermissions,
  checkMlKitRemoval,
  checkSceneSupport,
} from '@/scripts/native/configurationChecks';
import { checkAutolinking, checkModuleMembers, checkSwiftSyntax } from '@/scripts/native/moduleChecks';
import { createProjectCopy, resolveAutolinking, runPrebuild } from '@/scripts/native/nativeProject';

function runCheck(title: string, check: () => void): void {
  try {
    check();
    console.log(`PASS ${title}`);
  } catch (error) {
    console.error(`FAIL ${title}\n${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}

const projectDirectory = createProjectCopy();
try {
  runPrebuild(projectDirectory);
  const android = resolveAutolinking(projectDirectory, 'android');
  const ios = resolveAutolinking(projectDirectory, 'ios');

  runCheck('Android links the local modules and the model runtime', () => checkAutolinking(projectDirectory, android));
  runCheck('iOS links the local modules and the model runtime', () => checkAutolinking(projectDirectory, ios));
  runCheck('Kotlin, Swift and TypeScript name the same members', () => checkModuleMembers(projectDirectory));
  runCheck('The Swift sources parse', () => checkSwiftSyntax(projectDirectory));
  runCheck('Android requests only the expected permissions', () => checkAndroidPermissions(projectDirectory, android));
  runCheck('Android excludes ML Kit', () => checkMlKitRemoval(projectDirectory, android));
  runCheck('Android keeps the activity across folding', () => checkFoldConfigChanges(projectDirectory));
  runCheck('Android backs up everything but the token', () => checkBackupRules(projectDirectory));
  runCheck('iOS requests only the camera, in three languages', () => checkIosPermissions(projectDirectory));
  runCheck('iOS uses the scene life cycle', () => checkSceneSupport(projectDirectory));
} finally {
  rmSync(projectDirectory, { recursive: true });
}
