import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

// The directory names match src/adapters/directories.ts. Including the whole `user` directory
// keeps user.db together with its journal, without which an interrupted write corrupts it.
const USER_DATA_RULES = { include: { $: { domain: 'file', path: 'user/' } } };

const ANDROID_RULE_FILES = {
  // Android 11 and older.
  'backup_rules.xml': { 'full-backup-content': USER_DATA_RULES },
  // Android 12 and newer.
  'data_extraction_rules.xml': {
    'data-extraction-rules': {
      'cloud-backup': USER_DATA_RULES,
      'device-transfer': USER_DATA_RULES,
    },
  },
};

const IOS_EXCLUSION_SOURCE = `    var catalogUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("catalog", isDirectory: true)
    var catalogValues = URLResourceValues()
    catalogValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: catalogUrl, withIntermediateDirectories: true)
    try? catalogUrl.setResourceValues(catalogValues)`;

const withAndroidRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [fileName, xml] of Object.entries(ANDROID_RULE_FILES)) {
        await XML.writeXMLAsync({ path: path.join(directory, fileName), xml });
      }
      return modConfig;
    },
  ]);

const withAndroidRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return modConfig;
  });

/** iOS backs up all of Documents unless native code marks a directory as excluded. */
const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-rules',
      src: modConfig.modResults.contents,
      newSrc: IOS_EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

/** Puts personal data in the device backup, and keeps the catalog and its pictures out. */
const withBackupRules: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidRuleFiles, withAndroidRuleReferences, withIosExclusion]);

export default withBackupRules;
