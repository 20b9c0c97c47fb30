import { createStore } from 'zustand/vanilla';

import { getAccountPath } from '../lib/records/vaultPaths';
import type { VaultContext } from './VaultContext';

/** The user's consent, on this phone, to send scans and questions to the AI functions. */
export interface ConsentState {
  aiConsent: 'undecided' | 'granted' | 'declined';
  loadConsent: () => Promise<void>;
  setAiConsent: (aiConsent: 'granted' | 'declined') => Promise<void>;
}

export function createConsentStore({ services, vaultSession }: VaultContext) {
  const storageKey = `${getAccountPath(vaultSession.uid)}/aiConsent`;

  return createStore<ConsentState>((set) => ({
    aiConsent: 'undecided',

    loadConsent: async () => {
      const aiConsent = await services.keyValueStorage.getItem(storageKey);
      if (aiConsent === 'granted' || aiConsent === 'declined') set({ aiConsent });
    },

    setAiConsent: async (aiConsent) => {
      await services.keyValueStorage.setItem(storageKey, aiConsent);
      set({ aiConsent });
    },
  }));
}
