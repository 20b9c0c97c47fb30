import * as Notifications from 'expo-notifications';

import { expoNotifications } from '../../../src/services/expo/expoNotifications';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const RESPONSE = { notification: { request: { content: { data: { documentId: 'document-1' } } } } };

function mockLastResponse(response) {
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  Notifications.clearLastNotificationResponse.mockImplementation(() => mockLastResponse(null));
}

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await expoNotifications.getPermission()).toBe(expectedStatus);
});

it('reports the tap that launched the app only to the first subscription', () => {
  mockLastResponse(RESPONSE);
  const listener = jest.fn();

  expoNotifications.subscribeToTaps(listener);
  expoNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['document-1']]);
});

it('reports a tap while the app is running', () => {
  mockLastResponse(null);
  const listener = jest.fn();
  expoNotifications.subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(RESPONSE);

  expect(listener.mock.calls).toEqual([['document-1']]);
});
