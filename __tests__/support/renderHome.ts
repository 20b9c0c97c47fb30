import { base64 } from '@scure/base';

import { createPinLock } from '../../src/lib/session/lockSettings';
import { loadVaultSession } from '../../src/services/session/localAccount';
import { getAccountEntries, getSessionEntry } from '../../src/services/session/sessionEntries';
import { createAppStores } from '../../src/store/createAppStores';
import { createVaultStores, loadVaultStores } from '../../src/store/createVaultStores';
import { buildDocumentContent, buildVoyageContent } from './builders';
import { createTestDevice } from './createTestDevice';
import { renderApp } from './renderApp';
import { findHome, unlockWithPin } from './sessionFlows';
import { createVaultAccount } from './vaultAccount';

/** Writes what a completed set-up leaves on the phone. */
async function storeSession(services, account, pin) {
  const { uid, email, recoveryCode, dataKey, vaultKey } = account;
  const { secrets, cachedVaultKey, lock } = getAccountEntries(services, uid);
  await services.authentication.signInWithToken(account.customToken);
  await secrets.writeValue({ dataKey: base64.encode(dataKey), recoveryCode, vaultKey });
  await cachedVaultKey.writeValue(vaultKey);
  await lock.writeValue(pin ? createPinLock(pin, services.random) : { method: 'biometrics' });
  await getSessionEntry(services).writeValue({
    uid,
    email,
    step: 'complete',
    isRestore: false,
    hasKeyConflict: false,
  });
}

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

async function seedRecords(stores, { documents = [], voyages = [], profile }) {
  const { createRecords, updateProfile } = stores.records.getState();
  const documentContents = [];
  for (const { pages = [], ...overrides } of documents) {
    const imageIds = await Promise.all(pages.map(stores.images.getState().saveImage));
    documentContents.push({
      ...buildDocumentContent(overrides),
      ...(pages.length > 0 && { imageIds }),
    });
  }
  if (profile) await updateProfile(profile);
  return {
    documents: documents.length > 0 ? await createRecords('document', documentContents) : [],
    voyages:
      voyages.length > 0 ? await createRecords('voyage', voyages.map(buildVoyageContent)) : [],
  };
}

/**
 * Sets a device up with a real account and a seeded vault, without rendering the app.
 * `options.documents` and `options.voyages` are overrides for the builders; a document's `pages`
 * are its image bytes. Without `options.pin`, the lock is biometric.
 */
export async function provisionDevice(options = {}) {
  const { device = createTestDevice(), notificationPermission = 'granted' } = options;
  const account = options.account ?? (await createVaultAccount());
  device.services.notifications.setPermission(notificationPermission);
  await storeSession(device.services, account, options.pin);

  const stores = await loadDeviceVault(device);
  const seededRecords = await seedRecords(stores, options);
  if (options.aiConsent) await stores.consent.getState().setAiConsent(options.aiConsent);
  await stores.account.getState().refreshAccount();
  return { device, account, ...seededRecords };
}

/** Provisions a device with `options`, launches the app and unlocks it. */
export async function renderHome(options = {}) {
  const provisioned = await provisionDevice(options);
  const app = await renderApp(provisioned.device);
  if (options.pin) await unlockWithPin(app, options.pin);
  await findHome(app);
  return { ...app, ...provisioned };
}

/** Pushes the records and images of a provisioned device whose app is not rendered. */
export async function uploadDeviceVault(device) {
  const { sync, images } = await loadDeviceVault(device);
  await sync.getState().requestSync();
  await images.getState().transferImages();
}
