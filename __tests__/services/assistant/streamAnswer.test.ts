import { EVENT_TIMEOUT_MS, streamAnswer } from '../../../src/services/assistant/streamAnswer';
import { buildAssistantRequest } from '../../support/assistant/assistantRequests';
import { installXmlHttpRequest } from '../../support/assistant/installXmlHttpRequest';
import { replaceAssistantFunction } from '../../support/assistant/replaceAssistantFunction';
import { formatEvents } from '../../support/assistant/startEventServer';
import { expireTrial } from '../../support/backend/serverData';
import { createTestAccount } from '../../support/backend/testAccount';
import { createTestDevice } from '../../support/createTestDevice';
import { waitUntil } from '../../support/waitUntil';

const REQUEST = buildAssistantRequest('I join on 1 July for 6 months');
const CHUNK_EVENT = formatEvents({ message: { text: 'Not ' } });

afterEach(() => jest.useRealTimers());

async function connectToEmulator() {
  const { services } = createTestDevice();
  const account = await createTestAccount();
  await services.authentication.signInWithToken(account.customToken);
  installXmlHttpRequest(services.cloudFunctions.getFunctionUrl('askAssistant'));
  return { services, account };
}

async function connectToServer(respond) {
  const services = { authentication: { getIdToken: async () => 'token' }, cloudFunctions: {} };
  return { services, server: await replaceAssistantFunction(services, respond) };
}

function requestAnswer(services, options) {
  return streamAnswer(services, REQUEST, {
    signal: new AbortController().signal,
    onText: jest.fn(),
    ...options,
  });
}

it('receives chunks from the emulated function that concatenate to the result', async () => {
  const { services } = await connectToEmulator();
  const chunks = [];

  const reply = await requestAnswer(services, { onText: (text) => chunks.push(text) });

  expect(chunks.length).toBeGreaterThan(5);
  expect(chunks.join('')).toBe(reply);
  expect(reply).toContain('• ENG1: Expires 28 Jan 2027');
});

it('rejects with the reason of a refusal from the emulated function', async () => {
  const { services, account } = await connectToEmulator();
  await expireTrial(account.uid);

  await expect(requestAnswer(services)).rejects.toMatchObject({ reason: 'noEntitlement' });
});

it('rejects with notSignedIn when there is no ID token', async () => {
  await expect(requestAnswer(createTestDevice().services)).rejects.toMatchObject({
    reason: 'notSignedIn',
  });
});

it.each([
  ['unreachable', 'a closed socket', (response) => response.destroy()],
  ['serverError', 'HTTP 503', (response) => response.writeHead(503).end('Unavailable')],
  ['serverError', 'malformed JSON', (response) => response.end('data: {"mess\n\n')],
])('rejects with %s on %s', async (reason, _description, respond) => {
  const { services } = await connectToServer(respond);

  await expect(requestAnswer(services)).rejects.toMatchObject({ reason });
});

it.each([
  ['stalls', (response) => response.write(CHUNK_EVENT)],
  ['ends without a result', (response) => response.end(CHUNK_EVENT)],
])('rejects with timeout when the stream %s', async (_description, respond) => {
  const { services } = await connectToServer(respond);
  jest.useFakeTimers({ advanceTimers: true });

  const replyPromise = requestAnswer(services, {
    onText: () => jest.advanceTimersByTime(EVENT_TIMEOUT_MS),
  });

  await expect(replyPromise).rejects.toMatchObject({ reason: 'timeout' });
});

it('leaves no timer that could repeat the request', async () => {
  const { services } = await connectToServer((response) => response.writeHead(503).end());
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick'] });

  await expect(requestAnswer(services)).rejects.toThrow();

  expect(jest.getTimerCount()).toBe(0);
});

it('closes the connection and resolves to null when signal is aborted', async () => {
  const { services, server } = await connectToServer((response) => response.write(CHUNK_EVENT));
  const controller = new AbortController();

  const reply = await requestAnswer(services, {
    signal: controller.signal,
    onText: () => controller.abort(),
  });

  expect(reply).toBeNull();
  await waitUntil(() => server.requests[0].isClosed);
});
