import { getBackendPorts } from '../../dev/backend/backendAddresses';

// All devices share the global fetch. A request's `key` parameter is the name of its device.
const connectionsByDeviceName = new Map();
const nodeFetch = globalThis.fetch;

/** Firebase Auth leaks a timer when fetch rejects, so its requests fail as the body is read. */
export function createInterruptedResponse() {
  return { json: () => Promise.reject(new TypeError('Network request failed')) };
}

function assertOnline({ connectivity, signal }) {
  if (!connectivity.isOnline() || signal.aborted) throw new TypeError('Network request failed');
}

async function sendDeviceRequest(connection, url, options) {
  assertOnline(connection);
  const response = await nodeFetch(url, { signal: connection.signal, ...options });
  // The server has handled a request that was in flight, but its response is lost.
  assertOnline(connection);
  return response;
}

globalThis.fetch = (url, options) => {
  const connection = connectionsByDeviceName.get(/[?&]key=([\w-]+)/.exec(String(url))?.[1]);
  if (!connection) return nodeFetch(url, options);

  const responsePromise = sendDeviceRequest(connection, url, options);
  const isAuthRequest = Number(new URL(url).port) === getBackendPorts().auth;
  return isAuthRequest ? responsePromise.catch(createInterruptedResponse) : responsePromise;
};

/** Fails the device's requests while it is offline. The returned function aborts all of them. */
export function connectDevice(deviceName, connectivity) {
  const abortController = new AbortController();
  connectionsByDeviceName.set(deviceName, { connectivity, signal: abortController.signal });
  return () => abortController.abort();
}
