import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { openExportArchive } from '../../src/lib/dataTransfer/openExportArchive';
import { getContent } from '../../src/lib/records/recordContent';
import { createAppStores } from '../../src/store/createAppStores';
import { exportVault } from '../../src/store/dataTransfer/exportVault';
import { importArchive } from '../../src/store/dataTransfer/importArchive';
import { buildDocumentContent } from './builders';
import { loadOfflineStores } from './loadOfflineStores';

const ignoreProgress = () => undefined;

/** The real vault stores of account `uid` on an in-memory phone that has no server. */
export async function createOfflineVault(uid = 'user-1') {
  const services = { ...createFakeDeviceServices(), mediaStore: null };
  services.clock.setTime('2027-01-08T12:00:00.000Z');
  const stores = await loadOfflineStores(services, createAppStores(services), uid);

  async function createDocument({ pages = [], ...fields } = {}) {
    const imageIds = await Promise.all(pages.map(stores.images.getState().saveImage));
    const content = buildDocumentContent({ imageIds, ...fields });
    return stores.records.getState().createRecord('document', content);
  }

  return { ...stores, services, createDocument };
}

export async function exportToBytes(vault, callbacks = {}) {
  await exportVault(vault.services, vault, {
    onProgress: ignoreProgress,
    confirmMissingImages: async () => true,
    ...callbacks,
  });
  return vault.services.fileSharer.sharedFiles.at(-1).bytes;
}

export function createByteSource(bytes) {
  return {
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  };
}

export async function importBytes(vault, bytes, options = {}) {
  const archive = await openExportArchive(createByteSource(bytes), ignoreProgress);
  await importArchive({ ...vault, clock: vault.services.clock }, archive, {
    canAddRecords: true,
    shouldRestoreDeleted: false,
    onProgress: ignoreProgress,
    ...options,
  });
}

/** Resolves to the ids, content and decrypted pages of every record in `stores`. */
export async function readVaultContent({ records, images }) {
  const { documents, voyages, profile } = records.getState();
  const indexById = (list) =>
    Object.fromEntries(list.map((record) => [record.id, getContent(record)]));
  const pages = {};
  for (const imageId of documents.flatMap(({ imageIds }) => imageIds)) {
    const bytes = await images.getState().readImage(imageId);
    pages[imageId] = bytes && Buffer.from(bytes).toString('base64');
  }
  return {
    documents: indexById(documents),
    voyages: indexById(voyages),
    profile: getContent(profile),
    pages,
  };
}

export function listDocumentNames({ records }) {
  return records
    .getState()
    .documents.map(({ name }) => name)
    .sort();
}

export function readTextEntry(zipBytes, path) {
  return strFromU8(unzipSync(zipBytes)[path]);
}

/** Returns a valid ZIP whose manifest `mutateManifest` has changed in place. */
export function editManifest(zipBytes, mutateManifest) {
  const manifest = JSON.parse(readTextEntry(zipBytes, 'keelbook.json'));
  mutateManifest(manifest);
  return zipSync({ ...unzipSync(zipBytes), 'keelbook.json': strToU8(JSON.stringify(manifest)) });
}
