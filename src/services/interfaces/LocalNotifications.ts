import type { PermissionStatus, Unsubscribe } from './device';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  fireAt: Date;
  documentId: string;
}

export interface LocalNotifications {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Creates or renames the Android channel. Must precede `requestPermission` and scheduling. */
  configureChannel: (channelName: string) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Cancels the scheduled notifications and dismisses the delivered ones. */
  clearAllNotifications: () => Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps: (listener: (documentId: string) => void) => Unsubscribe;
}
