import type { Timestamp } from 'firebase-admin/firestore';

import type { Account, Subscription } from '../../../src/lib/subscription/entitlement';
import { getAdminFirestore } from '../firebaseAdmin';

export const ACCOUNT_COLLECTION = 'users';

/** The stored form of `users/{uid}`. */
interface AccountDocument {
  trialStart: Timestamp;
  subscription: (Omit<Subscription, 'expiresAt'> & { expiresAt: Timestamp | null }) | null;
  deletionStartedAt: Timestamp | null;
}

export function getAccountReference(uid: string) {
  return getAdminFirestore().collection(ACCOUNT_COLLECTION).doc(uid);
}

export async function readAccountDocument(uid: string): Promise<AccountDocument | undefined> {
  const snapshot = await getAccountReference(uid).get();
  return snapshot.data() as AccountDocument | undefined;
}

export function toAccount({ trialStart, subscription }: AccountDocument): Account {
  return {
    trialStart: trialStart.toDate().toISOString(),
    subscription: subscription
      ? {
          productId: subscription.productId,
          expiresAt: subscription.expiresAt?.toDate().toISOString() ?? null,
          source: subscription.source,
        }
      : null,
  };
}
