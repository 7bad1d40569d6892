import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { findCaptures, readText, type Autolinking } from '@/scripts/native/nativeProject';

const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
const IOS_APP_DIRECTORY = 'ios/Chatterdex';

/** Maven dependencies are not inspected; Play Billing adds com.android.vending.BILLING. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

function readAppManifest(projectDirectory: string): string {
  return readText(projectDirectory, ANDROID_MAIN_DIRECTORY, 'AndroidManifest.xml');
}

/** Applies the manifest merger's rule: the union of all manifests, less what the app's manifest removes. */
export function checkAndroidPermissions(projectDirectory: string, { sourceDirectories }: Autolinking): void {
  const appManifest = readAppManifest(projectDirectory);
  const libraryManifests = sourceDirectories
    .map((directory) => join(directory, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => readText(path));
  const requested = findCaptures([appManifest, ...libraryManifests].join(), /<uses-permission[^>]*?:name="([^"]+)"/g);
  const removed = findCaptures(appManifest, /<uses-permission android:name="([^"]+)"[^>]*tools:node="remove"/g);
  assert.deepEqual(
    requested.filter((permission) => !removed.includes(permission)),
    EXPECTED_ANDROID_PERMISSIONS,
  );
}

export function checkMlKitRemoval(projectDirectory: string, { packagesBuiltFromSource }: Autolinking): void {
  assert.ok(packagesBuiltFromSource.includes('expo-camera'), "expo-camera's prebuilt library depends on ML Kit");
  assert.match(readText(projectDirectory, 'android/gradle.properties'), /^expo.camera.barcode-scanner-enabled=false$/m);
  assert.match(readAppManifest(projectDirectory), /"com.google.mlkit.vision.DEPENDENCIES" tools:node="remove"/);
}

export function checkFoldConfigChanges(projectDirectory: string): void {
  assert.match(readAppManifest(projectDirectory), /android:configChanges="[^"]*\bsmallestScreenSize\b[^"]*\bdensity\b/);
}

export function checkBackupRules(projectDirectory: string): void {
  const pattern = /android:(?:fullBackupContent|dataExtractionRules)="@xml\/(\w+)"/g;
  const resourceNames = findCaptures(readAppManifest(projectDirectory), pattern);
  assert.deepEqual(resourceNames, ['backup_rules', 'data_extraction_rules']);
  for (const resourceName of resourceNames) {
    const rules = readText(projectDirectory, ANDROID_MAIN_DIRECTORY, 'res/xml', `${resourceName}.xml`);
    assert.match(rules, /<exclude domain="sharedpref" path="SecureStore.xml"/);
    assert.doesNotMatch(rules, /<include/);
  }
}

export function checkIosPermissions(projectDirectory: string): void {
  const localizedPaths = ['en', 'es', 'it'].map((language) => `Supporting/${language}.lproj/InfoPlist.strings`);
  for (const path of ['Info.plist', ...localizedPaths]) {
    const usageKeys = findCaptures(readText(projectDirectory, IOS_APP_DIRECTORY, path), /(NS\w+UsageDescription)/g);
    assert.deepEqual(usageKeys, ['NSCameraUsageDescription'], `${path} has the usage keys [${usageKeys.join()}]`);
  }
}

export function checkSceneSupport(projectDirectory: string): void {
  assert.match(readText(projectDirectory, IOS_APP_DIRECTORY, 'Info.plist'), /UIApplicationSceneManifest/);
}
