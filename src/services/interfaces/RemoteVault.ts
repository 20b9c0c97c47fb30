import type { VaultKey } from '../../lib/crypto/VaultKey';
import type { IsoInstant } from '../../lib/dates/isoDate';
import type { RemoteRecord, RemoteWrite, ServerVersion } from '../../lib/sync/remoteRecord';

export class RequestFailedError extends Error {
  constructor(options?: ErrorOptions) {
    super('The RemoteVault request failed', options);
    this.name = 'RequestFailedError';
  }
}

/** The server received the request and rejected it, as opposed to a transport failure. */
export class RequestRefusedError extends RequestFailedError {
  override name = 'RequestRefusedError';
}

export interface RecordQuery {
  /** Example: `users/{uid}/documents` */
  collectionPath: string;
  /** `null` selects every record. */
  updatedAfter: IsoInstant | null;
  /** Omits the records that have one of these versions. At most ten. */
  excludedVersions: readonly ServerVersion[];
  /** The last record of the previous page. */
  startAfter: RemoteRecord | null;
  pageSize: number;
}

/** The server's copy of the vaults. No method has a timeout, so callers add their own. */
export interface RemoteVault {
  /** Resolves to `null` only when the server confirms that no key exists. */
  getVaultKey: (uid: string) => Promise<VaultKey | null>;
  /** Creates the key unless one exists, and resolves to the key that the server then holds. */
  createVaultKey: (uid: string, vaultKey: VaultKey) => Promise<VaultKey>;
  /** Resolves to the records that exist at `paths`, in any order. */
  getRecords: (paths: readonly string[]) => Promise<RemoteRecord[]>;
  /** Resolves to one page, ordered by `updatedAt` and then by id. */
  listRecords: (query: RecordQuery) => Promise<RemoteRecord[]>;
  /**
   * Reads `paths` and commits the result of `planWrites` atomically, provided that none of `paths`
   * changed in between. Otherwise rejects with `RequestFailedError`. All writes get one version.
   */
  runTransaction: (
    paths: readonly string[],
    planWrites: (records: RemoteRecord[]) => Promise<RemoteWrite[]>,
  ) => Promise<void>;
}
