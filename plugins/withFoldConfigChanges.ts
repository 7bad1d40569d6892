import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** What changes when the app moves between the inner and outer displays, or the user resizes text. */
const FOLD_CONFIG_CHANGES = [
  'orientation',
  'screenSize',
  'smallestScreenSize',
  'screenLayout',
  'density',
  'fontScale',
  'fontWeightAdjustment',
];

/** Keeps the activity alive across folding. Recreating it would also shut down the speech engine. */
const withFoldConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const declaredChanges = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [...new Set([...declaredChanges, ...FOLD_CONFIG_CHANGES])].join('|');
    return manifestConfig;
  });

export default withFoldConfigChanges;
