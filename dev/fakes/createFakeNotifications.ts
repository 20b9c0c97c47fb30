import type { LocalNotification } from '../../src/services/interfaces/LocalNotifications';
import { createEmitter } from './createEmitter';
import { createFakePermission } from './createFakePermission';

export function createFakeNotifications() {
  const scheduledById = new Map<string, LocalNotification>();
  const tapEmitter = createEmitter<string>();
  let launchDocumentId: string | null = null;
  let channelName: string | null = null;

  return {
    ...createFakePermission(),
    canLoseAlarms: false,
    configureChannel: async (name: string) => {
      channelName = name;
    },
    listScheduledIds: async () => [...scheduledById.keys()],
    scheduleNotification: async (notification: LocalNotification) => {
      scheduledById.set(notification.id, notification);
    },
    cancelNotification: async (id: string) => {
      scheduledById.delete(id);
    },
    clearAllNotifications: async () => scheduledById.clear(),
    subscribeToTaps: (listener: (documentId: string) => void) => {
      if (launchDocumentId !== null) listener(launchDocumentId);
      launchDocumentId = null;
      return tapEmitter.subscribe(listener);
    },

    getChannelName: () => channelName,
    /** Returns the scheduled notifications in ascending order of `fireAt`. */
    listScheduled: () =>
      [...scheduledById.values()].sort(
        (first, second) => first.fireAt.getTime() - second.fireAt.getTime(),
      ),
    /** Without a subscriber, the tap is the one that launches the app. */
    tapNotification: (documentId: string) => {
      if (tapEmitter.hasListeners()) tapEmitter.emit(documentId);
      else launchDocumentId = documentId;
    },
  };
}
