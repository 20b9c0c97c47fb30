import { getCounterReference } from '../../../functions/src/callable/rateLimit';
import './adminSdk';
import { getTimeDaysAgo } from './serverData';

/** Sets the count of a window that has not ended. */
export function setCounter(limit, subject, count) {
  return getCounterReference(limit, subject).set({ count, expiresAt: getTimeDaysAgo(-1) });
}

export function expireCounter(limit, subject) {
  return getCounterReference(limit, subject).update({ expiresAt: getTimeDaysAgo(1) });
}

export async function readCount(limit, subject) {
  return (await getCounterReference(limit, subject).get()).get('count') ?? 0;
}
