import type { Entitlement } from '../lib/subscription/entitlement';
import { getCachedEntitlement } from '../lib/subscription/getCachedEntitlement';
import { useCurrentDate } from './useCurrentDate';
import { useServices } from './useServices';
import { useVaultStore } from './useVaultStore';

/** Returns `null` until the account has been fetched once. */
export function useEntitlement(): Entitlement | null {
  const { clock } = useServices();
  const account = useVaultStore('account', (state) => state.account);
  // Subscribes the caller to date changes, so that the result is re-evaluated daily.
  useCurrentDate();
  return getCachedEntitlement(account, clock.getCurrentTime());
}

export function useArePaidFeaturesLocked(): boolean {
  return useEntitlement()?.status === 'expired';
}
