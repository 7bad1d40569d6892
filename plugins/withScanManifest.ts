import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** expo-camera declares this entry, which makes Play services download ML Kit's barcode scanner. */
const ML_KIT_METADATA_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

/** The camera permission implies these features, and Play would hide the app from devices without them. */
const OPTIONAL_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

function replaceByName<Element extends { $: { 'android:name'?: string } }>(
  elements: Element[] | undefined,
  replacements: Element[],
): Element[] {
  const replacedNames = replacements.map(({ $ }) => $['android:name']);
  return [...(elements ?? []).filter(({ $ }) => !replacedNames.includes($['android:name'])), ...replacements];
}

const withScanManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const mlKitRemoval = { 'android:name': ML_KIT_METADATA_NAME, 'tools:node': 'remove' };
    application['meta-data'] = replaceByName(application['meta-data'], [{ $: mlKitRemoval }]);
    manifest['uses-feature'] = replaceByName(
      manifest['uses-feature'],
      OPTIONAL_FEATURES.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' as const } })),
    );
    return manifestConfig;
  });

export default withScanManifest;
