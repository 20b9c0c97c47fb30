import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotifications } from '../interfaces/LocalNotifications';
import { toPermissionStatus } from './toPermissionStatus';

const CHANNEL_ID = 'expiry-alerts';

/** Without a handler, the library discards a notification that fires while the app is open. */
export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export const expoNotifications: LocalNotifications = {
  // A force stop, which some vendors' task managers apply, cancels the app's alarms. The library
  // lists its own stored requests, and sets their alarms again only after a reboot or an update.
  canLoseAlarms: Platform.OS === 'android',

  getPermission: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Notifications.requestPermissionsAsync().then(toPermissionStatus),

  configureChannel: async (channelName) => {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  listScheduledIds: async () => {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  scheduleNotification: async ({ id, title, body, fireAt, documentId }) => {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { documentId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelNotification: Notifications.cancelScheduledNotificationAsync,

  clearAllNotifications: async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps: (listener) => {
    function reportTap(response: Notifications.NotificationResponse) {
      // The library would return the same response to the next subscriber.
      Notifications.clearLastNotificationResponse();
      const documentId = response.notification.request.content.data?.documentId;
      if (typeof documentId === 'string') listener(documentId);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },
};
