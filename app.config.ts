// Expo compiles only this file; tsx lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { LANGUAGES, type Language } from './src/lib/localization/languages';
import { loadMessages } from './src/lib/localization/messages';
import { PALETTES } from './src/theme/palettes';

const APPLICATION_ID = 'app.keelbook';
const BUILD_NUMBER = 2;

// Libraries and the project template declare these. The system pickers need no storage permission.
const BLOCKED_ANDROID_PERMISSIONS = [
  'RECORD_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

function toIosLanguageTag(language: Language): string {
  return language === 'zh' ? 'zh-Hans' : language;
}

function getPermissionPrompts(language: Language) {
  const { permissions } = loadMessages(language);
  return {
    NSCameraUsageDescription: permissions.camera,
    NSPhotoLibraryUsageDescription: permissions.photos,
    NSFaceIDUsageDescription: permissions.faceId,
  };
}

const config: ExpoConfig = {
  name: 'Keelbook',
  slug: 'keelbook',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [
      toIosLanguageTag(language),
      { ios: getPermissionPrompts(language) },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    infoPlist: { ...getPermissionPrompts('en'), CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // The data key never leaves the device's keystore, so a restored backup would be unreadable.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PALETTES.dark.primary,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-local-authentication',
    'expo-secure-store',
    ['expo-localization', { supportedLocales: { ios: LANGUAGES.map(toIosLanguageTag) } }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PALETTES.light.primary },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: PALETTES.light.canvas,
        dark: { image: './assets/splash-icon.png', backgroundColor: PALETTES.dark.canvas },
      },
    ],
    ['./plugins/withAsyncStorageSize', { megabyteCount: 128 }],
  ],
};

export default config;
