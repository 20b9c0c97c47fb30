import type { GetAccountResponse } from '../callables/callables';
import { calculateEntitlement, type Entitlement } from './entitlement';

/** Evaluates a cached account. A device clock set before `serverTime` does not extend it. */
export function getCachedEntitlement(
  account: GetAccountResponse | null,
  deviceTime: Date,
): Entitlement | null {
  if (!account) return null;
  const currentTimeMs = Math.max(deviceTime.getTime(), Date.parse(account.serverTime));
  return calculateEntitlement(account, new Date(currentTimeMs));
}
