import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';

/** Hides the app's content in the app switcher. */
export function useScreenPrivacy(): void {
  const { operatingSystem, logger } = useServices();

  useEffect(() => {
    operatingSystem
      .enableScreenPrivacy()
      .catch((error: unknown) => logger.logError('Enabling screen privacy failed', error));
  }, [operatingSystem, logger]);
}
