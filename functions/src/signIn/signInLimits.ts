import { millisecondsInHour } from 'date-fns/constants';

import { MILLISECONDS_PER_DAY } from '../../../src/lib/dates/isoDate';
import type { RateLimit } from '../callable/rateLimit';

export const MAX_ATTEMPTS_PER_CODE = 5;

export const FAILURES_PER_EMAIL: RateLimit = {
  name: 'signInFailuresPerEmail',
  maxCount: 10,
  windowMs: MILLISECONDS_PER_DAY,
};

/** A successful sign-in resets this counter. */
export const SENDS_PER_EMAIL: RateLimit = {
  name: 'signInSendsPerEmail',
  maxCount: 5,
  windowMs: millisecondsInHour,
};

/** A ship's whole crew shares one IP address. */
export const SENDS_PER_NETWORK: RateLimit = {
  name: 'signInSendsPerNetwork',
  maxCount: 100,
  windowMs: millisecondsInHour,
};
