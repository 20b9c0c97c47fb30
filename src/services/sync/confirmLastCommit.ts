// Sync rule 3: confirmation of a commit without downloading its records. See docs/sync.md.
import type { RemoteRecord } from '../../lib/sync/remoteRecord';
import { saveServerRecords } from './saveServerRecords';
import type { SyncContext } from './SyncContext';

/**
 * Saves the writes of `context.lastCommit` as the server's copies, if `remoteRecords` contains its
 * commit log. All writes of a transaction get one server timestamp, so the log's version is theirs.
 */
export async function confirmLastCommit(context: SyncContext, remoteRecords: RemoteRecord[]) {
  const { lastCommit, localVault } = context;
  if (!lastCommit) return;
  const { recordWrites, commitLogWrite } = lastCommit;
  const commitLog = remoteRecords.find(
    ({ ciphertext }) => ciphertext === commitLogWrite.ciphertext,
  );
  if (!commitLog) return;

  const { updatedAt } = commitLog;
  const hasLaterVersion = (path: string) =>
    (localVault.getCopy(path)?.record.baseUpdatedAt ?? '') > updatedAt;
  const writtenRecords = recordWrites
    .filter(({ path }) => !hasLaterVersion(path))
    .map(({ path, ciphertext }) => ({ path, ciphertext, updatedAt }));
  await saveServerRecords(context, writtenRecords);
  context.confirmedVersions.push(updatedAt);
  context.lastCommit = null;
}
