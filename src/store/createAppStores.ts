import type { StoreApi } from 'zustand/vanilla';

import type { AppServices } from '../services/AppServices';
import { createEnvironmentStore, type EnvironmentState } from './environmentStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';

export interface AppStates {
  environment: EnvironmentState;
  preferences: PreferencesState;
}

/** The stores that exist from launch, before a vault is open. */
export type AppStores = { [Name in keyof AppStates]: StoreApi<AppStates[Name]> };

export function createAppStores(services: AppServices): AppStores {
  return {
    environment: createEnvironmentStore(services),
    preferences: createPreferencesStore(services),
  };
}
