import { createStore } from 'zustand/vanilla';

import type { GetAccountResponse } from '../lib/callables/callables';
import { getAccountPath } from '../lib/records/vaultPaths';
import { parseJsonOrNull } from '../lib/text/parseJsonOrNull';
import type { VaultContext } from './VaultContext';

export interface AccountState {
  /** The last `getAccount` response, cached for offline use; `null` before the first. */
  account: GetAccountResponse | null;
  loadAccount: () => Promise<void>;
  /** Calls `getAccount` and caches its response, unless `signal` was aborted meanwhile. */
  refreshAccount: (signal?: AbortSignal) => Promise<GetAccountResponse>;
}

export function createAccountStore({ services, vaultSession }: VaultContext) {
  const storageKey = `${getAccountPath(vaultSession.uid)}/account`;

  return createStore<AccountState>((set) => ({
    account: null,

    loadAccount: async () => {
      const storedJson = await services.keyValueStorage.getItem(storageKey);
      set({ account: parseJsonOrNull<GetAccountResponse>(storedJson) });
    },

    refreshAccount: async (signal) => {
      const account = await services.cloudFunctions.callFunction('getAccount', {});
      if (signal?.aborted) return account;
      await services.keyValueStorage.setItem(storageKey, JSON.stringify(account));
      set({ account });
      return account;
    },
  }));
}
