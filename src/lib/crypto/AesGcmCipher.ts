export const TAG_BYTE_COUNT = 16;

interface AesGcmParameters {
  key: Uint8Array;
  iv: Uint8Array;
  associatedData: Uint8Array;
}

/** AES-256-GCM off the JavaScript thread. `ciphertext` ends with the 16-byte tag. */
export interface AesGcmCipher {
  encryptBytes: (plaintext: Uint8Array, parameters: AesGcmParameters) => Promise<Uint8Array>;
  /** Rejects when the tag does not authenticate `ciphertext` and `associatedData`. */
  decryptBytes: (ciphertext: Uint8Array, parameters: AesGcmParameters) => Promise<Uint8Array>;
}
