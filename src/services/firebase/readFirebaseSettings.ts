import type { FirebaseSettings } from './initializeFirebase';

function requireSetting(name: string, value: unknown): string {
  if (typeof value === 'string' && value !== '') return value;
  throw new Error(`Environment variable ${name} was not set at build time; see .env.example`);
}

// Expo inlines a variable only where the source spells out `process.env.<name>`.
export function readFirebaseSettings(): FirebaseSettings {
  return {
    apiKey: requireSetting(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireSetting(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
  };
}
