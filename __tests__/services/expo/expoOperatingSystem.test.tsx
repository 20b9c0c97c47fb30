import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { expoOperatingSystem } from '../../../src/services/expo/expoOperatingSystem';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn() }));

it('passes a new key each time, so that a re-created Android activity is protected too', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await expoOperatingSystem.enableScreenPrivacy();
  await expoOperatingSystem.enableScreenPrivacy();

  expect(new Set(preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2);
});
