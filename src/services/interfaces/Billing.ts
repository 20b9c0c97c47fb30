import type { Subscription } from '../../lib/subscription/entitlement';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

/**
 * The app store's billing. An adapter has the server verify and record each purchase; the app
 * unlocks features only from the account that `getAccount` returns.
 */
export interface Billing {
  /** Resolves to the subscription that the store holds for this user, or to `null`. */
  getEntitlement: () => Promise<Subscription | null>;
  purchase: (productId: string) => Promise<PurchaseOutcome>;
  /** Has the server record an earlier purchase. Resolves to `null` when there is none. */
  restore: () => Promise<Subscription | null>;
}
