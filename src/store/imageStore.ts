import { createStore, type StoreApi } from 'zustand/vanilla';

import { createUuid } from '../lib/crypto/createUuid';
import type { ImageSizes } from '../lib/images/imageSizes';
import { listIntactImageSizes, listKnownImageIds } from '../lib/sync/planImageTasks';
import {
  createImageQueue,
  type ImageQueue,
  type ImageQueueCounts,
} from '../services/sync/createImageQueue';
import { removeUploadedImages } from '../services/sync/imageTransfers';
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
  listImageSizes: () => Promise<ImageSizes>;
  /** Deletes images that `saveImage` wrote for a record whose save then failed. */
  discardImages: (imageIds: readonly string[]) => Promise<void>;
  /** Removes every image of this account from the `MediaStore`, then runs `deleteAccount`. */
  removeRemoteImages: (deleteAccount: () => Promise<unknown>) => Promise<void>;
}

export function createImageStore(
  { services, appStores, vaultSession }: VaultContext,
  { records }: { records: StoreApi<RecordState> },
) {
  const { mediaStore, random } = services;
  const { localVault } = records.getState();
  const imageVault = createImageVault(services, vaultSession);
  let isTransferSuspended = false;

  return createStore<ImageState>((set, get) => ({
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
        !isTransferSuspended &&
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
      try {
        return (await imageVault.readImage(imageId))?.bytes ?? null;
      } catch (error) {
        // Downloads the image again if the read has flagged it as corrupt.
        void get().transferImages();
        throw error;
      }
    },

    listImageSizes: async () => listIntactImageSizes(await imageVault.getInventory()),

    discardImages: async (imageIds) => {
      await Promise.all(imageIds.map(imageVault.deleteImage));
    },

    removeRemoteImages: async (deleteAccount) => {
      // Until the account is deleted, a sync would upload the removed images again.
      isTransferSuspended = true;
      try {
        // An upload in progress must end before its image is removed.
        await get().transferImages();
        const imageIds = listKnownImageIds(
          localVault.listCopies(),
          await imageVault.getInventory(),
        );
        if (mediaStore) await removeUploadedImages({ imageVault, mediaStore }, imageIds);
        await deleteAccount();
      } finally {
        isTransferSuspended = false;
      }
    },
  }));
}
