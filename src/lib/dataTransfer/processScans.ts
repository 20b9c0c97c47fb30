import type { ProgressListener } from '../async/ProgressListener';
import { yieldToEventLoop } from '../async/yieldToEventLoop';

/** Holds one of `scans` in memory at a time. `onProgress` cancels the transfer by throwing. */
export async function processScans<Scan>(
  scans: readonly Scan[],
  processScan: (scan: Scan) => Promise<unknown>,
  onProgress: ProgressListener,
): Promise<void> {
  for (const [index, scan] of scans.entries()) {
    onProgress(index / scans.length);
    // The file handles are synchronous, so awaiting them does not let the progress render.
    await yieldToEventLoop();
    await processScan(scan);
  }
  onProgress(1);
}
