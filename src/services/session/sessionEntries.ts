import type { VaultKey } from '../../lib/crypto/VaultKey';
import { getAccountPath } from '../../lib/records/vaultPaths';
import type { LockSettings } from '../../lib/session/lockSettings';
import type { Session } from '../../lib/session/Session';
import type { AppServices } from '../AppServices';
import { createJsonEntry } from './createJsonEntry';

type StorageServices = Pick<AppServices, 'keyValueStorage' | 'secureStorage'>;

/** One entry, so that an interrupted write cannot separate a data key from its recovery code. */
interface VaultSecrets {
  /** In base64. */
  dataKey: string;
  recoveryCode: string;
  /** `null` until the user confirms the recovery code of a new vault. */
  vaultKey: VaultKey | null;
}

interface FailedAttempts {
  failureCount: number;
  lastFailureTimeMs: number;
}

/** The session is in AsyncStorage, which, unlike the iOS keychain, a reinstall always clears. */
export function getSessionEntry({ keyValueStorage }: StorageServices) {
  return createJsonEntry<Session>(keyValueStorage, 'session');
}

export function getAccountEntries(
  { keyValueStorage, secureStorage }: StorageServices,
  uid: string,
) {
  const createSecureEntry = <Value>(name: string) =>
    createJsonEntry<Value>(secureStorage, `users.${uid}.${name}`);

  return {
    /** A copy of the server's key. It stays with the ciphertext that it opens. */
    cachedVaultKey: createJsonEntry<VaultKey>(keyValueStorage, `${getAccountPath(uid)}/vaultKey`),
    secrets: createSecureEntry<VaultSecrets>('secrets'),
    deviceId: createSecureEntry<string>('deviceId'),
    lock: createSecureEntry<LockSettings>('lock'),
    pinAttempts: createSecureEntry<FailedAttempts>('pinAttempts'),
    recoveryCodeAttempts: createSecureEntry<FailedAttempts>('recoveryCodeAttempts'),
  };
}
