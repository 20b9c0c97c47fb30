import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Returns a function that presses the button. `jest.restoreAllMocks` restores the platform. */
export function mockAndroidBackButton() {
  const backHandlers = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  return () => act(async () => [...backHandlers].reverse().some((handler) => handler()));
}
