import type { SecureStorage } from '../interfaces/storage';

interface JsonEntry<Value> {
  readValue: () => Promise<Value | null>;
  /** Rejects when the entry does not exist. */
  requireValue: () => Promise<Value>;
  writeValue: (value: Value) => Promise<void>;
  removeValue: () => Promise<void>;
}

/** Returns typed access to one key of the secure store or of AsyncStorage. */
export function createJsonEntry<Value>(storage: SecureStorage, key: string): JsonEntry<Value> {
  const readValue = async () => JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;

  return {
    readValue,
    requireValue: async () => {
      const value = await readValue();
      if (value === null) throw new Error(`No value is stored under key ${key}`);
      return value;
    },
    writeValue: (value) => storage.setItem(key, JSON.stringify(value)),
    removeValue: () => storage.removeItem(key),
  };
}
