import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import { utf8 } from '@scure/base';
import { fromByteArray, toByteArray } from 'base64-js';

import { TAG_BYTE_COUNT, type AesGcmCipher } from './AesGcmCipher';
import type { RandomSource } from './RandomSource';

const ENVELOPE_VERSION = 1;
const IV_BYTE_COUNT = 12;
const HEADER_BYTE_COUNT = 1 + IV_BYTE_COUNT;

export const ENVELOPE_OVERHEAD_BYTE_COUNT = HEADER_BYTE_COUNT + TAG_BYTE_COUNT;

interface EnvelopeContext {
  key: Uint8Array;
  /** The associated data, such as `users/{uid}/vault/key`. It binds the envelope to one location. */
  path: string;
}

export type DecryptionFailure = 'corrupt' | 'newerVersion';

export class DecryptionError extends Error {
  readonly reason: DecryptionFailure;

  constructor(path: string, reason: DecryptionFailure, options?: ErrorOptions) {
    super(`Decryption of ${path} failed with reason ${reason}`, options);
    this.name = 'DecryptionError';
    this.reason = reason;
  }
}

function toDecryptionError(path: string, cause: unknown): DecryptionError {
  return cause instanceof DecryptionError ? cause : new DecryptionError(path, 'corrupt', { cause });
}

function serializeEnvelope(iv: Uint8Array, ciphertext: Uint8Array): Uint8Array {
  return concatBytes(Uint8Array.of(ENVELOPE_VERSION), iv, ciphertext);
}

function parseEnvelope(envelope: Uint8Array, path: string) {
  const version = envelope[0] ?? 0;
  if (version < ENVELOPE_VERSION || envelope.length < ENVELOPE_OVERHEAD_BYTE_COUNT) {
    throw new DecryptionError(path, 'corrupt');
  }
  if (version > ENVELOPE_VERSION) throw new DecryptionError(path, 'newerVersion');
  return {
    iv: envelope.slice(1, HEADER_BYTE_COUNT),
    ciphertext: envelope.slice(HEADER_BYTE_COUNT),
  };
}

/** Returns the envelope of `plaintext` in base64. */
export function encryptEnvelope(
  plaintext: Uint8Array,
  { key, path }: EnvelopeContext,
  random: RandomSource,
): string {
  const iv = random.getRandomBytes(IV_BYTE_COUNT);
  return fromByteArray(serializeEnvelope(iv, gcm(key, iv, utf8.decode(path)).encrypt(plaintext)));
}

/** Throws `DecryptionError` unless `envelopeBase64` was encrypted with `key` for `path`. */
export function decryptEnvelope(
  envelopeBase64: string,
  { key, path }: EnvelopeContext,
): Uint8Array {
  try {
    const { iv, ciphertext } = parseEnvelope(toByteArray(envelopeBase64), path);
    return gcm(key, iv, utf8.decode(path)).decrypt(ciphertext);
  } catch (error) {
    throw toDecryptionError(path, error);
  }
}

export function encryptJson(
  value: unknown,
  context: EnvelopeContext,
  random: RandomSource,
): string {
  return encryptEnvelope(utf8.decode(JSON.stringify(value)), context, random);
}

/** Throws `DecryptionError` when the envelope is not authentic or does not contain JSON. */
export function decryptJson(envelopeBase64: string, context: EnvelopeContext): unknown {
  const plaintext = decryptEnvelope(envelopeBase64, context);
  try {
    return JSON.parse(utf8.encode(plaintext));
  } catch {
    // The cause is omitted because a SyntaxError quotes the plaintext.
    throw new DecryptionError(context.path, 'corrupt');
  }
}

/** Returns a binary envelope. `cipher` runs off the JavaScript thread, which suits large input. */
export async function encryptFile(
  plaintext: Uint8Array,
  { key, path }: EnvelopeContext,
  cipher: AesGcmCipher,
  random: RandomSource,
): Promise<Uint8Array> {
  const iv = random.getRandomBytes(IV_BYTE_COUNT);
  const associatedData = utf8.decode(path);
  return serializeEnvelope(iv, await cipher.encryptBytes(plaintext, { key, iv, associatedData }));
}

/** Rejects with `DecryptionError` unless `envelope` was encrypted with `key` for `path`. */
export async function decryptFile(
  envelope: Uint8Array,
  { key, path }: EnvelopeContext,
  cipher: AesGcmCipher,
): Promise<Uint8Array> {
  try {
    const { iv, ciphertext } = parseEnvelope(envelope, path);
    return await cipher.decryptBytes(ciphertext, { key, iv, associatedData: utf8.decode(path) });
  } catch (error) {
    throw toDecryptionError(path, error);
  }
}
