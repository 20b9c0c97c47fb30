import { useCallback } from 'react';

import { useAppStores } from '../hooks/useAppStore';
import { loadAppStores } from '../store/createAppStores';
import { OverlayHost } from '../ui/OverlayHost';
import { LoadGate } from './LoadGate';
import { SessionRouter } from './SessionRouter';
import { useOutgoingFileCleanup } from './useOutgoingFileCleanup';
import { useScreenPrivacy } from './useScreenPrivacy';

export function SessionGate() {
  const appStores = useAppStores();
  const loadApp = useCallback(() => loadAppStores(appStores), [appStores]);
  useScreenPrivacy();
  useOutgoingFileCleanup();

  return (
    <LoadGate loadData={loadApp}>
      {/* For set-up and the lock screen. The vault has its own OverlayHost inside LockGate. */}
      <OverlayHost>
        <SessionRouter />
      </OverlayHost>
    </LoadGate>
  );
}
