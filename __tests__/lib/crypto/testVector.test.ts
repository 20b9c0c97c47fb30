import { base64, hex } from '@scure/base';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { encryptEnvelope, encryptJson } from '../../../src/lib/crypto/envelope';
import { getVaultKeyPath } from '../../../src/lib/records/vaultPaths';
import { deriveWrappingKey } from '../../../src/lib/session/deriveWrappingKey';

const formatDocument = readFileSync(path.join(__dirname, '../../../docs/format.md'), 'utf8');
const vector = JSON.parse(/## Test vector.*?```json(.*?)```/s.exec(formatDocument)[1]);

function createFixedRandom(bytesHex) {
  return { getRandomBytes: () => hex.decode(bytesHex) };
}

describe('the test vector in docs/format.md', () => {
  it('has the wrapping key of its recovery code', async () => {
    const { recoveryCode, salt, kdfIterations } = vector;
    const parameters = { recoveryCode, salt: base64.decode(salt), iterationCount: kdfIterations };

    expect(hex.encode(await deriveWrappingKey(parameters, () => {}))).toBe(vector.wrappingKeyHex);
  });

  it('has the envelope of its data key', () => {
    const context = { key: hex.decode(vector.wrappingKeyHex), path: getVaultKeyPath(vector.uid) };
    const random = createFixedRandom(vector.keyIvHex);

    expect(encryptEnvelope(hex.decode(vector.dataKeyHex), context, random)).toBe(vector.wrappedKey);
  });

  it('has the envelope of its record', () => {
    const context = { key: hex.decode(vector.dataKeyHex), path: vector.recordPath };
    const random = createFixedRandom(vector.recordIvHex);

    expect(encryptJson(JSON.parse(vector.recordJson), context, random)).toBe(vector.ciphertext);
  });
});
