import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { version } from '@/package.json';

const PROJECT_FILES = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'constants',
  'plugins',
];

let projectDirectory;

const readGenerated = (file) => readFileSync(path.join(projectDirectory, file), 'utf8');
const readManifest = () => readGenerated('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readGenerated('ios/Vooluvaht/Info.plist');

// Prebuild only writes project files from Expo's template, so it needs neither platform's SDK.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'vooluvaht-prebuild-'));
  for (const file of PROJECT_FILES) {
    cpSync(file, path.join(projectDirectory, file), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('Android backups are off', () => {
  expect(readManifest()).toContain('android:allowBackup="false"');
});

test('Android device transfer excludes the database', () => {
  expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  expect(readGenerated('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
    /<device-transfer>.*domain="file"/,
  );
});

test("the app's Android manifest asks only for the network and vibration", () => {
  const requested = readManifest()
    .match(/<uses-permission[^>]+>/g)
    .filter((tag) => !tag.includes('tools:node="remove"'));
  expect(requested.map((tag) => /permission\.(\w+)/.exec(tag)[1])).toEqual(['INTERNET', 'VIBRATE']);
});

test("Android's push permission is blocked", () => {
  expect(readManifest()).toMatch(/c2dm\.permission\.RECEIVE" tools:node="remove"/);
});

test('iOS excludes the database directory from backups at launch', () => {
  expect(readGenerated('ios/Vooluvaht/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^}]+"SQLite"[^}]+isExcludedFromBackup = true/,
  );
});

test('iOS declares no permission and no push entitlement', () => {
  expect(readInfoPlist()).not.toMatch(/UsageDescription|remote-notification/);
  expect(readGenerated('ios/Vooluvaht/Vooluvaht.entitlements')).not.toContain('aps-environment');
});

test('iOS permits the background task', () => {
  expect(readInfoPlist()).toContain('BGTaskSchedulerPermittedIdentifiers');
});

test('both platforms declare the three languages', () => {
  expect(readInfoPlist()).toMatch(/CFBundleLocalizations.+>et<.+>ru<.+>en</s);
  expect(readGenerated('android/app/src/main/res/xml/locales_config.xml')).toMatch(
    /"et".+"ru".+"en"/s,
  );
});

test('both platforms take the version from package.json', () => {
  expect(readInfoPlist()).toContain(`<string>${version}</string>`);
  expect(readGenerated('android/app/build.gradle')).toContain(`versionName "${version}"`);
});
