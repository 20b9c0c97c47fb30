import type { RandomSource } from '../crypto/RandomSource';

const INITIAL_DELAY_MS = 5000;
const MAX_DELAY_MS = 15 * 60_000;

/** Doubles with each failure up to a cap. Jitter selects a value from the upper half of it. */
export function calculateBackoffDelayMs(failureCount: number, random: RandomSource): number {
  const maxDelayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  const [randomByte = 0] = random.getRandomBytes(1);
  return Math.round((maxDelayMs / 2) * (1 + randomByte / 255));
}
