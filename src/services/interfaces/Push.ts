import type { Unsubscribe } from './device';

/** Remote messages. A message has no content: it only prompts the app to sync. */
export interface Push {
  register: () => Promise<void>;
  onMessage: (listener: () => void) => Unsubscribe;
}
