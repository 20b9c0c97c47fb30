import { useMemo } from 'react';

import { useCountedVoyages } from '../../hooks/useCountedVoyages';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useProfile } from '../../hooks/useProfile';
import { calculatePromotionProgress, type PromotionProgress } from '../../lib/seaService/promotion';
import { selectTargetRank } from '../../lib/seaService/rankSelection';

/** Returns `null` when the user has picked no target and the current rank has no successor. */
export function usePromotionProgress(): PromotionProgress | null {
  const profile = useProfile();
  const voyages = useCountedVoyages();
  const currentDate = useCurrentDate();
  return useMemo(() => {
    const targetRank = selectTargetRank(profile, voyages, currentDate);
    return targetRank && calculatePromotionProgress(targetRank, voyages, currentDate);
  }, [profile, voyages, currentDate]);
}
