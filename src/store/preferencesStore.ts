import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '../lib/async/createSerialQueue';
import { DEFAULT_PREFERENCES, type Preferences } from '../lib/preferences/preferences';
import { parseJsonOrNull } from '../lib/text/parseJsonOrNull';
import type { AppServices } from '../services/AppServices';

export interface PreferencesState {
  preferences: Preferences;
  loadPreferences: () => Promise<void>;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

const STORAGE_KEY = 'preferences';

export function createPreferencesStore({ keyValueStorage }: Pick<AppServices, 'keyValueStorage'>) {
  const enqueueWrite = createSerialQueue();

  return createStore<PreferencesState>((set, get) => ({
    preferences: DEFAULT_PREFERENCES,

    loadPreferences: async () => {
      const storedJson = await keyValueStorage.getItem(STORAGE_KEY);
      set({
        preferences: {
          ...DEFAULT_PREFERENCES,
          ...parseJsonOrNull<Partial<Preferences>>(storedJson),
        },
      });
    },

    updatePreferences: (changes) =>
      enqueueWrite(async () => {
        const preferences = { ...get().preferences, ...changes };
        await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
        set({ preferences });
      }),
  }));
}
