import { base64 } from '@scure/base';

import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import {
  decryptEnvelope,
  DecryptionError,
  decryptJson,
  encryptFile,
  encryptJson,
} from '../../../src/lib/crypto/envelope';

const { random, imageCipher } = createFakeDeviceServices();
const context = { key: random.getRandomBytes(32), path: 'users/user-1/documents/a' };

it.each(['Hải Phòng ⚓ 海员证', 'unpaired surrogate \ud83d'])('round-trips the text %j', (text) => {
  expect(decryptJson(encryptJson({ text }, context, random), context)).toEqual({ text });
});

it('uses a new IV for each envelope', () => {
  expect(encryptJson({}, context, random)).not.toBe(encryptJson({}, context, random));
});

it.each([
  ['key', { key: new Uint8Array(32) }],
  ['path', { path: 'users/user-1/documents/b' }],
])('rejects another %s', (_field, overrides) => {
  const envelope = encryptJson({}, context, random);

  expect(() => decryptJson(envelope, { ...context, ...overrides })).toThrow(DecryptionError);
});

it('rejects a change of any one byte', () => {
  const envelope = base64.decode(encryptJson({}, context, random));

  for (const changedIndex of envelope.keys()) {
    const changedEnvelope = envelope.map((byte, index) =>
      index === changedIndex ? byte ^ 1 : byte,
    );
    expect(() => decryptJson(base64.encode(changedEnvelope), context)).toThrow(DecryptionError);
  }
});

it.each(['', 'AQID', 'not base64'])('reports %j as corrupt', (envelope) => {
  expect(() => decryptJson(envelope, context)).toThrow('reason corrupt');
});

it('reports version 2 as newer', () => {
  const envelope = base64.encode(new Uint8Array(40).fill(2));

  expect(() => decryptJson(envelope, context)).toThrow('reason newerVersion');
});

it('gives files and records the same layout', async () => {
  const envelope = await encryptFile(Uint8Array.of(1, 2, 3), context, imageCipher, random);

  expect(decryptEnvelope(base64.encode(envelope), context)).toEqual(Uint8Array.of(1, 2, 3));
});
