import type { LocalNotification, LocalNotifications } from '../interfaces/LocalNotifications';

export interface NotificationPlan {
  /** iOS rejects a scheduling request without the permission. Cancelling needs none. */
  hasPermission: boolean;
  channelName: string;
  plannedNotifications: readonly LocalNotification[];
  /** Also schedules the notifications that the system already lists. */
  shouldRescheduleAll?: boolean;
}

/** Makes the system's schedule equal to the plan. It makes no further call once `signal` aborts. */
export async function reconcileNotifications(
  notifications: LocalNotifications,
  { hasPermission, channelName, plannedNotifications, shouldRescheduleAll }: NotificationPlan,
  signal: AbortSignal,
): Promise<void> {
  const scheduledIds = new Set(await notifications.listScheduledIds());
  const plannedIds = new Set(plannedNotifications.map(({ id }) => id));

  // Cancelling first keeps the total below the iOS limit.
  for (const id of scheduledIds) {
    if (signal.aborted) return;
    if (!plannedIds.has(id)) await notifications.cancelNotification(id);
  }

  const missingNotifications = plannedNotifications.filter(
    ({ id }) => shouldRescheduleAll || !scheduledIds.has(id),
  );
  if (!hasPermission || missingNotifications.length === 0) return;
  await notifications.configureChannel(channelName);
  for (const notification of missingNotifications) {
    if (signal.aborted) return;
    await notifications.scheduleNotification(notification);
  }
}
