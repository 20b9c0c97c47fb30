import { addMonths } from 'date-fns/addMonths';
import { onCall } from 'firebase-functions/https';
import { object, string, type InferType } from 'yup';

import { getAccountReference } from '../../functions/src/account/accountDocument';
import { parseRequest } from '../../functions/src/callable/parseRequest';
import { hashSubject } from '../../functions/src/callable/rateLimit';
import { requireAccount } from '../../functions/src/callable/requireAccount';
import { getAdminFirestore } from '../../functions/src/firebaseAdmin';
import type { IsoInstant } from '../../src/lib/dates/isoDate';
import type { Subscription } from '../../src/lib/subscription/entitlement';
import { PRODUCT_IDS } from '../../src/lib/subscription/plans';

type Receipt = Subscription & { expiresAt: IsoInstant };

const requestSchema = object({ productId: string().oneOf(Object.values(PRODUCT_IDS)) }).required();

/** Without `productId`, the request restores the last purchase. */
export type FakePurchaseRequest = InferType<typeof requestSchema>;

function createReceipt(productId: string): Receipt {
  const monthCount = productId === PRODUCT_IDS.yearly ? 12 : 1;
  return { productId, expiresAt: addMonths(new Date(), monthCount).toISOString(), source: 'store' };
}

/**
 * The server side of `FakeBilling`. A receipt is stored by e-mail address, so that it outlives the
 * Keelbook account as an app store's receipt does.
 */
export const recordFakePurchase = onCall<unknown>(async (request): Promise<Receipt | null> => {
  const { uid } = await requireAccount(request);
  const { productId } = parseRequest(requestSchema, request.data);
  const receiptReference = getAdminFirestore()
    .collection('fakeReceipts')
    .doc(hashSubject(request.auth?.token.email ?? uid));

  if (productId) await receiptReference.set(createReceipt(productId));
  const receipt = (await receiptReference.get()).data() as Receipt | undefined;
  if (!receipt) return null;
  await getAccountReference(uid).update({
    subscription: { ...receipt, expiresAt: new Date(receipt.expiresAt) },
  });
  return receipt;
});
