import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { getErrorMessageKey } from '../../lib/localization/getErrorMessageKey';
import type { TranslationKey } from '../../lib/localization/messages';

/** Runs `task` on mount and on each `retryTask`. `task` must keep its identity between renders. */
export function useMountTask(task: () => Promise<void>) {
  const { logger } = useServices();
  const [errorKey, setErrorKey] = useState<TranslationKey | null>(null);

  useEffect(() => {
    if (errorKey) return;
    task().catch((error: unknown) => {
      const messageKey = getErrorMessageKey(error);
      if (!messageKey) logger.logError('Set-up task failed', error);
      setErrorKey(messageKey ?? 'errors.generic');
    });
  }, [errorKey, task, logger]);

  return { errorKey, retryTask: () => setErrorKey(null) };
}
