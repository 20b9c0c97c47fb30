import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import type { RandomSource } from '../crypto/RandomSource';

interface PinLock {
  method: 'pin';
  salt: string;
  pinHash: string;
}

export type LockSettings = PinLock | { method: 'biometrics' };

const SALT_BYTE_COUNT = 16;
const LOCK_TIMEOUT_MS = 5 * 60_000;

// A slow hash would add nothing: the verifier is in the same secure store as the data key.
function hashPin(pin: string, salt: string): string {
  return base64.encode(hmac(sha256, base64.decode(salt), utf8ToBytes(pin)));
}

export function createPinLock(pin: string, random: RandomSource): PinLock {
  const salt = base64.encode(random.getRandomBytes(SALT_BYTE_COUNT));
  return { method: 'pin', salt, pinHash: hashPin(pin, salt) };
}

export function isCorrectPin(pin: string, { salt, pinHash }: PinLock): boolean {
  return hashPin(pin, salt) === pinHash;
}

/** A negative `backgroundDurationMs` means that the clock was set backward. */
export function isLockRequired(backgroundDurationMs: number): boolean {
  return backgroundDurationMs < 0 || backgroundDurationMs >= LOCK_TIMEOUT_MS;
}
