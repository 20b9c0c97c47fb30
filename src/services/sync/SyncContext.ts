import type { RandomSource } from '../../lib/crypto/RandomSource';
import type { RecordCopy } from '../../lib/records/recordCodec';
import type { VaultSession } from '../../lib/records/VaultSession';
import type { RemoteWrite, ServerVersion } from '../../lib/sync/remoteRecord';
import type { RemoteVault } from '../interfaces/RemoteVault';
import type { ImageVault } from '../vault/createImageVault';
import type { LocalVault } from '../vault/createLocalVault';

/** The dependencies and the accumulated state of one sync of the records. */
export interface SyncContext {
  vaultSession: VaultSession;
  localVault: LocalVault;
  imageVault: ImageVault;
  remoteVault: RemoteVault;
  random: RandomSource;
  /** Aborted when the vault closes. */
  signal: AbortSignal;
  /** The pending copies that this sync has committed. The server's copies may replace them. */
  committedCopies: Set<RecordCopy>;
  /** The writes of this sync's last transaction, until their version is known. */
  lastCommit: { recordWrites: RemoteWrite[]; commitLogWrite: RemoteWrite } | null;
  /** The versions of this device's commits since `lastPull` whose writes are saved, oldest first. */
  confirmedVersions: ServerVersion[];
  /** The paths of the server's copies that failed to decrypt in this sync. */
  unreadableRemotePaths: Set<string>;
}
