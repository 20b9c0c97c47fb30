import type { PermissionStatus, Unsubscribe } from './device';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  fireAt: Date;
  documentId: string;
}

export interface LocalNotifications {
  /** A notification that an earlier process scheduled can be listed although it will not fire. */
  canLoseAlarms: boolean;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Creates or renames the Android channel. Must precede `requestPermission` and scheduling. */
  configureChannel: (channelName: string) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Cancels the scheduled notifications and dismisses the delivered ones. */
  clearAllNotifications: () => Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps: (listener: (documentId: string) => void) => Unsubscribe;
}
