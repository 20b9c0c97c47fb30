/** The identity and key of an open vault. */
export interface VaultSession {
  uid: string;
  email: string;
  deviceId: string;
  dataKey: Uint8Array;
  /** The `wrappedKey` of this vault's `vault/key`. Sync stops if the server holds another. */
  wrappedKey: string;
}
