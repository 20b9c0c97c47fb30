export function createFakeKeyValueStorage() {
  const entries = new Map<string, string>();
  const getValue = (key: string) => entries.get(key) ?? null;

  return {
    entries,
    getItem: async (key: string) => getValue(key),
    setItem: async (key: string, value: string) => {
      entries.set(key, value);
    },
    removeItem: async (key: string) => {
      entries.delete(key);
    },
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys: readonly string[]) => keys.map((key) => [key, getValue(key)] as const),
    multiSet: async (newEntries: [string, string][]) =>
      newEntries.forEach(([key, value]) => entries.set(key, value)),
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => entries.delete(key)),
  };
}
