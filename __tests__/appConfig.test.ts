import { execFileSync } from 'node:child_process';

import { loadMessages } from '../src/lib/localization/messages';

// The configuration after the plugins have been applied to the native project templates.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

it('declares only the Android permissions that the app uses', () => {
  const permissionNames = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(permissionNames.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

it('disables Android Auto Backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('raises the AsyncStorage size limit on Android', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '128',
  });
});

it('has no microphone prompt on iOS', () => {
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});

it('uses the English permission prompts as the iOS defaults', () => {
  expect(ios.infoPlist).toMatchObject(config.locales.en.ios);
});

it('takes a localized permission prompt from the messages of its language', () => {
  expect(config.locales['zh-Hans'].ios.NSCameraUsageDescription).toBe(
    loadMessages('zh').permissions.camera,
  );
});
