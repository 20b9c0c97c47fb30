import { useEffect } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import { planAlerts } from '../lib/alerts/planAlerts';
import { buildAlertNotification } from '../services/alerts/buildAlertNotification';
import { useAppStore } from './useAppStore';
import { useCurrentDate } from './useCurrentDate';
import { useDocuments } from './useDocuments';
import { useNotificationPermission } from './useNotificationPermission';
import { useServices } from './useServices';
import { useVaultStore } from './useVaultStore';

/** Keeps the scheduled notifications equal to the plan. Call it once, after the records load. */
export function useAlertScheduling(): void {
  const translator = useTranslator();
  const { clock } = useServices();
  const { permission } = useNotificationPermission();
  const documents = useDocuments();
  const applyPlan = useVaultStore('alerts', (state) => state.applyPlan);
  // The effect reads the clock; a change of any of these three values runs it again.
  const currentDate = useCurrentDate();
  const timeZoneOffsetMs = useAppStore('environment', (state) => state.timeZoneOffsetMs);
  const isBackground = useAppStore('environment', (state) => state.lifecycleState === 'background');

  useEffect(() => {
    if (permission === null) return;
    const alerts = planAlerts(documents, clock.getCurrentTime());
    const plan = {
      hasPermission: permission === 'granted',
      channelName: translator.t('alerts.channelName'),
      plannedNotifications: alerts.map((alert) => buildAlertNotification(alert, translator)),
    };
    const abortController = new AbortController();
    void applyPlan(plan, abortController.signal);
    return () => abortController.abort();
  }, [
    applyPlan,
    clock,
    documents,
    permission,
    translator,
    currentDate,
    timeZoneOffsetMs,
    isBackground,
  ]);
}
