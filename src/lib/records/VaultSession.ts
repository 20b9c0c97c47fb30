/** The identity and key of an open vault. */
export interface VaultSession {
  uid: string;
  email: string;
  deviceId: string;
  dataKey: Uint8Array;
}
