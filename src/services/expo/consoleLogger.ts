import type { Logger } from '../interfaces/device';

export const consoleLogger: Logger = {
  logError: (message, error) => console.error(message, error),
};
