import { MILLISECONDS_PER_DAY } from '../../../src/lib/dates/isoDate';
import { splitPath } from '../../../src/lib/records/vaultPaths';
import { RequestFailedError } from '../../../src/services/interfaces/RemoteVault';

const MAX_REUSED_VERSION_AGE_MS = 60_000;

function createMemoryMediaStore(files) {
  return {
    put: async (id, bytes) => void files.set(id, bytes),
    get: async (id) => files.get(id) ?? null,
    remove: async (id) => void files.delete(id),
  };
}

function getSortKey({ updatedAt, path }) {
  return `${updatedAt} ${path}`;
}

/** A backend with a controllable clock. Its `remoteVault` passes the RemoteVault contract test. */
export function createMemoryServer() {
  const records = new Map();
  const vaultKeys = new Map();
  const mediaFiles = new Map();
  let timeMs = Date.parse('2027-01-08T00:00:00Z');
  let commitCount = 0;
  let lastVersion = new Date(0).toISOString();

  function readRecords(paths) {
    return paths
      .filter((path) => records.has(path))
      .map((path) => records.get(path))
      .map(({ path, ciphertext, updatedAt }) => ({ path, ciphertext, updatedAt }));
  }

  /** The versions of one record increase. Across records, they can be unordered or equal. */
  function createVersion(previousVersions) {
    const isLastVersionUsable =
      timeMs - Date.parse(lastVersion) < MAX_REUSED_VERSION_AGE_MS &&
      previousVersions.every((version) => version < lastVersion);
    if (server.shouldReuseVersions && isLastVersionUsable) return lastVersion;

    commitCount += 1;
    const previousTimesMs = previousVersions.map((version) => Date.parse(version));
    const instant = new Date(Math.max(timeMs - server.timestampLagMs, ...previousTimesMs));
    return instant.toISOString().replace('Z', `${String(commitCount).padStart(6, '0')}Z`);
  }

  function commitWrites(writes) {
    const previousRecords = readRecords(writes.map(({ path }) => path));
    lastVersion = createVersion(previousRecords.map(({ updatedAt }) => updatedAt));
    writes.forEach((write) => records.set(write.path, { ...write, updatedAt: lastVersion }));
  }

  async function runTransaction(paths, planWrites) {
    const recordsAtRead = readRecords(paths);
    const writes = await planWrites(recordsAtRead);
    const isUnchanged = JSON.stringify(readRecords(paths)) === JSON.stringify(recordsAtRead);
    if (!isUnchanged) throw new RequestFailedError();
    commitWrites(writes);
  }

  const server = {
    records,
    vaultKeys,
    mediaFiles,
    timestampLagMs: 0,
    /** Simulates commits in the same millisecond. */
    shouldReuseVersions: false,
    mediaStore: createMemoryMediaStore(mediaFiles),
    getTime: () => new Date(timeMs),
    advanceTime: (durationMs) => void (timeMs += durationMs),

    /** Advances the clock, then runs the daily purge of tombstones. */
    advanceDays: (dayCount) => {
      timeMs += dayCount * MILLISECONDS_PER_DAY;
      for (const { path, deleted, updatedAt } of records.values()) {
        if (deleted && timeMs - Date.parse(updatedAt) > 30 * MILLISECONDS_PER_DAY) {
          records.delete(path);
        }
      }
    },

    /** Changes fields of a stored record and gives it a new version. */
    overwriteRecord: (path, fields) => commitWrites([{ ...records.get(path), ...fields, path }]),

    /** Sync calls only `getAccount`. */
    cloudFunctions: {
      callFunction: async () => ({
        trialStart: '2027-01-01T00:00:00.000Z',
        subscription: null,
        serverTime: new Date(timeMs).toISOString(),
      }),
    },

    remoteVault: {
      getVaultKey: async (uid) => vaultKeys.get(uid) ?? null,
      createVaultKey: async (uid, vaultKey) => {
        if (!vaultKeys.has(uid)) vaultKeys.set(uid, vaultKey);
        return vaultKeys.get(uid);
      },
      getRecords: async (paths) => readRecords(paths),
      listRecords: async ({
        collectionPath,
        updatedAfter,
        excludedVersions,
        startAfter,
        pageSize,
      }) =>
        readRecords([...records.keys()])
          .filter(({ path }) => splitPath(path).collectionPath === collectionPath)
          .filter(
            ({ updatedAt }) => !updatedAfter || Date.parse(updatedAt) > Date.parse(updatedAfter),
          )
          .filter(({ updatedAt }) => !excludedVersions.includes(updatedAt))
          .filter((record) => !startAfter || getSortKey(record) > getSortKey(startAfter))
          .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
          .slice(0, pageSize),
      runTransaction,
    },
  };
  return server;
}
