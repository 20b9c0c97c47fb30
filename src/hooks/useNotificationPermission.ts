import { useEffect } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import type { PermissionStatus } from '../services/interfaces/device';
import { useAppStore } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';
import { useVaultStore } from './useVaultStore';

interface NotificationPermission {
  /** `null` before the first read. */
  permission: PermissionStatus | null;
  /** Shows the system prompt, or opens the system settings when `permission` is `denied`. */
  enableNotifications: () => void;
}

/** Reads the permission on mount and on each return to the foreground. */
export function useNotificationPermission(): NotificationPermission {
  const { t } = useTranslator();
  const { operatingSystem } = useServices();
  const isForeground = useAppStore('environment', (state) => state.lifecycleState === 'active');
  const permission = useVaultStore('alerts', (state) => state.permission);
  const refreshPermission = useVaultStore('alerts', (state) => state.refreshPermission);
  const requestPermission = useVaultStore('alerts', (state) => state.requestPermission);

  useEffect(() => {
    if (isForeground) void refreshPermission();
  }, [isForeground, refreshPermission]);

  const [enableNotifications] = useAsyncAction(() =>
    permission === 'denied'
      ? operatingSystem.openAppSettings()
      : requestPermission(t('alerts.channelName')),
  );

  return { permission, enableNotifications };
}
