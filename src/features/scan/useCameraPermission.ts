import { useEffect, useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import type { PermissionStatus } from '../../services/interfaces/device';

/** Reads the permission on mount and on each return to the foreground; `null` until then. */
export function useCameraPermission() {
  const { camera, operatingSystem } = useServices();
  const isForeground = useAppStore('environment', (state) => state.lifecycleState === 'active');
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isForeground) {
      camera.getPermission().then(setPermission, () => setPermission('undetermined'));
    }
  }, [camera, isForeground]);

  const [enableCamera] = useAsyncAction(() =>
    permission === 'denied'
      ? operatingSystem.openAppSettings()
      : camera.requestPermission().then(setPermission),
  );

  return { permission, enableCamera };
}
