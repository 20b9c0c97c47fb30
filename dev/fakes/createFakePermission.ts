import type { PermissionStatus } from '../../src/services/interfaces/device';

/** Starts as `undetermined`. The simulated user grants the request unless told otherwise. */
export function createFakePermission() {
  let status: PermissionStatus = 'undetermined';
  let promptResponse: PermissionStatus = 'granted';

  return {
    getPermission: async () => status,
    requestPermission: async () => {
      if (status === 'undetermined') status = promptResponse;
      return status;
    },
    setPermission: (nextStatus: PermissionStatus) => {
      status = nextStatus;
    },
    setPromptResponse: (response: PermissionStatus) => {
      promptResponse = response;
    },
  };
}
