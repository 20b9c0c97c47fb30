import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../services/interfaces/device';
import type { SyncState } from './syncStore';
import type { VaultContext } from './VaultContext';

export interface PushState {
  registration: 'none' | 'pending' | 'complete';
  /** Registers after a successful sync, which proves the sign-in, and syncs on each message. */
  startPushMessaging: () => Unsubscribe;
}

export function createPushStore(
  { services: { push, logger } }: VaultContext,
  { sync }: { sync: StoreApi<SyncState> },
) {
  return createStore<PushState>((set, get) => {
    async function registerDevice() {
      if (!push || get().registration !== 'none') return;
      set({ registration: 'pending' });
      try {
        await push.register();
        set({ registration: 'complete' });
      } catch (error) {
        logger.logError('Push registration failed', error);
        set({ registration: 'none' });
      }
    }

    return {
      registration: 'none',

      startPushMessaging: () => {
        const unsubscribeMessages = push?.onMessage(() => void sync.getState().requestSync());
        const unsubscribeSync = sync.subscribe((state, previousState) => {
          if (state.lastSyncAt !== previousState.lastSyncAt) void registerDevice();
        });
        return () => {
          unsubscribeMessages?.();
          unsubscribeSync();
        };
      },
    };
  });
}
