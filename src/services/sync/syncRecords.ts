// The order of sync rules 3 to 7. See docs/sync.md.
import type { IsoInstant } from '../../lib/dates/isoDate';
import type { ServerVersion } from '../../lib/sync/remoteRecord';
import {
  getNextPullCursor,
  getRetentionCutoff,
  isFullPullRequired,
} from '../../lib/sync/syncTiming';
import type { LocalVault } from '../vault/createLocalVault';
import { assertSameVault } from './assertSameVault';
import { pullAllRecords, pullChangedRecords, pullRecordsByPath } from './pullRecords';
import { pushRecords, readBackUnconfirmedCopies } from './pushRecords';
import { removeUneditedCopies } from './removePurgedRecords';
import type { SyncContext } from './SyncContext';

/** What a completed sync stores for the next one. */
export interface SyncCheckpoint {
  serverTime: IsoInstant;
  lastPull: IsoInstant;
  /** The versions after `lastPull` that this device wrote and has saved. */
  confirmedVersions?: ServerVersion[];
  unreadableRemotePaths: string[];
}

export interface SyncResult {
  checkpoint: SyncCheckpoint;
  /** The number of pending records that were refused or deferred. */
  uncommittedCount: number;
}

/** Returns the paths of the records whose local copy or server copy cannot be decrypted. */
export function listUnreadablePaths(localVault: LocalVault, checkpoint: SyncCheckpoint | null) {
  const remotePaths = checkpoint?.unreadableRemotePaths ?? [];
  return [...new Set([...localVault.listUnreadablePaths(), ...remotePaths])];
}

async function removeExpiredTombstones(context: SyncContext, serverTime: IsoInstant) {
  const retentionCutoff = getRetentionCutoff(serverTime);
  const expiredTombstones = context.localVault
    .listCopies()
    .filter(({ record }) => record.deleted && !record.isPending)
    .filter(({ record }) => (record.baseUpdatedAt ?? serverTime) < retentionCutoff);
  await removeUneditedCopies(context, expiredTombstones);
}

function createCheckpoint(context: SyncContext, serverTime: IsoInstant): SyncCheckpoint {
  const lastPull = getNextPullCursor(serverTime);
  return {
    serverTime,
    lastPull,
    confirmedVersions: context.confirmedVersions.filter((version) => version > lastPull),
    unreadableRemotePaths: [...context.unreadableRemotePaths],
  };
}

export async function syncRecords(
  context: SyncContext,
  previousCheckpoint: SyncCheckpoint | null,
  serverTime: IsoInstant,
): Promise<SyncResult> {
  const { localVault } = context;
  const lastPull = previousCheckpoint?.lastPull ?? null;
  const isFullPull = isFullPullRequired(lastPull, serverTime);

  if (isFullPull) await assertSameVault(context);
  const uncommittedCount = await pushRecords(context);
  if (isFullPull) await pullAllRecords(context);
  else await pullChangedRecords(context, lastPull);
  await readBackUnconfirmedCopies(context);
  // The cursor has passed these records, but an app update or the other copy can make them readable.
  await pullRecordsByPath(context, listUnreadablePaths(localVault, previousCheckpoint));
  // Records that were encrypted with the key of another vault look corrupt.
  if (context.unreadableRemotePaths.size > 0) await assertSameVault(context);
  await removeExpiredTombstones(context, serverTime);

  return { checkpoint: createCheckpoint(context, serverTime), uncommittedCount };
}
