import { addMonthsToDate } from '../dates/dateArithmetic';
import type { IsoDate } from '../dates/isoDate';
import type { PlannedContract, ProfileContent } from '../profile/profile';
import type { VoyageSummary } from '../seaService/voyage';
import { findLatestVoyage } from '../seaService/voyageDates';
import type { ReadinessContract } from './readiness';

const DEFAULT_CONTRACT_MONTHS = 6;
export const MAX_CONTRACT_MONTHS = 12;

export function toReadinessContract(plannedContract: PlannedContract): ReadinessContract {
  const { contractMonths, ...contract } = plannedContract;
  return { ...contract, signOff: addMonthsToDate(contract.signOn, contractMonths) };
}

/** Returns the saved contract, or `null` when there is none or its sign-on date has passed. */
export function getUpcomingContract(
  { plannedContract }: Pick<ProfileContent, 'plannedContract'>,
  currentDate: IsoDate,
): PlannedContract | null {
  return plannedContract && plannedContract.signOn >= currentDate ? plannedContract : null;
}

/** Returns a contract like the user's last one that starts on `currentDate`. */
export function createDefaultContract(
  { plannedContract, currentRank }: Pick<ProfileContent, 'plannedContract' | 'currentRank'>,
  voyages: readonly VoyageSummary[],
  currentDate: IsoDate,
): PlannedContract {
  const latestVoyage = findLatestVoyage(voyages, currentDate);
  return {
    signOn: currentDate,
    contractMonths: plannedContract?.contractMonths ?? DEFAULT_CONTRACT_MONTHS,
    rank: plannedContract?.rank ?? currentRank ?? latestVoyage?.rank ?? null,
    vesselType: plannedContract?.vesselType ?? latestVoyage?.vesselType ?? null,
    flag: plannedContract?.flag ?? null,
  };
}
