import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '../lib/async/createSerialQueue';
import {
  reconcileNotifications,
  type NotificationPlan,
} from '../services/alerts/reconcileNotifications';
import type { PermissionStatus } from '../services/interfaces/device';
import type { VaultContext } from './VaultContext';

export interface AlertState {
  /** The notification permission; `null` before the first read. */
  permission: PermissionStatus | null;
  hasSchedulingFailed: boolean;
  /** Never rejects. */
  refreshPermission: () => Promise<void>;
  requestPermission: (channelName: string) => Promise<void>;
  /** Runs after any earlier call has finished. Never rejects. */
  applyPlan: (plan: NotificationPlan, signal: AbortSignal) => Promise<void>;
}

export function createAlertStore({ services: { notifications, logger } }: VaultContext) {
  const enqueueOperation = createSerialQueue();
  let shouldRescheduleAll = notifications.canLoseAlarms;

  async function reconcilePlan(plan: NotificationPlan, signal: AbortSignal) {
    await reconcileNotifications(notifications, { ...plan, shouldRescheduleAll }, signal);
    if (plan.hasPermission && !signal.aborted) shouldRescheduleAll = false;
  }

  return createStore<AlertState>((set) => {
    function reportFailure(error: unknown) {
      logger.logError('Alert scheduling failed', error);
      set({ hasSchedulingFailed: true });
    }

    return {
      permission: null,
      hasSchedulingFailed: false,

      refreshPermission: () =>
        notifications.getPermission().then((permission) => set({ permission }), reportFailure),

      requestPermission: async (channelName) => {
        await notifications.configureChannel(channelName);
        set({ permission: await notifications.requestPermission() });
      },

      applyPlan: (plan, signal) =>
        enqueueOperation(() =>
          reconcilePlan(plan, signal).then(
            () => set({ hasSchedulingFailed: false }),
            reportFailure,
          ),
        ),
    };
  });
}
