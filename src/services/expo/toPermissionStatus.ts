import { PermissionStatus as ExpoPermissionStatus, type PermissionResponse } from 'expo';

import type { PermissionStatus } from '../interfaces/device';

export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === ExpoPermissionStatus.GRANTED) return 'granted';
  // Android reports `denied` for notifications before the first prompt, and after one refusal
  // it still shows the prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}
