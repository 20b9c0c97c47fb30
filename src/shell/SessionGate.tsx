import { useCallback } from 'react';

import { useAppStores } from '../hooks/useAppStore';
import { loadAppStores } from '../store/createAppStores';
import { OverlayHost } from '../ui/OverlayHost';
import { LoadGate } from './LoadGate';
import { SessionRouter } from './SessionRouter';
import { usePrivacyProtection } from './usePrivacyProtection';

export function SessionGate() {
  const appStores = useAppStores();
  const loadApp = useCallback(() => loadAppStores(appStores), [appStores]);
  usePrivacyProtection();

  return (
    <LoadGate loadData={loadApp}>
      {/* Serves set-up and the lock screen. The vault has its own host, behind the lock. */}
      <OverlayHost>
        <SessionRouter />
      </OverlayHost>
    </LoadGate>
  );
}
