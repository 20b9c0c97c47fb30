import { createStore, type StoreApi } from 'zustand/vanilla';

import { runWithTimeout } from '../lib/async/runWithTimeout';
import { createUuid } from '../lib/crypto/createUuid';
import { listKnownImageIds } from '../lib/sync/planImageTasks';
import { RECORD_REQUEST_TIMEOUT_MS } from '../lib/sync/syncTiming';
import {
  createImageQueue,
  type ImageQueue,
  type ImageQueueCounts,
} from '../services/sync/createImageQueue';
import { createImageVault, type ImageVault } from '../services/vault/createImageVault';
import type { RecordState } from './recordStore';
import type { VaultContext } from './VaultContext';

export interface ImageState extends ImageQueue, ImageQueueCounts {
  /** Increases when a download makes an image available, so that a view can read it again. */
  downloadCount: number;
  /** For the sync store. Screens use the actions below. */
  imageVault: ImageVault;
  /** Encrypts a JPEG or PDF to a new file, queues its upload and resolves to its id. */
  saveImage: (bytes: Uint8Array) => Promise<string>;
  /** Resolves to the decrypted bytes, or to `null` when the image is not on this phone. */
  readImage: (imageId: string) => Promise<Uint8Array | null>;
  /** Resolves to the plaintext size of each image on this phone, by id, without decrypting. */
  listImageSizes: () => Promise<ReadonlyMap<string, number>>;
  /** Deletes images that `saveImage` wrote for a record whose save then failed. */
  discardImages: (imageIds: readonly string[]) => Promise<void>;
  /** Removes every image of this account from the `MediaStore`, for account deletion. */
  removeRemoteImages: () => Promise<void>;
}

export function createImageStore(
  { services, appStores, vaultSession }: VaultContext,
  { records }: { records: StoreApi<RecordState> },
) {
  const { mediaStore, random } = services;
  const { localVault } = records.getState();
  const imageVault = createImageVault(services, vaultSession);

  return createStore<ImageState>((set) => ({
    downloadCount: 0,
    pendingUploadCount: 0,
    pendingDownloadCount: 0,
    unavailableImageCount: 0,
    imageVault,

    ...createImageQueue({
      services,
      localVault,
      imageVault,
      isTransferAllowed: () =>
        appStores.environment.getState().isOnline &&
        !appStores.preferences.getState().preferences.isDataSaverEnabled,
      onCountsChange: set,
      onDownload: () => set(({ downloadCount }) => ({ downloadCount: downloadCount + 1 })),
    }),

    saveImage: async (bytes) => {
      const imageId = createUuid(random);
      await imageVault.writeEnvelope(imageId, await imageVault.encryptImage(imageId, bytes));
      return imageId;
    },

    readImage: async (imageId) => {
      const envelope = await imageVault.readEnvelope(imageId);
      return envelope && imageVault.decryptImage(imageId, envelope);
    },

    listImageSizes: async () => new Map((await imageVault.getInventory()).byteCounts),

    discardImages: async (imageIds) => {
      await Promise.all(imageIds.map(imageVault.deleteImage));
    },

    removeRemoteImages: async () => {
      if (!mediaStore) return;
      const imageIds = listKnownImageIds(localVault.listCopies(), await imageVault.getInventory());
      for (const imageId of imageIds) {
        // If the account deletion then fails, the next sync uploads the image again.
        await imageVault.updateSyncStates([imageId], { isUploaded: false });
        await runWithTimeout('MediaStore.remove', RECORD_REQUEST_TIMEOUT_MS, () =>
          mediaStore.remove(imageId),
        );
      }
    },
  }));
}
