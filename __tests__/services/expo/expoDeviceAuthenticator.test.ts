import { authenticateAsync } from 'expo-local-authentication';

import { expoDeviceAuthenticator } from '../../../src/services/expo/expoDeviceAuthenticator';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel' };

it.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'failure'],
  [{ success: false, error: 'lockout' }, 'failure'],
  [{ success: false, error: 'not_enrolled' }, 'unavailable'],
  [{ success: false, error: 'passcode_not_set' }, 'unavailable'],
])('maps %j to %s', async (libraryResult, expectedResult) => {
  authenticateAsync.mockResolvedValue(libraryResult);

  expect(await expoDeviceAuthenticator.authenticateUser(PROMPT)).toBe(expectedResult);
});
