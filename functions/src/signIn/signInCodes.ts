import { addMinutes } from 'date-fns/addMinutes';
import { Timestamp } from 'firebase-admin/firestore';
import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../src/lib/callables/signIn';
import { getCounterReference, hashSubject, readCounter } from '../callable/rateLimit';
import { getAdminFirestore } from '../firebaseAdmin';
import { FAILURES_PER_EMAIL, MAX_ATTEMPTS_PER_CODE, SENDS_PER_EMAIL } from './signInLimits';

export const SIGN_IN_CODE_COLLECTION = 'signInCodes';

const SALT_BYTE_COUNT = 16;

interface SignInCodeDocument {
  codeHash: string;
  salt: string;
  failedAttemptCount: number;
  expiresAt: Timestamp;
}

type VerificationResult = 'accepted' | 'wrongCode' | 'codeExpired' | 'tooManyAttempts';

export function getSignInCodeReference(email: string) {
  return getAdminFirestore().collection(SIGN_IN_CODE_COLLECTION).doc(hashSubject(email));
}

function hashCode(code: string, salt: string): Buffer {
  return createHmac('sha256', salt).update(code).digest();
}

function isUsable({ expiresAt, failedAttemptCount }: SignInCodeDocument): boolean {
  return expiresAt.toMillis() > Date.now() && failedAttemptCount < MAX_ATTEMPTS_PER_CODE;
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Replaces the previous code of `email`. */
export async function storeSignInCode(email: string, code: string): Promise<void> {
  const salt = randomBytes(SALT_BYTE_COUNT).toString('base64');
  await getSignInCodeReference(email).set({
    codeHash: hashCode(code, salt).toString('base64'),
    salt,
    failedAttemptCount: 0,
    expiresAt: Timestamp.fromDate(addMinutes(new Date(), SIGN_IN_CODE_LIFETIME_MINUTES)),
  } satisfies SignInCodeDocument);
}

/** Returns a failure instead of throwing it: a throw would roll back the failure counters. */
export function consumeSignInCode(email: string, code: string): Promise<VerificationResult> {
  return getAdminFirestore().runTransaction(async (transaction) => {
    const failureCounter = await readCounter(transaction, FAILURES_PER_EMAIL, email);
    if (failureCounter.isExhausted) return 'tooManyAttempts';

    const reference = getSignInCodeReference(email);
    const storedCode = (await transaction.get(reference)).data() as SignInCodeDocument | undefined;
    if (!storedCode || !isUsable(storedCode)) return 'codeExpired';

    const expectedHash = Buffer.from(storedCode.codeHash, 'base64');
    if (!timingSafeEqual(hashCode(code, storedCode.salt), expectedHash)) {
      transaction.update(reference, { failedAttemptCount: storedCode.failedAttemptCount + 1 });
      failureCounter.addCount(1);
      return 'wrongCode';
    }

    transaction.delete(reference);
    transaction.delete(getCounterReference(SENDS_PER_EMAIL, email));
    return 'accepted';
  });
}
