/** A cryptographically secure source of random bytes. */
export interface RandomSource {
  getRandomBytes: (byteCount: number) => Uint8Array;
}
