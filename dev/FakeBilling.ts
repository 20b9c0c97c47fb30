import { httpsCallableFromURL } from 'firebase/functions';

import type { Subscription } from '../src/lib/subscription/entitlement';
import type { FirebaseClients } from '../src/services/firebase/initializeFirebase';
import { toCallableError } from '../src/services/firebase/toCallableError';
import type { Billing, PurchaseOutcome } from '../src/services/interfaces/Billing';
import { createResultQueue } from './fakes/createResultQueue';
import type { FakePurchaseRequest } from './functions/recordFakePurchase';

interface FakeBilling extends Billing {
  /** Sets the outcome of the next purchase. A promise simulates a slow app store. */
  queueOutcome: (outcome: PurchaseOutcome | Promise<PurchaseOutcome>) => void;
  /** Completes the last purchase whose outcome was `pending`. */
  approvePendingPurchase: () => Promise<void>;
}

const FUNCTION_NAME = 'recordFakePurchase';

/** An app store that charges nothing. A purchase succeeds unless another outcome is queued. */
export function createFakeBilling({ functions, getFunctionUrl }: FirebaseClients): FakeBilling {
  const callFunction = httpsCallableFromURL<FakePurchaseRequest, Subscription | null>(
    functions,
    getFunctionUrl(FUNCTION_NAME),
  );
  const outcomes = createResultQueue<PurchaseOutcome | Promise<PurchaseOutcome>>();
  let cachedReceipt: Subscription | null = null;
  let pendingProductId: string | null = null;

  async function recordPurchase(request: FakePurchaseRequest) {
    try {
      cachedReceipt = (await callFunction(request)).data;
      return cachedReceipt;
    } catch (error) {
      throw toCallableError(FUNCTION_NAME, error);
    }
  }

  return {
    getEntitlement: async () => cachedReceipt,
    purchase: async (productId) => {
      const outcome = (await outcomes.dequeueResult()) ?? 'purchased';
      if (outcome === 'purchased') await recordPurchase({ productId });
      if (outcome === 'pending') pendingProductId = productId;
      return outcome;
    },
    restore: () => recordPurchase({}),

    queueOutcome: outcomes.enqueueResult,
    approvePendingPurchase: async () => {
      if (!pendingProductId) throw new Error('pendingProductId is null; no purchase is pending');
      await recordPurchase({ productId: pendingProductId });
      pendingProductId = null;
    },
  };
}
