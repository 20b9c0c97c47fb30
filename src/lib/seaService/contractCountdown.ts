import { countDaysBetween } from '../dates/dateArithmetic';
import type { IsoDate } from '../dates/isoDate';
import type { VoyageDates } from './voyageDates';

interface ContractCountdown {
  plannedSignOff: IsoDate;
  /** 0 on and after `plannedSignOff`. */
  remainingDays: number;
  /** 0 to 100, rounded down so that 100 means that no day remains. */
  elapsedPercent: number;
}

/** Returns `null` when the voyage has no `plannedSignOff`. */
export function calculateContractCountdown(
  { signOn, plannedSignOff }: VoyageDates,
  currentDate: IsoDate,
): ContractCountdown | null {
  if (plannedSignOff === null) return null;
  const remainingDays = Math.max(0, countDaysBetween(currentDate, plannedSignOff));
  if (remainingDays === 0) return { plannedSignOff, remainingDays, elapsedPercent: 100 };
  const elapsedDays = Math.max(0, countDaysBetween(signOn, currentDate));
  const elapsedPercent = Math.floor((100 * elapsedDays) / (elapsedDays + remainingDays));
  return { plannedSignOff, remainingDays, elapsedPercent };
}
