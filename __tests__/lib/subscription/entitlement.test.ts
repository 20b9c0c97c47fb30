import { calculateEntitlement } from '../../../src/lib/subscription/entitlement';

const TRIAL_START = '2027-01-01T12:00:00.000Z';
const TRIAL_END = '2027-01-15T12:00:00.000Z';
const SUBSCRIPTION_END = '2027-06-01T00:00:00.000Z';

function calculateAtTime(instant, subscription) {
  return calculateEntitlement({ trialStart: TRIAL_START, subscription }, new Date(instant));
}

function buildSubscription(expiresAt) {
  return { productId: 'monthly', source: 'store', expiresAt };
}

it('is trial until 14 days after trialStart', () => {
  expect(calculateAtTime('2027-01-15T11:59:59.999Z', null)).toEqual({
    status: 'trial',
    endsAt: TRIAL_END,
  });
});

it('is expired at the instant the trial ends', () => {
  expect(calculateAtTime(TRIAL_END, null).status).toBe('expired');
});

it('is active during the trial when a subscription exists', () => {
  expect(calculateAtTime(TRIAL_START, buildSubscription(SUBSCRIPTION_END))).toEqual({
    status: 'active',
    endsAt: SUBSCRIPTION_END,
  });
});

it('is expired at the instant the subscription ends', () => {
  expect(calculateAtTime(SUBSCRIPTION_END, buildSubscription(SUBSCRIPTION_END)).status).toBe(
    'expired',
  );
});

it('returns to trial when a subscription ends before the trial does', () => {
  expect(calculateAtTime('2027-01-10', buildSubscription('2027-01-05T00:00:00.000Z')).status).toBe(
    'trial',
  );
});

it('stays active when expiresAt is null', () => {
  expect(calculateAtTime('2040-01-01', buildSubscription(null))).toEqual({
    status: 'active',
    endsAt: null,
  });
});
