import { useMemo } from 'react';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useVaultStore } from '../../hooks/useVaultStore';
import { calculateSeaTime, type SeaTime } from '../../lib/seaService/seaTime';
import type { Voyage } from '../../lib/seaService/voyage';

export function useVoyages(): readonly Voyage[] {
  return useVaultStore('records', (state) => state.voyages);
}

export function useSeaTime(): SeaTime {
  const voyages = useVoyages();
  const currentDate = useCurrentDate();
  return useMemo(() => calculateSeaTime(voyages, currentDate), [voyages, currentDate]);
}
