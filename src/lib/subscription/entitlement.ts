import { MILLISECONDS_PER_DAY, type IsoInstant } from '../dates/isoDate';

export const TRIAL_DAY_COUNT = 14;

export interface Subscription {
  productId: string;
  /** `null` when the subscription does not expire. */
  expiresAt: IsoInstant | null;
  source: 'trial' | 'store';
}

/** The fields of the account document. Only the server writes them. */
export interface Account {
  trialStart: IsoInstant;
  subscription: Subscription | null;
}

export interface Entitlement {
  status: 'trial' | 'active' | 'expired';
  /** When paid features lock or locked; `null` for a subscription that does not expire. */
  endsAt: IsoInstant | null;
}

export function calculateEntitlement(account: Account, currentTime: Date): Entitlement {
  const { subscription, trialStart } = account;
  if (subscription?.expiresAt === null) return { status: 'active', endsAt: null };

  const trialEndMs = Date.parse(trialStart) + TRIAL_DAY_COUNT * MILLISECONDS_PER_DAY;
  const subscriptionEndMs = subscription ? Date.parse(subscription.expiresAt) : 0;
  const endsAt = new Date(Math.max(trialEndMs, subscriptionEndMs)).toISOString();
  if (currentTime.getTime() < subscriptionEndMs) return { status: 'active', endsAt };
  return { status: currentTime.getTime() < trialEndMs ? 'trial' : 'expired', endsAt };
}
