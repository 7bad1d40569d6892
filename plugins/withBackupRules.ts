import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

// Without an <include>, Android backs up everything else: the SQLite database and AsyncStorage.
// The token is encrypted with a key that stays on the device, so a restored copy would be unreadable.
const TOKEN_EXCLUSION = '<exclude domain="sharedpref" path="SecureStore.xml" />';

const RULE_FILES = [
  {
    // Android 11 and earlier
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: `<full-backup-content>${TOKEN_EXCLUSION}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${TOKEN_EXCLUSION}</cloud-backup>
  <device-transfer>${TOKEN_EXCLUSION}</device-transfer>
</data-extraction-rules>`,
  },
];

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const outputDirectory = join(projectConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(outputDirectory, { recursive: true });
      for (const { resourceName, xml } of RULE_FILES) {
        await writeFile(join(outputDirectory, `${resourceName}.xml`), `${xml}\n`);
      }
      return projectConfig;
    },
  ]);

/** Replaces expo-secure-store's Android backup rules, which leave the user's data out. */
const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const { attribute, resourceName } of RULE_FILES) application.$[attribute] = `@xml/${resourceName}`;
    return manifestConfig;
  });

export default withBackupRules;
