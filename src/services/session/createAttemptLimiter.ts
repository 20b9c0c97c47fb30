import { getAttemptDelayMs, type SecretType } from '../../lib/session/getAttemptDelayMs';
import type { AppServices } from '../AppServices';
import { getAccountEntries } from './sessionEntries';

interface AttemptLimiter {
  getRemainingDelayMs: () => Promise<number>;
  /** Resolves to the result of `checkSecret`, or to `false` without calling it during a delay. */
  runAttempt: (checkSecret: () => Promise<boolean>) => Promise<boolean>;
}

export function createAttemptLimiter(
  services: Pick<AppServices, 'clock' | 'secureStorage' | 'keyValueStorage'>,
  uid: string,
  secretType: SecretType,
): AttemptLimiter {
  const attemptsEntry = getAccountEntries(services, uid)[`${secretType}Attempts`];
  const getCurrentTimeMs = () => services.clock.getCurrentTime().getTime();

  function saveFailureCount(failureCount: number) {
    return attemptsEntry.writeValue({ failureCount, lastFailureTimeMs: getCurrentTimeMs() });
  }

  async function getRemainingDelayMs() {
    const attempts = await attemptsEntry.readValue();
    if (!attempts) return 0;
    const delayMs = getAttemptDelayMs(secretType, attempts.failureCount);
    const elapsedMs = getCurrentTimeMs() - attempts.lastFailureTimeMs;
    if (elapsedMs >= 0) return Math.max(0, delayMs - elapsedMs);
    // The clock was set backward. Restarting the delay keeps it from growing by that amount.
    await saveFailureCount(attempts.failureCount);
    return delayMs;
  }

  async function runAttempt(checkSecret: () => Promise<boolean>) {
    if ((await getRemainingDelayMs()) > 0) return false;
    const failureCount = ((await attemptsEntry.readValue())?.failureCount ?? 0) + 1;
    // Counted before the check, so that terminating the app during it still uses the attempt.
    await saveFailureCount(failureCount);
    const isCorrect = await checkSecret();
    await (isCorrect ? attemptsEntry.removeValue() : saveFailureCount(failureCount));
    return isCorrect;
  }

  return { getRemainingDelayMs, runAttempt };
}
