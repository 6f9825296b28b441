// The native projects that Expo generates, which needs no native SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import { promisify } from 'node:util';
import plist from '@expo/plist';
import plugins from 'expo/config-plugins.js';
import { ROOT } from '../scripts/setup.js';
import { tempFolder } from '../server/testing/folders.js';

const expo = (args, cwd, env) =>
  promisify(execFile)(process.execPath, [path.join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });

let android;
let ios;
let appDelegate;

before(async () => {
  const project = tempFolder();
  for (const name of ['app.config.js', 'package.json', 'assets']) {
    cpSync(path.join(ROOT, 'mobile', name), path.join(project, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));
  await expo(['prebuild', '--no-install'], project, {
    GOOGLE_MAPS_ANDROID_KEY: '',
    GOOGLE_MAPS_IOS_KEY: 'key-from-the-environment',
  });
  const manifestFile = path.join(project, 'android/app/src/main/AndroidManifest.xml');
  android = (await plugins.XML.readXMLAsync({ path: manifestFile })).manifest;
  ios = plist.default.parse(readFileSync(path.join(project, 'ios/Twisty/Info.plist'), 'utf8'));
  appDelegate = readFileSync(path.join(project, 'ios/Twisty/AppDelegate.swift'), 'utf8');
});

test('Android asks for what guidance needs with the screen off, and nothing more', () => {
  const asked = android['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('iOS runs location and audio in the background, and says why in its own words', () => {
  assert.ok(['location', 'audio'].every((mode) => ios.UIBackgroundModes.includes(mode)));
  for (const when of ['WhenInUse', 'AlwaysAndWhenInUse', 'Always']) {
    assert.match(ios[`NSLocation${when}UsageDescription`], /^Twisty .*guid/);
  }
});

test('iOS has a text for each sensitive API that a library links', () => {
  assert.match(ios.NSMicrophoneUsageDescription, /^Twisty does not use the microphone/);
  assert.match(ios.NSMotionUsageDescription, /^Twisty does not use motion/);
});

test('iOS starts through a scene, after setting up the map', () => {
  const { UISceneConfigurations: scenes } = ios.UIApplicationSceneManifest;
  const [{ UISceneDelegateClassName }] = scenes.UIWindowSceneSessionRoleApplication;
  assert.equal(UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
  assert.match(appDelegate, /GMSServices\.provideAPIKey\("key-from-the-environment"\)/);
});

test('map keys come from the environment, and a build without one still has an entry', () => {
  assert.equal(ios.GMSApiKey, 'key-from-the-environment');
  const entry = android.application[0]['meta-data'].find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
  );
  assert.equal(entry.$['android:value'], 'no-key');
});

test('both phones open twisty:// links', () => {
  assert.ok(ios.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('twisty')));
  const filters = android.application[0].activity[0]['intent-filter'];
  assert.ok(
    filters.flatMap(({ data = [] }) => data).some(({ $ }) => $['android:scheme'] === 'twisty'),
  );
});
