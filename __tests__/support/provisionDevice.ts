import { base64 } from '@scure/base';

import { createPinLock } from '../../src/lib/session/lockSettings';
import { getAccountEntries, getSessionEntry } from '../../src/services/session/sessionEntries';
import { buildDocumentContent, buildVoyageContent } from './builders';
import { createTestDevice } from './createTestDevice';
import { loadDeviceVault } from './deviceVault';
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
