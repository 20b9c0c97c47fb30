import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

/** Polls `getValue`, which may be async, and resolves to its first truthy result. */
export async function waitUntil(getValue, timeoutMs = WAIT_TIMEOUT_MS) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (performance.now() > deadline) {
      throw new Error(`${getValue} did not return a truthy value within ${timeoutMs} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
