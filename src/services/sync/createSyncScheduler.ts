// Sync rules 2 and 9: one run at a time, and retries with backoff. See docs/sync.md.
import { calculateBackoffDelayMs } from '../../lib/async/calculateBackoffDelayMs';
import { createSerialQueue } from '../../lib/async/createSerialQueue';
import type { RandomSource } from '../../lib/crypto/RandomSource';
import type { Unsubscribe } from '../interfaces/device';

export type AttemptOutcome = 'complete' | 'retry';

interface SyncScheduler {
  /** Resolves after a run that began after this call. Requests during a run share the next run. */
  requestRun: () => Promise<void>;
  /** Enables retries. The returned function disables them and aborts the current run. */
  startScheduler: () => Unsubscribe;
}

/** A rejection of `runAttempt` counts as the outcome `retry`. */
export function createSyncScheduler(
  runAttempt: (signal: AbortSignal) => Promise<AttemptOutcome>,
  random: RandomSource,
): SyncScheduler {
  const enqueueOperation = createSerialQueue();
  let abortController = new AbortController();
  let queuedRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRetryEnabled = false;
  let failureCount = 0;

  async function executeRun(signal: AbortSignal) {
    if (signal.aborted) return;
    queuedRun = null;
    clearTimeout(retryTimer);
    const outcome = await runAttempt(signal).catch(() => 'retry');
    failureCount = outcome === 'retry' ? failureCount + 1 : 0;
    if (outcome === 'retry' && isRetryEnabled) {
      retryTimer = setTimeout(
        () => void requestRun(),
        calculateBackoffDelayMs(failureCount, random),
      );
    }
  }

  function requestRun(): Promise<void> {
    const { signal } = abortController;
    queuedRun ??= enqueueOperation(() => executeRun(signal));
    return queuedRun;
  }

  function stopScheduler() {
    isRetryEnabled = false;
    clearTimeout(retryTimer);
    abortController.abort();
    abortController = new AbortController();
    queuedRun = null;
  }

  return {
    requestRun,
    startScheduler: () => {
      isRetryEnabled = true;
      return stopScheduler;
    },
  };
}
