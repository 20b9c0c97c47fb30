import { countDaysBetween } from '../dates/dateArithmetic';
import type { IsoDate } from '../dates/isoDate';
import { toLocalIsoDate } from '../dates/localDate';
import type { Translate } from '../localization/createTranslator';
import type { VoyageSummary } from '../seaService/voyage';
import { TRIAL_DAY_COUNT, type Entitlement } from './entitlement';

/** Returns the local date on which paid features lock, or `null` when they never do. */
export function getEntitlementEndDate({ endsAt }: Entitlement): IsoDate | null {
  return endsAt === null ? null : toLocalIsoDate(new Date(endsAt));
}

export function describeEntitlement(
  entitlement: Entitlement | null,
  { currentDate, hasSubscribed }: { currentDate: IsoDate; hasSubscribed: boolean },
  t: Translate,
): string {
  if (!entitlement) return t('subscription.unknown');
  const endDate = getEntitlementEndDate(entitlement);
  if (entitlement.status === 'active' || endDate === null) return t('subscription.active');
  if (entitlement.status === 'expired') {
    return t(hasSubscribed ? 'subscription.ended' : 'subscription.trialEnded');
  }
  // The device's clock can be set before trialStart.
  const count = Math.min(TRIAL_DAY_COUNT, countDaysBetween(currentDate, endDate));
  return count > 0 ? t('subscription.trialDaysLeft', { count }) : t('subscription.trialEndsToday');
}

/** Returns the earliest planned sign-off that follows the end of a current entitlement. */
export function findUncoveredSignOff(
  entitlement: Entitlement,
  voyages: readonly VoyageSummary[],
): IsoDate | null {
  const endDate = getEntitlementEndDate(entitlement);
  if (entitlement.status === 'expired' || endDate === null) return null;
  const signOffDates = voyages.flatMap(({ signOff, plannedSignOff }) =>
    signOff === null && plannedSignOff !== null && plannedSignOff > endDate ? [plannedSignOff] : [],
  );
  return signOffDates.sort()[0] ?? null;
}
