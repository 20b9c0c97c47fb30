import type {
  DeviceAuthenticationResult,
  DeviceAuthenticator,
} from '../../src/services/interfaces/DeviceAuthenticator';

interface FakeDeviceAuthenticator extends DeviceAuthenticator {
  isEnrolled: boolean;
  /** The result of each subsequent prompt. */
  result: DeviceAuthenticationResult;
  promptMessages: string[];
}

export function createFakeDeviceAuthenticator(): FakeDeviceAuthenticator {
  const authenticator: FakeDeviceAuthenticator = {
    isEnrolled: true,
    result: 'success',
    promptMessages: [],

    hasEnrolledBiometrics: async () => authenticator.isEnrolled,
    authenticateUser: async ({ message }) => {
      authenticator.promptMessages.push(message);
      return authenticator.result;
    },
  };
  return authenticator;
}
