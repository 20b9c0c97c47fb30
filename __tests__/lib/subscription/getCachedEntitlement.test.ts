import { getCachedEntitlement } from '../../../src/lib/subscription/getCachedEntitlement';

const TRIAL_START = '2027-01-01T00:00:00.000Z';
const AFTER_TRIAL = '2027-02-01T00:00:00.000Z';

function buildAccount(serverTime) {
  return { trialStart: TRIAL_START, subscription: null, serverTime };
}

it('returns null without a cached account', () => {
  expect(getCachedEntitlement(null, new Date(TRIAL_START))).toBeNull();
});

it('ends the trial by deviceTime while the device is offline', () => {
  expect(getCachedEntitlement(buildAccount(TRIAL_START), new Date(AFTER_TRIAL)).status).toBe(
    'expired',
  );
});

it('ignores a deviceTime before serverTime', () => {
  expect(getCachedEntitlement(buildAccount(AFTER_TRIAL), new Date(TRIAL_START)).status).toBe(
    'expired',
  );
});
