import { execFileSync } from 'node:child_process';

import { expect, it } from 'vitest';

import { MOBILE_DIRECTORY } from '../expoCli';

function resolveConfig(apiUrl) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

const config = resolveConfig('https://api.example.org');
const { android, ios } = config._internal.modResults;

function listAndroidPermissions(isBlocked) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

it('asks Android for coarse foreground location, and only for permissions that the app uses', () => {
  expect(listAndroidPermissions(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'INTERNET',
    'READ_CALENDAR',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

it.each([
  'ACCESS_FINE_LOCATION',
  'ACTIVITY_RECOGNITION',
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
])("blocks %s, which a library's own manifest adds", (permission) => {
  expect(listAndroidPermissions(true)).toContain(permission);
});

it('asks iOS only for permissions that the app uses', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('asks iOS for reduced location accuracy', () => {
  expect(ios.infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
});

it.each([
  ['Name', true],
  ['EmailAddress', true],
  ['CoarseLocation', false],
])('declares %s in the iOS privacy manifest with linked = %s', (dataType, isLinked) => {
  expect(config.ios.privacyManifests.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: isLinked,
      NSPrivacyCollectedDataTypeTracking: false,
    }),
  );
});

it('refuses to build without an API address', () => {
  expect(() => resolveConfig('')).toThrow();
});
