// The durations of sync rules 6 to 9. Every instant here is server time. See docs/sync.md.
import { MILLISECONDS_PER_DAY, type IsoInstant } from '../dates/isoDate';

const PULL_OVERLAP_MS = 5 * 60_000;
const MAX_INCREMENTAL_PULL_AGE_MS = 14 * MILLISECONDS_PER_DAY;

/** Unreferenced images are retained for the same duration. */
export const TOMBSTONE_RETENTION_MS = 30 * MILLISECONDS_PER_DAY;

/** Allows for a page of documents and a page of voyages at once at 32 kbit/s. */
export const RECORD_REQUEST_TIMEOUT_MS = 90_000;
/** Allows for a 6 MB file at 256 kbit/s. */
export const IMAGE_REQUEST_TIMEOUT_MS = 5 * 60_000;

function subtractDuration(instant: IsoInstant, durationMs: number): IsoInstant {
  return new Date(Date.parse(instant) - durationMs).toISOString();
}

/** Consecutive pulls overlap because server timestamps are not in commit order. */
export function getNextPullCursor(serverTime: IsoInstant): IsoInstant {
  return subtractDuration(serverTime, PULL_OVERLAP_MS);
}

export function isFullPullRequired(lastPull: IsoInstant | null, serverTime: IsoInstant): boolean {
  return lastPull === null || lastPull < subtractDuration(serverTime, MAX_INCREMENTAL_PULL_AGE_MS);
}

/** Tombstones and unreferenced images that are older than the result are removed. */
export function getRetentionCutoff(serverTime: IsoInstant): IsoInstant {
  return subtractDuration(serverTime, TOMBSTONE_RETENTION_MS);
}
