import { useMemo } from 'react';

import { truncateEarlierOpenVoyages } from '../lib/seaService/earlierOpenVoyages';
import type { Voyage } from '../lib/seaService/voyage';
import { useCurrentDate } from './useCurrentDate';
import { useVoyages } from './useVoyages';

/** Returns the voyages with the dates that sea time counts. Edits must start from `useVoyages`. */
export function useCountedVoyages(): readonly Voyage[] {
  const voyages = useVoyages();
  const currentDate = useCurrentDate();
  return useMemo(() => truncateEarlierOpenVoyages(voyages, currentDate), [voyages, currentDate]);
}
