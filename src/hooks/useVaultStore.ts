import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { VaultStates, VaultStores } from '../store/createVaultStores';
import { useRequiredContext } from './useRequiredContext';

export const VaultStoresContext = createContext<VaultStores | null>(null);

export function useVaultStores(): VaultStores {
  return useRequiredContext(VaultStoresContext, 'VaultStoresContext');
}

/** Subscribes to one field: `useVaultStore('sync', (state) => state.status)`. */
export function useVaultStore<Name extends keyof VaultStates, Selection>(
  storeName: Name,
  selector: (state: VaultStates[Name]) => Selection,
): Selection {
  const store: StoreApi<VaultStates[Name]> = useVaultStores()[storeName];
  return useStore(store, selector);
}
