// Sync rule 8: which images to upload, download and remove. See docs/sync.md.
import type { IsoInstant } from '../dates/isoDate';
import type { RecordCopy } from '../records/recordCodec';
import { getRetentionCutoff } from './syncTiming';

export interface ImageSyncState {
  isUploaded: boolean;
  /** The server time of the first sync at which no record referred to the image. */
  unreferencedSince: IsoInstant | null;
  /** The local file failed to decrypt at its last read. */
  isCorrupt?: boolean;
}

export interface ImageInventory {
  /** The plaintext size of each image file on this phone, by id. */
  byteCounts: Map<string, number>;
  /** An image without an entry is not uploaded, so writing its file also queues it. */
  syncStates: Map<string, ImageSyncState>;
}

function collectImageIds(copies: readonly RecordCopy[]): Set<string> {
  return new Set(copies.flatMap(({ record }) => record.imageIds ?? []));
}

/** A conflict entry counts as a reference; a tombstone does not. */
function collectReferencedImageIds(copies: readonly RecordCopy[]): Set<string> {
  return collectImageIds(copies.filter(({ record }) => !record.deleted));
}

export function listKnownImageIds(copies: readonly RecordCopy[], inventory: ImageInventory) {
  const { byteCounts, syncStates } = inventory;
  return [...new Set([...collectImageIds(copies), ...byteCounts.keys(), ...syncStates.keys()])];
}

/** Returns the `byteCounts` of the files that are not known to be corrupt. */
export function listIntactImageSizes({ byteCounts, syncStates }: ImageInventory) {
  return new Map([...byteCounts].filter(([id]) => !syncStates.get(id)?.isCorrupt));
}

export function planImageTransfers(copies: readonly RecordCopy[], inventory: ImageInventory) {
  const { syncStates } = inventory;
  const byteCounts = listIntactImageSizes(inventory);
  const imageIds = [...collectReferencedImageIds(copies)];
  return {
    uploadIds: imageIds.filter((id) => byteCounts.has(id) && !syncStates.get(id)?.isUploaded),
    downloadIds: imageIds.filter((id) => !byteCounts.has(id)),
  };
}

export function planImageCleanup(
  copies: readonly RecordCopy[],
  inventory: ImageInventory,
  serverTime: IsoInstant,
) {
  const referencedIds = collectReferencedImageIds(copies);
  const retentionCutoff = getRetentionCutoff(serverTime);
  const newlyReferencedIds: string[] = [];
  const newlyUnreferencedIds: string[] = [];
  const expiredIds: string[] = [];
  for (const imageId of listKnownImageIds(copies, inventory)) {
    const unreferencedSince = inventory.syncStates.get(imageId)?.unreferencedSince;
    if (referencedIds.has(imageId)) {
      if (unreferencedSince) newlyReferencedIds.push(imageId);
    } else if (!unreferencedSince) {
      newlyUnreferencedIds.push(imageId);
    } else if (unreferencedSince <= retentionCutoff) {
      expiredIds.push(imageId);
    }
  }
  return { newlyReferencedIds, newlyUnreferencedIds, expiredIds };
}
