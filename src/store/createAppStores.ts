import type { StoreApi } from 'zustand/vanilla';

import type { AppServices } from '../services/AppServices';
import { createEnvironmentStore, type EnvironmentState } from './environmentStore';
import { createLockStore, type LockState } from './lockStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createSessionStore, type SessionState } from './sessionStore';

export interface AppStates {
  environment: EnvironmentState;
  preferences: PreferencesState;
  session: SessionState;
  lock: LockState;
}

/** The stores that exist from launch, before a vault is open. */
export type AppStores = { [Name in keyof AppStates]: StoreApi<AppStates[Name]> };

export function createAppStores(services: AppServices): AppStores {
  const environment = createEnvironmentStore(services);
  const preferences = createPreferencesStore(services);
  const session = createSessionStore(services, { preferences });
  const lock = createLockStore(services, { session, environment });
  return { environment, preferences, session, lock };
}

/** Reads the local data that the first screen needs. It makes no network request. */
export async function loadAppStores({ preferences, session, lock }: AppStores): Promise<void> {
  await Promise.all([preferences.getState().loadPreferences(), session.getState().loadSession()]);
  await lock.getState().loadLockSettings();
}
