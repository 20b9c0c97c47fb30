import { useMemo } from 'react';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useVaultStore } from '../../hooks/useVaultStore';
import { calculatePromotionProgress, type PromotionProgress } from '../../lib/seaService/promotion';
import { selectTargetRank } from '../../lib/seaService/rankSelection';
import { useVoyages } from './useVoyages';

/** Returns `null` when the user has picked no target and the current rank has no successor. */
export function usePromotionProgress(): PromotionProgress | null {
  const profile = useVaultStore('records', (state) => state.profile);
  const voyages = useVoyages();
  const currentDate = useCurrentDate();
  return useMemo(() => {
    const targetRank = selectTargetRank(profile, voyages, currentDate);
    return targetRank && calculatePromotionProgress(targetRank, voyages, currentDate);
  }, [profile, voyages, currentDate]);
}
