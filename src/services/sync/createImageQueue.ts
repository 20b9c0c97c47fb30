// Sync rule 8: images transfer one at a time. See docs/sync.md.
import { planImageTransfers } from '../../lib/sync/planImageTasks';
import type { AppServices } from '../AppServices';
import type { Unsubscribe } from '../interfaces/device';
import type { ImageVault } from '../vault/createImageVault';
import type { LocalVault } from '../vault/createLocalVault';
import { createSyncScheduler, type AttemptOutcome } from './createSyncScheduler';
import { downloadImage, uploadImage, type TransferContext } from './imageTransfers';

export interface ImageQueueCounts {
  /** The number of images that exist only on this phone. */
  pendingUploadCount: number;
  pendingDownloadCount: number;
  /** The number of images that neither this phone nor the `MediaStore` could supply. */
  unavailableImageCount: number;
}

export interface ImageQueue {
  /** Resolves when the queue is empty, is suspended or has failed. Never rejects. */
  transferImages: () => Promise<void>;
  refreshImageCounts: () => Promise<void>;
  startImageQueue: () => Unsubscribe;
}

interface ImageQueueOptions {
  services: Pick<AppServices, 'mediaStore' | 'random'>;
  localVault: LocalVault;
  imageVault: ImageVault;
  isTransferAllowed: () => boolean;
  onCountsChange: (counts: ImageQueueCounts) => void;
  onDownload: () => void;
}

// Limits the data that one run spends on a MediaStore that rejects every transfer.
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** The queue is derived from the records and the files, so it resumes after a restart. */
export function createImageQueue(options: ImageQueueOptions): ImageQueue {
  const { services, localVault, imageVault } = options;
  const { mediaStore, random } = services;
  let uploadIds = new Set<string>();
  let downloadIds = new Set<string>();
  const failedDownloads = new Map<string, 'absent' | 'unreadable'>();
  const failureCounts = new Map<string, number>();
  const getFailureCount = (imageId: string) => failureCounts.get(imageId) ?? 0;

  function publishCounts() {
    const unavailableImageCount = mediaStore ? failedDownloads.size : downloadIds.size;
    options.onCountsChange({
      pendingUploadCount: uploadIds.size,
      pendingDownloadCount: downloadIds.size - unavailableImageCount,
      unavailableImageCount,
    });
  }

  async function refreshImageCounts() {
    const inventory = await imageVault.getInventory();
    const plan = planImageTransfers(localVault.listCopies(), inventory);
    uploadIds = new Set(plan.uploadIds);
    downloadIds = new Set(plan.downloadIds);
    for (const imageId of failedDownloads.keys()) {
      if (!downloadIds.has(imageId)) failedDownloads.delete(imageId);
    }
    publishCounts();
  }

  async function transferImage(context: TransferContext, imageId: string) {
    if (uploadIds.has(imageId)) {
      await uploadImage(context, imageId);
      uploadIds.delete(imageId);
    } else if (downloadIds.has(imageId) && failedDownloads.get(imageId) !== 'unreadable') {
      const result = await downloadImage(context, imageId);
      if (result === 'downloaded') {
        downloadIds.delete(imageId);
        failedDownloads.delete(imageId);
        options.onDownload();
      } else if (downloadIds.has(imageId)) {
        failedDownloads.set(imageId, result);
      }
    }
    publishCounts();
  }

  async function transferQueuedImages(signal: AbortSignal): Promise<AttemptOutcome> {
    await refreshImageCounts();
    let outcome: AttemptOutcome = 'complete';
    let consecutiveFailureCount = 0;
    // An image that has failed is tried last, so that it does not block the others.
    const imageIds = [...uploadIds, ...downloadIds].sort(
      (firstId, secondId) => getFailureCount(firstId) - getFailureCount(secondId),
    );
    for (const imageId of imageIds) {
      if (!mediaStore || signal.aborted || !options.isTransferAllowed()) return 'complete';
      try {
        await transferImage({ imageVault, mediaStore, signal }, imageId);
        consecutiveFailureCount = 0;
      } catch {
        outcome = 'retry';
        failureCounts.set(imageId, getFailureCount(imageId) + 1);
        consecutiveFailureCount += 1;
        if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) break;
      }
    }
    // An absent image is usually one that another device is still uploading.
    return [...failedDownloads.values()].includes('absent') ? 'retry' : outcome;
  }

  const scheduler = createSyncScheduler(transferQueuedImages, random);
  return {
    transferImages: scheduler.requestRun,
    startImageQueue: scheduler.startScheduler,
    refreshImageCounts,
  };
}
