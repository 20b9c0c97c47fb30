import { createStore } from 'zustand/vanilla';

import type { AssistantEngine } from '../lib/callables/askAssistant';
import { getAccountPath } from '../lib/records/vaultPaths';
import type { VaultContext } from './VaultContext';

/** The user's consent, on this phone, to send scans and questions to the AI functions. */
export interface ConsentState {
  aiConsent: 'undecided' | 'granted' | 'declined';
  /** The consent text that the user accepted named a language model. */
  hasLanguageModelConsent: boolean;
  loadConsent: () => Promise<void>;
  setAiConsent: (
    aiConsent: 'granted' | 'declined',
    disclosedEngine?: AssistantEngine,
  ) => Promise<void>;
}

const LANGUAGE_MODEL_CONSENT = 'grantedForLanguageModel';

export function createConsentStore({ services, vaultSession }: VaultContext) {
  const storageKey = `${getAccountPath(vaultSession.uid)}/aiConsent`;

  return createStore<ConsentState>((set) => ({
    aiConsent: 'undecided',
    hasLanguageModelConsent: false,

    loadConsent: async () => {
      const storedValue = await services.keyValueStorage.getItem(storageKey);
      const hasLanguageModelConsent = storedValue === LANGUAGE_MODEL_CONSENT;
      const aiConsent = hasLanguageModelConsent ? 'granted' : storedValue;
      if (aiConsent === 'granted' || aiConsent === 'declined') {
        set({ aiConsent, hasLanguageModelConsent });
      }
    },

    setAiConsent: async (aiConsent, disclosedEngine) => {
      const hasLanguageModelConsent =
        aiConsent === 'granted' && disclosedEngine === 'languageModel';
      const storedValue = hasLanguageModelConsent ? LANGUAGE_MODEL_CONSENT : aiConsent;
      await services.keyValueStorage.setItem(storageKey, storedValue);
      set({ aiConsent, hasLanguageModelConsent });
    },
  }));
}
