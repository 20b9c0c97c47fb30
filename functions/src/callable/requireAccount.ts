import type { CallableRequest } from 'firebase-functions/https';

import type { Account } from '../../../src/lib/subscription/entitlement';
import { readAccountDocument, toAccount } from '../account/accountDocument';
import { createRefusal } from './createRefusal';

export function requireUid(request: CallableRequest<unknown>): string {
  const uid = request.auth?.uid;
  if (!uid) throw createRefusal('notSignedIn', 'The request has no valid ID token');
  return uid;
}

/** An ID token outlives its user by up to an hour, so the account document is checked too. */
export async function requireAccount(
  request: CallableRequest<unknown>,
): Promise<{ uid: string; account: Account }> {
  const uid = requireUid(request);
  const accountDocument = await readAccountDocument(uid);
  if (!accountDocument || accountDocument.deletionStartedAt) {
    throw createRefusal('noAccount', `Account ${uid} does not exist or is being deleted`);
  }
  return { uid, account: toAccount(accountDocument) };
}
