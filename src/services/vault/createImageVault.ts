import { createSerialQueue } from '../../lib/async/createSerialQueue';
import { decryptFile, encryptFile, ENVELOPE_OVERHEAD_BYTE_COUNT } from '../../lib/crypto/envelope';
import { getImageDirectory, getImagePath, splitPath } from '../../lib/records/vaultPaths';
import type { VaultSession } from '../../lib/records/VaultSession';
import type { ImageInventory, ImageSyncState } from '../../lib/sync/planImageTasks';
import { parseJsonOrNull } from '../../lib/text/parseJsonOrNull';
import type { AppServices } from '../AppServices';

export type ImageVault = ReturnType<typeof createImageVault>;

type ImageServices = Pick<
  AppServices,
  'fileStorage' | 'keyValueStorage' | 'imageCipher' | 'random'
>;

const INITIAL_SYNC_STATE: ImageSyncState = { isUploaded: false, unreferencedSince: null };

/** The encrypted image files on this phone. An image's path is also the key of its sync state. */
export function createImageVault(
  { fileStorage, keyValueStorage, imageCipher, random }: ImageServices,
  { uid, dataKey }: VaultSession,
) {
  const directory = getImageDirectory(uid);
  const enqueueOperation = createSerialQueue();
  let cachedInventory: ImageInventory | undefined;

  async function readInventory(): Promise<ImageInventory> {
    const files = await fileStorage.listFiles(directory);
    const keys = await keyValueStorage.getAllKeys();
    const entries = await keyValueStorage.multiGet(
      keys.filter((key) => key.startsWith(`${directory}/`)),
    );
    const inventory: ImageInventory = { byteCounts: new Map(), syncStates: new Map() };
    for (const { name, byteCount } of files) {
      inventory.byteCounts.set(name, byteCount - ENVELOPE_OVERHEAD_BYTE_COUNT);
    }
    for (const [path, storedJson] of entries) {
      const syncState = parseJsonOrNull<ImageSyncState>(storedJson);
      if (syncState) inventory.syncStates.set(splitPath(path).id, syncState);
    }
    return inventory;
  }

  /** The inventory is read on first use, so that opening the vault lists no files. */
  function runWithInventory<Result>(operation: (inventory: ImageInventory) => Promise<Result>) {
    return enqueueOperation(async () => {
      cachedInventory ??= await readInventory();
      return operation(cachedInventory);
    });
  }

  function getEnvelopeContext(imageId: string) {
    return { key: dataKey, path: getImagePath(uid, imageId) };
  }

  function getInventory() {
    return runWithInventory(async (inventory) => inventory);
  }

  function decryptImage(imageId: string, envelope: Uint8Array) {
    return decryptFile(envelope, getEnvelopeContext(imageId), imageCipher);
  }

  function updateSyncStates(imageIds: readonly string[], changes: Partial<ImageSyncState>) {
    return runWithInventory(async ({ syncStates }) => {
      for (const imageId of imageIds) {
        const syncState = { ...INITIAL_SYNC_STATE, ...syncStates.get(imageId), ...changes };
        await keyValueStorage.setItem(getImagePath(uid, imageId), JSON.stringify(syncState));
        syncStates.set(imageId, syncState);
      }
    });
  }

  async function setCorruptFlag(imageId: string, isCorrupt: boolean) {
    const wasCorrupt = (await getInventory()).syncStates.get(imageId)?.isCorrupt ?? false;
    if (isCorrupt !== wasCorrupt) await updateSyncStates([imageId], { isCorrupt });
  }

  /** Resolves to `null` without a file. A corrupt file is flagged but kept, and the call rejects. */
  async function readImage(imageId: string) {
    const envelope = await fileStorage.readFile(getImagePath(uid, imageId));
    if (!envelope) return null;
    const bytes = await decryptImage(imageId, envelope).catch(async (error: unknown) => {
      await setCorruptFlag(imageId, true);
      throw error;
    });
    await setCorruptFlag(imageId, false);
    return { envelope, bytes };
  }

  return {
    getInventory,
    decryptImage,
    updateSyncStates,
    readImage,

    encryptImage: (imageId: string, bytes: Uint8Array) =>
      encryptFile(bytes, getEnvelopeContext(imageId), imageCipher, random),

    writeEnvelope: async (imageId: string, envelope: Uint8Array) => {
      await runWithInventory(async ({ byteCounts }) => {
        await fileStorage.writeFile(getImagePath(uid, imageId), envelope);
        byteCounts.set(imageId, envelope.length - ENVELOPE_OVERHEAD_BYTE_COUNT);
      });
      await setCorruptFlag(imageId, false);
    },

    deleteImage: (imageId: string) =>
      runWithInventory(async ({ byteCounts, syncStates }) => {
        await fileStorage.deleteFile(getImagePath(uid, imageId));
        byteCounts.delete(imageId);
        await keyValueStorage.removeItem(getImagePath(uid, imageId));
        syncStates.delete(imageId);
      }),
  };
}
