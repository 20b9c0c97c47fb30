/** A server write time as ISO 8601 with nine fractional digits. Values sort as strings. */
export type ServerVersion = string;

/** A record as the server holds it. The unauthenticated `deleted` field is deliberately absent. */
export interface RemoteRecord {
  /** Example: `users/{uid}/documents/{id}` */
  path: string;
  ciphertext: string;
  updatedAt: ServerVersion;
}

export interface RemoteWrite {
  path: string;
  ciphertext: string;
  /** Marks a tombstone for the server's purge. */
  deleted: boolean;
}
