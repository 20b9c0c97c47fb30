import { waitUntil } from './waitUntil';

/** Resolves to the first file for which the app opens the share sheet. */
export function waitForSharedFile(app) {
  return waitUntil(() => app.device.services.fileSharer.sharedFiles[0]);
}
