import { base32crockford } from '@scure/base';

import type { RandomSource } from '../crypto/RandomSource';
import { normalizeDigits } from '../text/normalizeText';

// 15 bytes encode to 24 base32 characters.
const RECOVERY_CODE_BYTE_COUNT = 15;
const GROUP_PATTERN = /.{6}/g;
// Whitespace, the hyphen, and the dashes that a notes app substitutes for it.
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

export const RECOVERY_CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{24}$/;

export function generateRecoveryCode(random: RandomSource): string {
  return base32crockford.encode(random.getRandomBytes(RECOVERY_CODE_BYTE_COUNT));
}

/** Returns the canonical form of a typed code, which is the input of key derivation. */
export function normalizeRecoveryCode(text: string): string {
  return normalizeDigits(text.normalize('NFKC'))
    .toUpperCase()
    .replace(SEPARATOR_PATTERN, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function splitRecoveryCode(recoveryCode: string): string[] {
  return recoveryCode.match(GROUP_PATTERN) ?? [];
}

export function formatRecoveryCode(recoveryCode: string): string {
  return splitRecoveryCode(recoveryCode).join('-');
}
