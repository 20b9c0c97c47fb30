import isDeepEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IsoInstant } from '../lib/dates/isoDate';
import { getAccountPath } from '../lib/records/vaultPaths';
import type { SyncStatus } from '../lib/sync/SyncStatus';
import { parseJsonOrNull } from '../lib/text/parseJsonOrNull';
import type { Unsubscribe } from '../services/interfaces/device';
import { createSyncScheduler, type AttemptOutcome } from '../services/sync/createSyncScheduler';
import { getFailureStatus, isExpectedFailure } from '../services/sync/syncFailures';
import { removeUnreferencedImages } from '../services/sync/imageTransfers';
import { assertNotAborted, sendRequest } from '../services/sync/sendRequest';
import type { SyncContext } from '../services/sync/SyncContext';
import {
  listUnreadablePaths,
  syncRecords,
  type SyncCheckpoint,
} from '../services/sync/syncRecords';
import type { AccountState } from './accountStore';
import type { ImageState } from './imageStore';
import type { RecordState } from './recordStore';
import { subscribeToSyncTriggers } from './subscribeToSyncTriggers';
import type { VaultContext } from './VaultContext';

export interface SyncState {
  status: SyncStatus;
  isSyncing: boolean;
  /** The server time of the last complete pull. */
  lastSyncAt: IsoInstant | null;
  hasCompletedFirstPull: boolean;
  /** The records whose local copy or server copy cannot be decrypted. */
  unreadablePaths: readonly string[];
  loadSyncState: () => Promise<void>;
  /** Resolves after the records' sync attempt, and never rejects. Images transfer afterwards. */
  requestSync: () => Promise<void>;
  /** Syncs now and after each edit, reconnect, foreground and failure. */
  startAutomaticSync: () => Unsubscribe;
}

interface SyncDependencies {
  records: StoreApi<RecordState>;
  images: StoreApi<ImageState>;
  account: StoreApi<AccountState>;
}

export function createSyncStore(
  { services, appStores, vaultSession }: VaultContext,
  { records, images, account }: SyncDependencies,
) {
  const { keyValueStorage, remoteVault, mediaStore, random, logger } = services;
  const { localVault } = records.getState();
  const { imageVault, refreshImageCounts, transferImages, startImageQueue } = images.getState();
  const { refreshAccount } = account.getState();
  const storageKey = `${getAccountPath(vaultSession.uid)}/syncCheckpoint`;
  let checkpoint: SyncCheckpoint | null = null;

  return createStore<SyncState>((set, get) => {
    function publishUnreadablePaths() {
      const unreadablePaths = listUnreadablePaths(localVault, checkpoint);
      if (!isDeepEqual(unreadablePaths, get().unreadablePaths)) set({ unreadablePaths });
    }

    function setCheckpoint(newCheckpoint: SyncCheckpoint | null) {
      checkpoint = newCheckpoint;
      set({
        lastSyncAt: checkpoint?.serverTime ?? null,
        hasCompletedFirstPull: checkpoint !== null,
      });
      publishUnreadablePaths();
    }

    async function syncVault(signal: AbortSignal): Promise<SyncStatus> {
      await refreshImageCounts();
      if (!appStores.environment.getState().isOnline) return 'offline';
      set({ isSyncing: true });
      const context: SyncContext = {
        vaultSession,
        localVault,
        imageVault,
        remoteVault,
        random,
        signal,
        committedCopies: new Set(),
        lastCommit: null,
        confirmedVersions: [...(checkpoint?.confirmedVersions ?? [])],
        unreadableRemotePaths: new Set(),
      };
      const { serverTime } = await sendRequest(signal, () => refreshAccount(signal));
      const result = await syncRecords(context, checkpoint, serverTime);
      assertNotAborted(signal);
      await keyValueStorage.setItem(storageKey, JSON.stringify(result.checkpoint));
      setCheckpoint(result.checkpoint);

      void transferImages();
      if (result.uncommittedCount > 0) return 'failed';
      // An unreadable record may refer to any image.
      if (get().unreadablePaths.length === 0) {
        await removeUnreferencedImages(context, mediaStore, serverTime);
      }
      return 'synced';
    }

    async function attemptSync(signal: AbortSignal): Promise<AttemptOutcome> {
      const status = await syncVault(signal).catch((error: unknown) => {
        if (signal.aborted) return 'idle' as const;
        if (!isExpectedFailure(error)) logger.logError('Sync failed', error);
        return getFailureStatus(error);
      });
      set({ status, isSyncing: false });
      return status === 'synced' || status === 'offline' ? 'complete' : 'retry';
    }

    const scheduler = createSyncScheduler(attemptSync, random);
    records.subscribe(publishUnreadablePaths);

    return {
      status: 'idle',
      isSyncing: false,
      lastSyncAt: null,
      hasCompletedFirstPull: false,
      unreadablePaths: [],
      requestSync: scheduler.requestRun,

      loadSyncState: async () => {
        setCheckpoint(parseJsonOrNull<SyncCheckpoint>(await keyValueStorage.getItem(storageKey)));
      },

      startAutomaticSync: () => {
        const stopFunctions = [
          scheduler.startScheduler(),
          startImageQueue(),
          ...subscribeToSyncTriggers({ ...appStores, records }, () => void scheduler.requestRun()),
        ];
        void scheduler.requestRun();
        return () => stopFunctions.forEach((stopFunction) => stopFunction());
      },
    };
  });
}
