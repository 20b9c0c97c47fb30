import { useCallback, useEffect, useRef, useState } from 'react';

import type { ProgressListener } from '../../lib/async/ProgressListener';
import type { TranslationKey } from '../../lib/localization/messages';
import { UserFacingError } from '../../lib/localization/UserFacingError';

interface TransferProgress {
  labelKey: TranslationKey;
  fraction: number;
}

/** Tracks one export or import at a time. Unmounting cancels it. */
export function useTransferProgress(cancellationMessageKey: TranslationKey) {
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const isCancelledRef = useRef(false);
  const cancelTransfer = useCallback(() => {
    isCancelledRef.current = true;
  }, []);
  useEffect(() => cancelTransfer, [cancelTransfer]);

  async function runTransfer(transfer: () => Promise<void>) {
    isCancelledRef.current = false;
    await transfer().finally(() => setProgress(null));
  }

  function createProgressListener(labelKey: TranslationKey): ProgressListener {
    let previousPercent = -1;
    return (fraction) => {
      if (isCancelledRef.current) {
        throw new UserFacingError('The transfer was cancelled', cancellationMessageKey);
      }
      const percent = Math.floor(fraction * 100);
      if (percent !== previousPercent) setProgress(fraction < 1 ? { labelKey, fraction } : null);
      previousPercent = percent;
    };
  }

  return { progress, runTransfer, createProgressListener, cancelTransfer };
}
