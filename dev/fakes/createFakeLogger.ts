import type { Logger } from '../../src/services/interfaces/device';

export function createFakeLogger(): Logger {
  return { logError: () => {} };
}
