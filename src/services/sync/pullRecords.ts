// Sync rules 6 and 7: pull and full pull. See docs/sync.md.
import { waitForAll } from '../../lib/async/waitForAll';
import type { IsoInstant } from '../../lib/dates/isoDate';
import { RECORD_TYPES, type RecordType } from '../../lib/records/recordTypes';
import { getCollectionPath, getRecordType } from '../../lib/records/vaultPaths';
import { decryptCommitLog } from '../../lib/sync/commitLog';
import type { RemoteRecord } from '../../lib/sync/remoteRecord';
import type { RecordQuery } from '../interfaces/RemoteVault';
import { decryptServerCopy } from './decryptServerCopy';
import { removePurgedRecords } from './removePurgedRecords';
import { sendRequest } from './sendRequest';
import type { SyncContext } from './SyncContext';

const PULL_PAGE_SIZE = 100;

async function savePage(context: SyncContext, remoteRecords: RemoteRecord[]) {
  const { vaultSession, localVault } = context;

  // Commit logs share a collection with the profile's conflict entries, and both have UUIDs as ids.
  function isCommitLog(remoteRecord: RemoteRecord) {
    const type = getRecordType(vaultSession.uid, remoteRecord.path);
    return type === 'profile' && decryptCommitLog(remoteRecord, vaultSession) !== null;
  }

  function isChangedRecord({ path, ciphertext, updatedAt }: RemoteRecord) {
    const localCopy = localVault.getCopy(path);
    return localCopy?.record.baseUpdatedAt !== updatedAt || localCopy.ciphertext !== ciphertext;
  }

  function hasUncommittedEdit(path: string) {
    const localCopy = localVault.getCopy(path);
    return localCopy?.record.isPending && !context.committedCopies.has(localCopy);
  }

  const serverCopies = remoteRecords
    .filter((remoteRecord) => isChangedRecord(remoteRecord) && !isCommitLog(remoteRecord))
    .flatMap((remoteRecord) => decryptServerCopy(context, remoteRecord) ?? []);
  await localVault.applyChanges(() => ({
    savedCopies: serverCopies.filter(({ path }) => !hasUncommittedEdit(path)),
  }));
}

async function pullCollection(
  context: SyncContext,
  type: RecordType,
  updatedAfter: IsoInstant | null,
) {
  const { vaultSession, remoteVault, signal } = context;
  const collectionPath = getCollectionPath(vaultSession.uid, type);
  const pulledPaths: string[] = [];
  let page: RemoteRecord[] = [];
  do {
    const startAfter = page.at(-1) ?? null;
    const query: RecordQuery = {
      collectionPath,
      updatedAfter,
      startAfter,
      pageSize: PULL_PAGE_SIZE,
    };
    page = await sendRequest(signal, () => remoteVault.listRecords(query));
    await savePage(context, page);
    pulledPaths.push(...page.map(({ path }) => path));
  } while (page.length === PULL_PAGE_SIZE);
  return pulledPaths;
}

/** Saves the records written after `updatedAfter`, and resolves to their paths. */
export async function pullChangedRecords(context: SyncContext, updatedAfter: IsoInstant | null) {
  const pulls = RECORD_TYPES.map((type) => pullCollection(context, type, updatedAfter));
  return new Set((await waitForAll(pulls)).flat());
}

export async function pullAllRecords(context: SyncContext) {
  const serverPaths = await pullChangedRecords(context, null);
  const absentCopies = context.localVault
    .listCopies()
    .filter(({ path, record }) => !record.isPending && !serverPaths.has(path));
  await removePurgedRecords(context, absentCopies);
}

/** Pulls `paths` regardless of the pull cursor. */
export async function pullRecordsByPath(context: SyncContext, paths: readonly string[]) {
  if (paths.length === 0) return;
  const { remoteVault, signal } = context;
  await savePage(context, await sendRequest(signal, () => remoteVault.getRecords(paths)));
}
