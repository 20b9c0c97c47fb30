import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { AppStates, AppStores } from '../store/createAppStores';
import { useRequiredContext } from './useRequiredContext';

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext, 'AppStoresContext');
}

/** Subscribes to one field: `useAppStore('environment', (state) => state.isOnline)`. */
export function useAppStore<Name extends keyof AppStates, Selection>(
  storeName: Name,
  selector: (state: AppStates[Name]) => Selection,
): Selection {
  const store: StoreApi<AppStates[Name]> = useAppStores()[storeName];
  return useStore(store, selector);
}
