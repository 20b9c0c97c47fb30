import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';

import { getAdminFirestore } from '../firebaseAdmin';
import { createRefusal } from './createRefusal';

export const RATE_LIMIT_COLLECTION = 'rateLimits';

/** A fixed window that starts with the first counted event. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

interface CounterDocument {
  count: number;
  expiresAt: Timestamp;
}

/** Returns a document id that does not contain `subject`, an e-mail address, IP address or uid. */
export function hashSubject(subject: string): string {
  return createHash('sha256').update(subject).digest('hex');
}

export function getCounterReference(limit: Pick<RateLimit, 'name'>, subject: string) {
  return getAdminFirestore().doc(`${RATE_LIMIT_COLLECTION}/${limit.name}-${hashSubject(subject)}`);
}

/** Reads the counter of the current window. `addCount` writes in the same `transaction`. */
export async function readCounter(transaction: Transaction, limit: RateLimit, subject: string) {
  const reference = getCounterReference(limit, subject);
  const storedCounter = (await transaction.get(reference)).data() as CounterDocument | undefined;
  const { count, expiresAt } =
    storedCounter && storedCounter.expiresAt.toMillis() > Date.now()
      ? storedCounter
      : { count: 0, expiresAt: Timestamp.fromMillis(Date.now() + limit.windowMs) };

  return {
    isExhausted: count >= limit.maxCount,
    addCount: (delta: number) => {
      transaction.set(reference, { count: Math.max(count + delta, 0), expiresAt });
    },
  };
}

/** Counts one event for `subject`, or refuses with `rateLimited`. */
export async function consumeRateLimit(limit: RateLimit, subject: string): Promise<void> {
  await getAdminFirestore().runTransaction(async (transaction) => {
    const counter = await readCounter(transaction, limit, subject);
    if (counter.isExhausted) {
      throw createRefusal('rateLimited', `Rate limit ${limit.name} of ${limit.maxCount} reached`);
    }
    counter.addCount(1);
  });
}

/** Reverts one `consumeRateLimit` call after a failure that the caller did not cause. */
export async function releaseRateLimit(limit: RateLimit, subject: string): Promise<void> {
  await getAdminFirestore().runTransaction(async (transaction) => {
    const counter = await readCounter(transaction, limit, subject);
    counter.addCount(-1);
  });
}
