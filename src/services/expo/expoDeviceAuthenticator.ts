import {
  authenticateAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { DeviceAuthenticator } from '../interfaces/DeviceAuthenticator';

const UNAVAILABILITY_ERRORS: LocalAuthenticationError[] = [
  'not_enrolled',
  'not_available',
  'passcode_not_set',
];

export const expoDeviceAuthenticator: DeviceAuthenticator = {
  hasEnrolledBiometrics: isEnrolledAsync,

  authenticateUser: async ({ message, cancelLabel }) => {
    const result = await authenticateAsync({ promptMessage: message, cancelLabel });
    if (result.success) return 'success';
    return UNAVAILABILITY_ERRORS.includes(result.error) ? 'unavailable' : 'failure';
  },
};
