import { yieldToEventLoop } from '../async/yieldToEventLoop';

/** Receives the completed fraction, from 0 to 1. It cancels the transfer by throwing. */
export type TransferProgressListener = (fraction: number) => void;

/** Processes `scans` one at a time, so that only one is in memory. */
export async function processScans<Scan>(
  scans: readonly Scan[],
  processScan: (scan: Scan) => Promise<unknown>,
  onProgress: TransferProgressListener,
): Promise<void> {
  for (const [index, scan] of scans.entries()) {
    onProgress(index / scans.length);
    // The file handles are synchronous, so awaiting them does not let the progress render.
    await yieldToEventLoop();
    await processScan(scan);
  }
  onProgress(1);
}
