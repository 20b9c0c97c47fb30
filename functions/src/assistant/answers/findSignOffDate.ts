import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import {
  getUpcomingContract,
  toReadinessContract,
} from '../../../../src/lib/readiness/plannedContract';
import { findActiveVoyage } from '../../../../src/lib/seaService/voyageDates';
import type { AnswerContext } from './reply';

/** Returns the planned sign-off of the current voyage or, ashore, of the saved next contract. */
export function findSignOffDate({ vault, currentDate }: AnswerContext): IsoDate | null {
  const activeVoyage = findActiveVoyage(vault.voyages, currentDate);
  const savedContract = getUpcomingContract(vault, currentDate);
  const signOff = activeVoyage
    ? activeVoyage.plannedSignOff
    : savedContract && toReadinessContract(savedContract).signOff;
  return signOff !== null && signOff >= currentDate ? signOff : null;
}
