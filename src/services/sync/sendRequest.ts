// Sync rule 9: every request has a timeout. See docs/sync.md.
import { runWithTimeout } from '../../lib/async/runWithTimeout';
import { RECORD_REQUEST_TIMEOUT_MS } from '../../lib/sync/syncTiming';

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The sync operation was aborted');
}

/** Rejects after `timeoutMs`. A response that arrives after `signal` is aborted is discarded. */
export async function sendRequest<Response>(
  signal: AbortSignal,
  request: () => Promise<Response>,
  timeoutMs = RECORD_REQUEST_TIMEOUT_MS,
): Promise<Response> {
  assertNotAborted(signal);
  const response = await runWithTimeout('Sync request', timeoutMs, request);
  assertNotAborted(signal);
  return response;
}
