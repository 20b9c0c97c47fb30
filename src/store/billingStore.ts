import isDeepEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { extendsSubscription } from '../lib/subscription/extendsSubscription';
import type { Billing, PurchaseOutcome } from '../services/interfaces/Billing';
import type { Unsubscribe } from '../services/interfaces/device';
import type { AccountState } from './accountStore';
import type { VaultContext } from './VaultContext';

/** Tracks requests to the app store. The entitlement itself comes only from the account store. */
export interface BillingState {
  isRequestRunning: boolean;
  /** The app store has accepted a purchase that the cached account does not have yet. */
  isAwaitingConfirmation: boolean;
  purchaseProduct: (productId: string) => Promise<PurchaseOutcome>;
  /** Resolves to whether the app store has a subscription. */
  restorePurchases: () => Promise<boolean>;
  /** After each account refresh, looks for a purchase that the server has not recorded. */
  startPurchaseReconciliation: () => Unsubscribe;
}

export function createBillingStore(
  { services: { billing, logger } }: VaultContext,
  { account }: { account: StoreApi<AccountState> },
) {
  const getSubscription = () => account.getState().account?.subscription ?? null;
  // A restore can show the app store's sign-in prompt, so it runs unprompted once per launch.
  let hasRestoredAutomatically = false;

  return createStore<BillingState>((set, get) => {
    async function runRequest<Result>(sendRequest: (adapter: Billing) => Promise<Result>) {
      if (!billing) throw new Error('services.billing is null; expected a Billing adapter');
      set({ isRequestRunning: true });
      try {
        const result = await sendRequest(billing);
        if (get().isAwaitingConfirmation) {
          // A failed refresh is not a failed purchase: the next sync refreshes the account again.
          await Promise.allSettled([account.getState().refreshAccount()]);
        }
        return result;
      } finally {
        set({ isRequestRunning: false });
      }
    }

    async function restoreUnrecordedPurchase() {
      if (!billing || hasRestoredAutomatically || get().isRequestRunning) return;
      if (!extendsSubscription(await billing.getEntitlement(), getSubscription())) return;
      hasRestoredAutomatically = true;
      await get().restorePurchases();
    }

    return {
      isRequestRunning: false,
      isAwaitingConfirmation: false,

      purchaseProduct: (productId) =>
        runRequest(async (adapter) => {
          const previousSubscription = getSubscription();
          const outcome = await adapter.purchase(productId);
          const isAccepted = outcome === 'purchased' || outcome === 'pending';
          const isRecorded = !isDeepEqual(getSubscription(), previousSubscription);
          set({ isAwaitingConfirmation: isAccepted && !isRecorded });
          return outcome;
        }),

      restorePurchases: () =>
        runRequest(async (adapter) => {
          const subscription = await adapter.restore();
          set({ isAwaitingConfirmation: extendsSubscription(subscription, getSubscription()) });
          return subscription !== null;
        }),

      startPurchaseReconciliation: () =>
        account.subscribe((_state, previousState) => {
          if (!isDeepEqual(getSubscription(), previousState.account?.subscription ?? null)) {
            set({ isAwaitingConfirmation: false });
          }
          restoreUnrecordedPurchase().catch((error: unknown) =>
            logger.logError('Restoring an unrecorded purchase failed', error),
          );
        }),
    };
  });
}
