import { useMemo } from 'react';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useVoyages } from '../../hooks/useVoyages';
import { calculateSeaTime, type SeaTime } from '../../lib/seaService/seaTime';

export function useSeaTime(): SeaTime {
  const voyages = useVoyages();
  const currentDate = useCurrentDate();
  return useMemo(() => calculateSeaTime(voyages, currentDate), [voyages, currentDate]);
}
