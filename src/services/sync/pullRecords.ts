// Sync rules 6 and 7: pull and full pull. See docs/sync.md.
import { waitForAll } from '../../lib/async/waitForAll';
import type { IsoInstant } from '../../lib/dates/isoDate';
import { RECORD_TYPES, type RecordType } from '../../lib/records/recordTypes';
import { getCollectionPath } from '../../lib/records/vaultPaths';
import type { RemoteRecord, ServerVersion } from '../../lib/sync/remoteRecord';
import { selectExcludedVersions } from '../../lib/sync/selectExcludedVersions';
import type { RecordQuery } from '../interfaces/RemoteVault';
import { confirmLastCommit } from './confirmLastCommit';
import { removePurgedRecords } from './removePurgedRecords';
import { saveServerRecords } from './saveServerRecords';
import { sendRequest } from './sendRequest';
import type { SyncContext } from './SyncContext';

const PULL_PAGE_SIZE = 100;

/** Saves the matching records page by page, and resolves to them. */
async function pullCollection(
  context: SyncContext,
  type: RecordType,
  updatedAfter: IsoInstant | null,
  excludedVersions: ServerVersion[] = [],
) {
  const { vaultSession, remoteVault, signal } = context;
  const pulledRecords: RemoteRecord[] = [];
  let page: RemoteRecord[];
  do {
    const query: RecordQuery = {
      collectionPath: getCollectionPath(vaultSession.uid, type),
      updatedAfter,
      excludedVersions,
      startAfter: pulledRecords.at(-1) ?? null,
      pageSize: PULL_PAGE_SIZE,
    };
    page = await sendRequest(signal, () => remoteVault.listRecords(query));
    await saveServerRecords(context, page);
    pulledRecords.push(...page);
  } while (page.length === PULL_PAGE_SIZE);
  return pulledRecords;
}

async function pullCollections(context: SyncContext, updatedAfter: IsoInstant | null) {
  const pulls = RECORD_TYPES.map((type) => pullCollection(context, type, updatedAfter));
  return (await waitForAll(pulls)).flat();
}

/** The profile's collection is pulled first, because it holds the commit logs. */
async function pullWithoutOwnCommits(context: SyncContext, updatedAfter: IsoInstant | null) {
  const { vaultSession, confirmedVersions } = context;
  const vaultRecords = await pullCollection(context, 'profile', updatedAfter);
  await confirmLastCommit(context, vaultRecords);
  const excludedVersions = selectExcludedVersions(confirmedVersions, vaultRecords, vaultSession);
  await waitForAll([
    pullCollection(context, 'document', updatedAfter, excludedVersions),
    pullCollection(context, 'voyage', updatedAfter, excludedVersions),
  ]);
}

export async function pullChangedRecords(context: SyncContext, updatedAfter: IsoInstant | null) {
  const hasOwnCommits = context.lastCommit !== null || context.confirmedVersions.length > 0;
  if (hasOwnCommits) await pullWithoutOwnCommits(context, updatedAfter);
  else await pullCollections(context, updatedAfter);
}

export async function pullAllRecords(context: SyncContext) {
  const serverPaths = new Set((await pullCollections(context, null)).map(({ path }) => path));
  const absentCopies = context.localVault
    .listCopies()
    .filter(({ path, record }) => !record.isPending && !serverPaths.has(path));
  await removePurgedRecords(context, absentCopies);
}

/** Pulls `paths` regardless of the pull cursor. */
export async function pullRecordsByPath(context: SyncContext, paths: readonly string[]) {
  if (paths.length === 0) return;
  const { remoteVault, signal } = context;
  await saveServerRecords(context, await sendRequest(signal, () => remoteVault.getRecords(paths)));
}
