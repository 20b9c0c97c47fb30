import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';

// expo-secure-store rejects any other key.
const KEY_PATTERN = /^[\w.-]+$/;

function validateKey(key: string): string {
  if (!KEY_PATTERN.test(key)) throw new Error(`Key "${key}" does not match ${KEY_PATTERN}`);
  return key;
}

export function createFakeSecureStorage() {
  const { entries, getItem, setItem, removeItem } = createFakeKeyValueStorage();
  return {
    entries,
    getItem: async (key: string) => getItem(validateKey(key)),
    setItem: async (key: string, value: string) => setItem(validateKey(key), value),
    removeItem: async (key: string) => removeItem(validateKey(key)),
  };
}
