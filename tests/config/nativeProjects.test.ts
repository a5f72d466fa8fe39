import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const USER_DATA_RULE = '<include domain="file" path="user/"/>';
const directory = mkdtempSync(path.join(tmpdir(), 'sirebook-prebuild-'));

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(directory, relativePath), 'utf8');
}

// Generates the native projects in a copy, because introspection skips plugins that write files.
beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runExpo(['prebuild', directory, '--no-install']);
}, 180_000);

afterAll(() => rmSync(directory, { recursive: true }));

test.each([
  ['fullBackupContent', 'backup_rules', 1],
  ['dataExtractionRules', 'data_extraction_rules', 2],
])('android:%s backs up only the user directory', (attribute, resourceName, sectionCount) => {
  const rules = readGeneratedFile(`${ANDROID_RESOURCES}/xml/${resourceName}.xml`);

  expect(rules.match(/<include .*>/g)).toEqual(Array(sectionCount).fill(USER_DATA_RULE));
  expect(readGeneratedFile('android/app/src/main/AndroidManifest.xml')).toContain(
    `android:${attribute}="@xml/${resourceName}"`,
  );
});

test('iOS excludes the catalog directory from backups at launch', () => {
  expect(readGeneratedFile('ios/Sirebook/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^}]*"catalog"[^}]*isExcludedFromBackup = true/,
  );
});

test('iOS has the Spanish permission texts', () => {
  expect(readGeneratedFile('ios/Sirebook/Supporting/es.lproj/InfoPlist.strings')).toContain(
    'Sirebook usa su ubicación',
  );
});

test.each([
  `${ANDROID_RESOURCES}/mipmap-xxhdpi/ic_launcher_foreground.webp`,
  `${ANDROID_RESOURCES}/mipmap-xxhdpi/ic_launcher_monochrome.webp`,
  `${ANDROID_RESOURCES}/drawable-xxhdpi/notification_icon.png`,
  `${ANDROID_RESOURCES}/drawable-xxhdpi/splashscreen_logo.png`,
  `${ANDROID_RESOURCES}/drawable-night-xxhdpi/splashscreen_logo.png`,
  'ios/Sirebook/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'ios/Sirebook/Images.xcassets/SplashScreenLogo.imageset/dark_image@3x.png',
])('generates %s', (relativePath) => {
  expect(existsSync(path.join(directory, relativePath))).toBe(true);
});
