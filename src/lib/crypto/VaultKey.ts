/** The contents of `users/{uid}/vault/key`. `wrappedKey` and `salt` are base64. */
export interface VaultKey {
  wrappedKey: string;
  salt: string;
  kdfIterations: number;
}
