import { base64 } from '@scure/base';

import type { ProgressListener } from '../../lib/async/ProgressListener';
import { runWithTimeout } from '../../lib/async/runWithTimeout';
import type { VaultKey } from '../../lib/crypto/VaultKey';
import { getErrorMessageKey } from '../../lib/localization/getErrorMessageKey';
import { UserFacingError } from '../../lib/localization/UserFacingError';
import { generateDataKey, unwrapDataKey, wrapDataKey } from '../../lib/session/keyWrapping';
import { generateRecoveryCode } from '../../lib/session/recoveryCode';
import type { AppServices } from '../AppServices';
import { RequestRefusedError } from '../interfaces/RemoteVault';
import { createAttemptLimiter } from './createAttemptLimiter';
import { getAccountEntries } from './sessionEntries';

const REQUEST_TIMEOUT_MS = 20_000;

async function sendKeyRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await runWithTimeout('The vault key request', REQUEST_TIMEOUT_MS, request);
  } catch (cause) {
    const messageKey =
      cause instanceof RequestRefusedError ? 'setup.signInLost' : getErrorMessageKey(cause);
    throw new UserFacingError('The vault key request failed', messageKey ?? 'errors.unreachable', {
      cause,
    });
  }
}

/** Resolves to `null` only when neither this phone nor the server has a vault key for `uid`. */
export async function findVaultKey(services: AppServices, uid: string): Promise<VaultKey | null> {
  const { cachedVaultKey } = getAccountEntries(services, uid);
  const vaultKey =
    (await cachedVaultKey.readValue()) ??
    (await sendKeyRequest(() => services.remoteVault.getVaultKey(uid)));
  if (vaultKey) await cachedVaultKey.writeValue(vaultKey);
  return vaultKey;
}

export function generateSecrets(services: AppServices, uid: string): Promise<void> {
  return getAccountEntries(services, uid).secrets.writeValue({
    dataKey: base64.encode(generateDataKey(services.random)),
    recoveryCode: generateRecoveryCode(services.random),
    vaultKey: null,
  });
}

/** Wraps the generated data key, unless an interrupted set-up has already done so. */
export async function prepareVaultKey(
  services: AppServices,
  uid: string,
  onProgress: ProgressListener,
): Promise<VaultKey> {
  const { secrets } = getAccountEntries(services, uid);
  const { dataKey, recoveryCode, vaultKey } = await secrets.requireValue();
  if (vaultKey) return vaultKey;
  return wrapDataKey(base64.decode(dataKey), { uid, recoveryCode, onProgress }, services.random);
}

/** Resolves to `false` when another device created a different key first. */
export async function publishVaultKey(
  services: AppServices,
  uid: string,
  vaultKey: VaultKey,
): Promise<boolean> {
  const { secrets, cachedVaultKey } = getAccountEntries(services, uid);
  // Stored before the request, so that the key is recognized after a lost acknowledgement.
  await secrets.writeValue({ ...(await secrets.requireValue()), vaultKey });
  const serverKey = await sendKeyRequest(() => services.remoteVault.createVaultKey(uid, vaultKey));
  await cachedVaultKey.writeValue(serverKey);
  return serverKey.wrappedKey === vaultKey.wrappedKey;
}

/** Stores the data key that `recoveryCode` unwraps, and resolves to whether it did. */
export async function restoreSecrets(
  services: AppServices,
  uid: string,
  recoveryCode: string,
  onProgress: ProgressListener,
): Promise<boolean> {
  const { secrets, cachedVaultKey } = getAccountEntries(services, uid);
  const vaultKey = await cachedVaultKey.requireValue();

  return createAttemptLimiter(services, uid, 'recoveryCode').runAttempt(async () => {
    const dataKey = await unwrapDataKey(vaultKey, { uid, recoveryCode, onProgress });
    if (!dataKey) return false;
    await secrets.writeValue({ dataKey: base64.encode(dataKey), recoveryCode, vaultKey });
    return true;
  });
}
