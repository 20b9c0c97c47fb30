/** `unavailable`: the device has neither enrolled biometrics nor a passcode. */
export type DeviceAuthenticationResult = 'success' | 'failure' | 'unavailable';

export interface DeviceAuthenticator {
  hasEnrolledBiometrics: () => Promise<boolean>;
  /** Shows the system's biometric prompt, with the device passcode as its fallback. */
  authenticateUser: (prompt: {
    message: string;
    cancelLabel: string;
  }) => Promise<DeviceAuthenticationResult>;
}
