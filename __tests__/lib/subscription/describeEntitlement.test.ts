import { createTranslator } from '../../../src/lib/localization/createTranslator';
import {
  describeEntitlement,
  findUncoveredSignOff,
} from '../../../src/lib/subscription/describeEntitlement';
import { buildVoyage } from '../../support/builders';

const { t } = createTranslator('en');
const endsAt = new Date(2027, 0, 17, 12).toISOString();

describe('describeEntitlement', () => {
  it.each([
    ['trial', '2027-01-08', false, 'Free trial: 9 days left'],
    ['trial', '2027-01-17', false, 'Free trial: ends today'],
    ['trial', '2020-01-01', false, 'Free trial: 14 days left'],
    ['active', '2027-01-08', true, 'You’re subscribed'],
    ['expired', '2027-01-18', false, 'Your free trial has ended'],
    ['expired', '2027-01-18', true, 'Your subscription has ended'],
  ])(
    'describes status %s on %s with hasSubscribed %s',
    (status, currentDate, hasSubscribed, expectedText) => {
      expect(describeEntitlement({ status, endsAt }, { currentDate, hasSubscribed }, t)).toBe(
        expectedText,
      );
    },
  );
});

describe('findUncoveredSignOff', () => {
  it.each([
    ['a sign-off after the end', { status: 'trial', endsAt }, '2027-01-18', '2027-01-18'],
    ['a sign-off on the last day', { status: 'trial', endsAt }, '2027-01-17', null],
    ['no planned sign-off', { status: 'trial', endsAt }, null, null],
    ['an unlimited subscription', { status: 'active', endsAt: null }, '2027-06-01', null],
    ['an expired entitlement', { status: 'expired', endsAt }, '2027-06-01', null],
  ])('evaluates %s', (_description, entitlement, plannedSignOff, expectedDate) => {
    const voyage = buildVoyage({ signOff: null, plannedSignOff });

    expect(findUncoveredSignOff(entitlement, [voyage])).toBe(expectedDate);
  });

  it('ignores a voyage that was signed off early', () => {
    const voyage = buildVoyage({ signOff: '2027-01-01', plannedSignOff: '2027-06-01' });

    expect(findUncoveredSignOff({ status: 'trial', endsAt }, [voyage])).toBeNull();
  });
});
