import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useEffect, useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { SecretType } from '../../lib/session/getAttemptDelayMs';

const REFRESH_INTERVAL_MS = 1000;

/** `delayMessage` is `null` while an attempt is allowed. Call `refreshDelay` after a failure. */
export function useAttemptDelay(secretType: SecretType) {
  const { t } = useTranslator();
  const { logger } = useServices();
  const getRemainingDelayMs = useAppStore('lock', (state) => state.getRemainingDelayMs);
  const [minuteCount, setMinuteCount] = useState(0);
  const isDelayed = minuteCount > 0;

  const refreshDelay = useCallback(
    () =>
      getRemainingDelayMs(secretType).then(
        (delayMs) => setMinuteCount(Math.ceil(delayMs / millisecondsInMinute)),
        (error: unknown) => logger.logError(`Reading the ${secretType} attempts failed`, error),
      ),
    [getRemainingDelayMs, secretType, logger],
  );

  useEffect(() => void refreshDelay(), [refreshDelay]);

  useEffect(() => {
    if (!isDelayed) return;
    const refreshTimer = setInterval(() => void refreshDelay(), REFRESH_INTERVAL_MS);
    return () => clearInterval(refreshTimer);
  }, [isDelayed, refreshDelay]);

  return { delayMessage: isDelayed ? t('lock.delay', { count: minuteCount }) : null, refreshDelay };
}
