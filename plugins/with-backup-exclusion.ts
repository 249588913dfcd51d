import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions launchOptions[^{]*\{\n/;

// AsyncStorage excludes its own directory, and the key is stored for this device only.
const SWIFT_EXCLUSION = `    var databaseDirectory = URL.documentsDirectory.appending(path: "SQLite")
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? databaseDirectory.setResourceValues(resourceValues)

`;

const RULES_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

const withIcloudExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(SWIFT_EXCLUSION)) return mod;
    if (!LAUNCH_METHOD_PATTERN.test(contents)) {
      throw new Error(`${mod.modResults.path} has no match for ${LAUNCH_METHOD_PATTERN}`);
    }
    mod.modResults.contents = contents.replace(LAUNCH_METHOD_PATTERN, `$&${SWIFT_EXCLUSION}`);
    return mod;
  });

/** From Android 12, `allowBackup: false` no longer stops device-to-device transfer. These rules do. */
const withExtractionRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RULES_NAME}.xml`), RULES_XML);
      return mod;
    },
  ]);

const withExtractionRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });

const withBackupExclusion: ConfigPlugin = (config) =>
  withPlugins(config, [withIcloudExclusion, withExtractionRulesFile, withExtractionRulesAttribute]);

export default withBackupExclusion;
