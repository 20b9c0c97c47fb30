import { subHours } from 'date-fns/subHours';
import { useEffect } from 'react';

import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';

const OUTGOING_FILE_LIFETIME_HOURS = 1;
const CLEANUP_INTERVAL_MS = 10 * 60_000;

/** Periodically deletes the expired plaintext files that were created for sharing. */
export function useOutgoingFileCleanup(): void {
  const { fileSharer, clock, logger } = useServices();
  const isBackground = useAppStore('environment', (state) => state.lifecycleState === 'background');

  useEffect(() => {
    if (isBackground) return;
    function deleteExpiredFiles() {
      fileSharer
        .deleteFilesCreatedBefore(subHours(clock.getCurrentTime(), OUTGOING_FILE_LIFETIME_HOURS))
        .catch((error: unknown) => logger.logError('Deleting outgoing files failed', error));
    }
    deleteExpiredFiles();
    const cleanupTimer = setInterval(deleteExpiredFiles, CLEANUP_INTERVAL_MS);
    return () => clearInterval(cleanupTimer);
  }, [isBackground, fileSharer, clock, logger]);
}
