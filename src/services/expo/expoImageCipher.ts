import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { TAG_BYTE_COUNT, type AesGcmCipher } from '../../lib/crypto/AesGcmCipher';

export const expoImageCipher: AesGcmCipher = {
  encryptBytes: async (plaintext, { key, iv, associatedData }) => {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      nonce: { bytes: iv },
      tagLength: TAG_BYTE_COUNT,
      additionalData: associatedData,
    });
    return sealedData.ciphertext({ includeTag: true });
  },

  decryptBytes: async (ciphertext, { key, iv, associatedData }) =>
    aesDecryptAsync(
      AESSealedData.fromParts(iv, ciphertext, TAG_BYTE_COUNT),
      await AESEncryptionKey.import(key),
      { additionalData: associatedData, output: 'bytes' },
    ),
};
