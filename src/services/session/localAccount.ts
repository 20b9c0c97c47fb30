import { base64 } from '@scure/base';
import { maxTime } from 'date-fns/constants';

import { createUuid } from '../../lib/crypto/createUuid';
import { getAccountPath } from '../../lib/records/vaultPaths';
import type { VaultSession } from '../../lib/records/VaultSession';
import type { Session } from '../../lib/session/Session';
import type { AppServices } from '../AppServices';
import { getAccountEntries } from './sessionEntries';

async function listAccountKeys({ keyValueStorage }: AppServices, uid: string): Promise<string[]> {
  const storageKeys = await keyValueStorage.getAllKeys();
  return storageKeys.filter((storageKey) => storageKey.startsWith(`${getAccountPath(uid)}/`));
}

/** Removes the data key, the recovery code and the lock. Recovery attempts remain counted. */
async function removeSecrets(services: AppServices, uid: string): Promise<void> {
  const entries = getAccountEntries(services, uid);
  await entries.secrets.removeValue();
  await entries.lock.removeValue();
  await entries.pinAttempts.removeValue();
}

/** Removes the iOS keychain entries that a previous installation left for `uid`. */
export async function removeStaleSecrets(services: AppServices, uid: string): Promise<void> {
  await removeSecrets(services, uid);
  // Sync assumes that the device with a given deviceId has the records written under that id.
  const hasLocalData = (await listAccountKeys(services, uid)).length > 0;
  if (!hasLocalData) await getAccountEntries(services, uid).deviceId.removeValue();
}

/** Resolves to `null` when the secure store has no data key, or its code is unconfirmed. */
export async function loadVaultSession(
  services: AppServices,
  { uid, email }: Pick<Session, 'uid' | 'email'>,
): Promise<VaultSession | null> {
  const entries = getAccountEntries(services, uid);
  const secrets = await entries.secrets.readValue();
  if (!secrets?.vaultKey) return null;

  let deviceId = await entries.deviceId.readValue();
  if (deviceId === null) {
    deviceId = createUuid(services.random);
    await entries.deviceId.writeValue(deviceId);
  }
  return {
    uid,
    email,
    deviceId,
    dataKey: base64.decode(secrets.dataKey),
    wrappedKey: secrets.vaultKey.wrappedKey,
  };
}

/** Removes the account's keys, alerts, plaintext files and sign-in. Its ciphertext remains. */
export async function closeLocalAccount(services: AppServices, uid: string): Promise<void> {
  await removeSecrets(services, uid);
  await services.notifications.clearAllNotifications();
  await services.fileSharer.deleteFilesCreatedBefore(new Date(maxTime));
  await services.authentication.signOut();
}

/** Deletes everything of the account that `closeLocalAccount` leaves on the phone. */
export async function deleteLocalData(services: AppServices, uid: string): Promise<void> {
  const entries = getAccountEntries(services, uid);
  await entries.deviceId.removeValue();
  await entries.recoveryCodeAttempts.removeValue();
  await services.fileStorage.deleteDirectory(getAccountPath(uid));
  await services.keyValueStorage.multiRemove(await listAccountKeys(services, uid));
}
