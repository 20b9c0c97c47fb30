import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '../../../dev/backend/backendAddresses';
import { registerCleanup } from '../cleanupTasks';

export function formatEvents(...payloads) {
  return payloads.map((payload) => `data: ${JSON.stringify(payload)}\n\n`).join('');
}

/** Starts a server that records each request and calls `respond(response, requestIndex)`. */
export async function startEventServer(respond) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    const recordedRequest = { url, headers, body: await json(request), isClosed: false };
    response.on('close', () => (recordedRequest.isClosed = true));
    response.setHeader('Content-Type', 'text/event-stream');
    respond(response, requests.push(recordedRequest) - 1);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  registerCleanup(async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
  });
  return { url: `http://${LOOPBACK_HOST}:${server.address().port}`, requests };
}
