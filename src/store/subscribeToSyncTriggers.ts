// Sync rule 2: the events that start a sync. See docs/sync.md.
import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../services/interfaces/device';
import type { RecordState } from './recordStore';
import type { VaultContext } from './VaultContext';

type TriggerStores = VaultContext['appStores'] & { records: StoreApi<RecordState> };

export function subscribeToSyncTriggers(
  { records, environment, preferences }: TriggerStores,
  requestSync: () => void,
): Unsubscribe[] {
  return [
    records.subscribe((state, previousState) => {
      if (state.editCount !== previousState.editCount) requestSync();
    }),
    environment.subscribe((state, previousState) => {
      const hasEnteredForeground =
        state.lifecycleState === 'active' && previousState.lifecycleState !== 'active';
      if (hasEnteredForeground || state.isOnline !== previousState.isOnline) requestSync();
    }),
    preferences.subscribe((state, previousState) => {
      const wasDataSaverEnabled = previousState.preferences.isDataSaverEnabled;
      if (wasDataSaverEnabled && !state.preferences.isDataSaverEnabled) requestSync();
    }),
  ];
}
