import { useMemo } from 'react';

import { useCountedVoyages } from '../../hooks/useCountedVoyages';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { calculateSeaTime, type SeaTime } from '../../lib/seaService/seaTime';

export function useSeaTime(): SeaTime {
  const voyages = useCountedVoyages();
  const currentDate = useCurrentDate();
  return useMemo(() => calculateSeaTime(voyages, currentDate), [voyages, currentDate]);
}
