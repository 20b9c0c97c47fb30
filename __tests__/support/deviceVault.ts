import { loadVaultSession } from '../../src/services/session/localAccount';
import { getSessionEntry } from '../../src/services/session/sessionEntries';
import { createAppStores } from '../../src/store/createAppStores';
import { createVaultStores, loadVaultStores } from '../../src/store/createVaultStores';

/** Resolves to new stores with the vault that `device` has on disk. A rendered app has its own. */
export async function loadDeviceVault({ services }) {
  const vaultSession = await loadVaultSession(
    services,
    await getSessionEntry(services).requireValue(),
  );
  const stores = createVaultStores({
    services,
    appStores: createAppStores(services),
    vaultSession,
  });
  await loadVaultStores(stores);
  return stores;
}

/** Pushes the records and images of a provisioned device whose app is not rendered. */
export async function uploadDeviceVault(device) {
  const { sync, images } = await loadDeviceVault(device);
  await sync.getState().requestSync();
  await images.getState().transferImages();
}

export async function loadRecordState(device) {
  return (await loadDeviceVault(device)).records.getState();
}

export async function readStoredDocuments(app) {
  return (await loadRecordState(app.device)).documents;
}

export async function readStoredVoyages(app) {
  return (await loadRecordState(app.device)).voyages;
}

export async function readStoredProfile(app) {
  return (await loadRecordState(app.device)).profile;
}

export async function readStoredPages(app) {
  const { records, images } = await loadDeviceVault(app.device);
  const imageIds = records.getState().documents.flatMap((document) => document.imageIds);
  return Promise.all(imageIds.map(images.getState().readImage));
}
