import { base64 } from '@scure/base';

import type { ProgressListener } from '../async/ProgressListener';
import { decryptEnvelope, DecryptionError, encryptEnvelope } from '../crypto/envelope';
import type { RandomSource } from '../crypto/RandomSource';
import type { VaultKey } from '../crypto/VaultKey';
import { getVaultKeyPath } from '../records/vaultPaths';
import { deriveWrappingKey } from './deriveWrappingKey';

export const KDF_ITERATION_COUNT = 310_000;

const DATA_KEY_BYTE_COUNT = 32;
const SALT_BYTE_COUNT = 16;

interface WrappingParameters {
  uid: string;
  recoveryCode: string;
  onProgress: ProgressListener;
}

export function generateDataKey(random: RandomSource): Uint8Array {
  return random.getRandomBytes(DATA_KEY_BYTE_COUNT);
}

export async function wrapDataKey(
  dataKey: Uint8Array,
  { uid, recoveryCode, onProgress }: WrappingParameters,
  random: RandomSource,
): Promise<VaultKey> {
  const salt = random.getRandomBytes(SALT_BYTE_COUNT);
  const key = await deriveWrappingKey(
    { recoveryCode, salt, iterationCount: KDF_ITERATION_COUNT },
    onProgress,
  );
  return {
    wrappedKey: encryptEnvelope(dataKey, { key, path: getVaultKeyPath(uid) }, random),
    salt: base64.encode(salt),
    kdfIterations: KDF_ITERATION_COUNT,
  };
}

/** Resolves to the data key, or to `null` when `recoveryCode` is wrong. */
export async function unwrapDataKey(
  { wrappedKey, salt, kdfIterations }: VaultKey,
  { uid, recoveryCode, onProgress }: WrappingParameters,
): Promise<Uint8Array | null> {
  const key = await deriveWrappingKey(
    { recoveryCode, salt: base64.decode(salt), iterationCount: kdfIterations },
    onProgress,
  );
  try {
    return decryptEnvelope(wrappedKey, { key, path: getVaultKeyPath(uid) });
  } catch (error) {
    if (error instanceof DecryptionError && error.reason === 'corrupt') return null;
    throw error;
  }
}
