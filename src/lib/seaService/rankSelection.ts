import type { IsoDate } from '../dates/isoDate';
import type { ProfileContent } from '../profile/profile';
import { getNextRank, isTargetRank, type TargetRank } from './rankRequirements';
import type { Rank } from './ranks';
import type { VoyageSummary } from './voyage';
import { findLatestVoyage } from './voyageDates';

/** Returns the rank in the profile, or else the rank of the latest voyage. */
export function selectCurrentRank(
  { currentRank }: Pick<ProfileContent, 'currentRank'>,
  voyages: readonly VoyageSummary[],
  currentDate: IsoDate,
): Rank | null {
  return currentRank ?? findLatestVoyage(voyages, currentDate)?.rank ?? null;
}

/** Returns the target that the user picked, or else the rank after the current one. */
export function selectTargetRank(
  profile: Pick<ProfileContent, 'currentRank' | 'targetRank'>,
  voyages: readonly VoyageSummary[],
  currentDate: IsoDate,
): TargetRank | null {
  if (isTargetRank(profile.targetRank)) return profile.targetRank;
  return getNextRank(selectCurrentRank(profile, voyages, currentDate));
}
