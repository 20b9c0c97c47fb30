import { useState } from 'react';

import { useArePaidFeaturesLocked } from '../../hooks/useEntitlement';

/** Stays `false` once it has been `false`, so that the end of the trial closes no open form. */
export function useIsRecordCreationLocked(): boolean {
  const arePaidFeaturesLocked = useArePaidFeaturesLocked();
  const [isLocked, setIsLocked] = useState(arePaidFeaturesLocked);
  if (isLocked && !arePaidFeaturesLocked) setIsLocked(false);
  return isLocked;
}
