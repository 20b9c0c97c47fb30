import { millisecondsInMinute } from 'date-fns/constants';

export type SecretType = 'pin' | 'recoveryCode';

const ATTEMPT_LIMIT = 5;
const RECOVERY_DELAY_MINUTES = 15;
const PIN_DELAYS_MINUTES = [1, 5, 15];
const MAX_PIN_DELAY_MINUTES = 60;

function getDelayMinutes(secretType: SecretType, failureCount: number): number {
  if (failureCount < ATTEMPT_LIMIT) return 0;
  if (secretType === 'pin') {
    return PIN_DELAYS_MINUTES[failureCount - ATTEMPT_LIMIT] ?? MAX_PIN_DELAY_MINUTES;
  }
  return failureCount % ATTEMPT_LIMIT === 0 ? RECOVERY_DELAY_MINUTES : 0;
}

/** Returns the delay that follows `failureCount` consecutive failures. */
export function getAttemptDelayMs(secretType: SecretType, failureCount: number): number {
  return getDelayMinutes(secretType, failureCount) * millisecondsInMinute;
}
