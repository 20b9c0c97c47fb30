import { createSerialQueue } from '../../lib/async/createSerialQueue';
import { decryptFile, encryptFile, ENVELOPE_OVERHEAD_BYTE_COUNT } from '../../lib/crypto/envelope';
import { getImageDirectory, getImagePath, splitPath } from '../../lib/records/vaultPaths';
import type { VaultSession } from '../../lib/records/VaultSession';
import type { ImageInventory, ImageSyncState } from '../../lib/sync/planImageTasks';
import type { AppServices } from '../AppServices';
import { parseStoredJson } from './parseStoredJson';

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
      const syncState = parseStoredJson<ImageSyncState>(storedJson);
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

  return {
    getInventory: () => runWithInventory(async (inventory) => inventory),

    encryptImage: (imageId: string, bytes: Uint8Array) =>
      encryptFile(bytes, getEnvelopeContext(imageId), imageCipher, random),

    decryptImage: (imageId: string, envelope: Uint8Array) =>
      decryptFile(envelope, getEnvelopeContext(imageId), imageCipher),

    readEnvelope: (imageId: string) => fileStorage.readFile(getImagePath(uid, imageId)),

    writeEnvelope: (imageId: string, envelope: Uint8Array) =>
      runWithInventory(async ({ byteCounts }) => {
        await fileStorage.writeFile(getImagePath(uid, imageId), envelope);
        byteCounts.set(imageId, envelope.length - ENVELOPE_OVERHEAD_BYTE_COUNT);
      }),

    deleteImage: (imageId: string) =>
      runWithInventory(async ({ byteCounts, syncStates }) => {
        await fileStorage.deleteFile(getImagePath(uid, imageId));
        byteCounts.delete(imageId);
        await keyValueStorage.removeItem(getImagePath(uid, imageId));
        syncStates.delete(imageId);
      }),

    updateSyncStates: (imageIds: readonly string[], changes: Partial<ImageSyncState>) =>
      runWithInventory(async ({ syncStates }) => {
        for (const imageId of imageIds) {
          const syncState = { ...INITIAL_SYNC_STATE, ...syncStates.get(imageId), ...changes };
          await keyValueStorage.setItem(getImagePath(uid, imageId), JSON.stringify(syncState));
          syncStates.set(imageId, syncState);
        }
      }),
  };
}
