// Sync rule 9: every request has a timeout. See docs/sync.md.
import { runWithTimeout } from '../../lib/async/runWithTimeout';
import { RECORD_REQUEST_TIMEOUT_MS } from '../../lib/sync/syncTiming';

const ABORT_MESSAGE = 'The sync operation was aborted';

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error(ABORT_MESSAGE);
}

/** Rejects after `timeoutMs` or when `signal` is aborted. A later response is discarded. */
export async function sendRequest<Response>(
  signal: AbortSignal,
  request: () => Promise<Response>,
  timeoutMs = RECORD_REQUEST_TIMEOUT_MS,
): Promise<Response> {
  assertNotAborted(signal);
  let rejectOnAbort = () => {};
  const abortPromise = new Promise<never>((_resolve, reject) => {
    rejectOnAbort = () => reject(new Error(ABORT_MESSAGE));
  });
  signal.addEventListener('abort', rejectOnAbort);
  try {
    const response = await runWithTimeout('Sync request', timeoutMs, () =>
      Promise.race([request(), abortPromise]),
    );
    assertNotAborted(signal);
    return response;
  } finally {
    signal.removeEventListener('abort', rejectOnAbort);
  }
}
