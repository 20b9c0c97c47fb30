import { format } from 'node:util';

import { getBackendPorts } from '../../../dev/backend/backendAddresses';
import { runCleanupTasks } from '../cleanupTasks';

// A test that expects console output replaces the method with `jest.spyOn`.
const consoleMessages = [];
for (const method of ['error', 'warn']) {
  console[method] = (...values) => consoleMessages.push(`console.${method}: ${format(...values)}`);
}

// Loading a test file can block the event loop for longer than the emulators' keep-alive timeout.
// A pooled socket would then be reused after the server has closed it.
const pooledFetch = globalThis.fetch;
const backendPorts = Object.values(getBackendPorts());
globalThis.fetch = (url, options) => {
  if (!backendPorts.includes(Number(new URL(url).port))) return pooledFetch(url, options);
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return pooledFetch(url, { ...options, headers });
};

afterEach(async () => {
  await runCleanupTasks();
  const unexpectedMessages = consoleMessages.splice(0);
  if (unexpectedMessages.length > 0) throw new Error(unexpectedMessages.join('\n\n'));
});
