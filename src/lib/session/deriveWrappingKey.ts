import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';

import type { ProgressListener } from '../async/ProgressListener';
import { yieldToEventLoop } from '../async/yieldToEventLoop';

interface DerivationParameters {
  recoveryCode: string;
  salt: Uint8Array;
  iterationCount: number;
}

const KEY_BYTE_COUNT = 32;
// noble yields with setTimeout(0), which Android fires on the next frame, up to 17 ms later. Its
// default slice of 10 ms would therefore spend about 40% of the time idle.
const TIME_SLICE_MS = 110;
const SAMPLE_ITERATION_COUNT = 2000;
const PROGRESS_INTERVAL_MS = 500;
const MAX_ESTIMATED_FRACTION = 0.99;

function runPbkdf2({ recoveryCode, salt, iterationCount }: DerivationParameters) {
  return pbkdf2Async(sha256, recoveryCode, salt, {
    c: iterationCount,
    dkLen: KEY_BYTE_COUNT,
    asyncTick: TIME_SLICE_MS,
  });
}

/** noble has no progress callback, so the duration is extrapolated from a short sample. */
async function estimateDurationMs(parameters: DerivationParameters): Promise<number> {
  const startTime = performance.now();
  await runPbkdf2({ ...parameters, iterationCount: SAMPLE_ITERATION_COUNT });
  const sampleDurationMs = Math.max(1, performance.now() - startTime);
  return (sampleDurationMs * parameters.iterationCount) / SAMPLE_ITERATION_COUNT;
}

function startProgressTimer(estimatedDurationMs: number, onProgress: ProgressListener) {
  let elapsedMs = 0;
  let previousTime = performance.now();
  return setInterval(() => {
    const currentTime = performance.now();
    // A longer interval means that the app, and so the derivation, was suspended.
    elapsedMs += Math.min(currentTime - previousTime, 2 * PROGRESS_INTERVAL_MS);
    previousTime = currentTime;
    onProgress(Math.min(elapsedMs / estimatedDurationMs, MAX_ESTIMATED_FRACTION));
  }, PROGRESS_INTERVAL_MS);
}

/** Runs PBKDF2-SHA256 in time slices, so that rendering and input continue. */
export async function deriveWrappingKey(
  parameters: DerivationParameters,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  // Without these yields, the caller's render, the sample and the first slice form one task.
  await yieldToEventLoop();
  const estimatedDurationMs = await estimateDurationMs(parameters);
  await yieldToEventLoop();

  const progressTimer = startProgressTimer(estimatedDurationMs, onProgress);
  try {
    const wrappingKey = await runPbkdf2(parameters);
    onProgress(1);
    return wrappingKey;
  } finally {
    clearInterval(progressTimer);
  }
}
