import { JSDOM, VirtualConsole } from 'jsdom';

import { registerCleanup } from '../cleanupTasks';

/** Gives react-native-sse an XMLHttpRequest that streams from `url`, for the current test. */
export function installXmlHttpRequest(url) {
  // An unconnected console discards the message that jsdom logs for each network error.
  const { window } = new JSDOM('', { url, virtualConsole: new VirtualConsole() });
  const originalXmlHttpRequest = globalThis.XMLHttpRequest;
  globalThis.XMLHttpRequest = window.XMLHttpRequest;
  registerCleanup(() => {
    window.close();
    globalThis.XMLHttpRequest = originalXmlHttpRequest;
  });
}
