import { getBackendPorts } from '../../../dev/backend/backendAddresses';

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
