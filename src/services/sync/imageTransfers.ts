// Sync rule 8: image uploads, downloads and removal. See docs/sync.md.
import { runWithTimeout } from '../../lib/async/runWithTimeout';
import { DecryptionError } from '../../lib/crypto/envelope';
import type { IsoInstant } from '../../lib/dates/isoDate';
import { planImageCleanup } from '../../lib/sync/planImageTasks';
import { IMAGE_REQUEST_TIMEOUT_MS, RECORD_REQUEST_TIMEOUT_MS } from '../../lib/sync/syncTiming';
import type { MediaStore } from '../interfaces/MediaStore';
import type { ImageVault } from '../vault/createImageVault';
import { sendRequest } from './sendRequest';
import type { SyncContext } from './SyncContext';

export interface TransferContext {
  imageVault: ImageVault;
  mediaStore: MediaStore;
  signal: AbortSignal;
}

export async function uploadImage(
  { imageVault, mediaStore, signal }: TransferContext,
  imageId: string,
) {
  // The read authenticates the file, so that a corrupt one cannot replace an intact upload.
  const image = await imageVault.readImage(imageId);
  if (!image) throw new Error(`The file of image ${imageId} is missing`);
  await sendRequest(
    signal,
    () => mediaStore.put(imageId, image.envelope),
    IMAGE_REQUEST_TIMEOUT_MS,
  );
  await imageVault.updateSyncStates([imageId], { isUploaded: true });
}

/** `absent`: the other device has not uploaded the image yet, or it has been removed. */
export async function downloadImage(
  { imageVault, mediaStore, signal }: TransferContext,
  imageId: string,
): Promise<'downloaded' | 'absent' | 'unreadable'> {
  // The native cipher also fails for lack of memory, so a file flagged as corrupt may be intact.
  if (await imageVault.readImage(imageId).catch(() => null)) return 'downloaded';

  const envelope = await sendRequest(
    signal,
    () => mediaStore.get(imageId),
    IMAGE_REQUEST_TIMEOUT_MS,
  );
  if (!envelope) return 'absent';
  try {
    await imageVault.decryptImage(imageId, envelope);
  } catch (error) {
    if (error instanceof DecryptionError) return 'unreadable';
    throw error;
  }
  // The state is written first, because a file without a state is queued for upload.
  await imageVault.updateSyncStates([imageId], { isUploaded: true });
  await imageVault.writeEnvelope(imageId, envelope);
  return 'downloaded';
}

/** Must follow a complete pull at `serverTime`, so that the references of all devices are known. */
export async function removeUnreferencedImages(
  { localVault, imageVault, signal }: SyncContext,
  mediaStore: MediaStore | null,
  serverTime: IsoInstant,
) {
  const inventory = await imageVault.getInventory();
  const plan = planImageCleanup(localVault.listCopies(), inventory, serverTime);
  // Another device may have removed an image from the MediaStore while it was unreferenced.
  await imageVault.updateSyncStates(plan.newlyReferencedIds, {
    unreferencedSince: null,
    isUploaded: false,
  });
  await imageVault.updateSyncStates(plan.newlyUnreferencedIds, { unreferencedSince: serverTime });
  for (const imageId of plan.expiredIds) {
    if (mediaStore) await sendRequest(signal, () => mediaStore.remove(imageId));
    await imageVault.deleteImage(imageId);
  }
}

/** Removes `imageIds` from the `MediaStore` only. A later sync uploads them again. */
export async function removeUploadedImages(
  { imageVault, mediaStore }: Omit<TransferContext, 'signal'>,
  imageIds: readonly string[],
) {
  for (const imageId of imageIds) {
    await imageVault.updateSyncStates([imageId], { isUploaded: false });
    await runWithTimeout('MediaStore.remove', RECORD_REQUEST_TIMEOUT_MS, () =>
      mediaStore.remove(imageId),
    );
  }
}
