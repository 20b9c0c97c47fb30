import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../interfaces/storage';

// `requireAuthentication` is not set: it has no passcode fallback, and a change of the enrolled
// biometrics would destroy the data key.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const expoSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
