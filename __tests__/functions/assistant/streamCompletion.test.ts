import { streamCompletion } from '../../../functions/src/assistant/languageModel/streamCompletion';
import { buildCompletionChunk } from '../../support/assistant/assistantRequests';
import { formatEvents, startEventServer } from '../../support/assistant/startEventServer';

const MESSAGES = [{ role: 'user', content: 'Hello' }];
const TEXT_EVENT = formatEvents(buildCompletionChunk('护照'));
const DONE_EVENT = 'data: [DONE]\n\n';

async function collectChunks(server, { apiKey = null, ...options } = {}) {
  const settings = { baseUrl: `${server.url}/v1`, model: 'test-model', apiKey };
  const chunks = [];
  for await (const chunk of streamCompletion(settings, MESSAGES, options)) chunks.push(chunk);
  return chunks;
}

it('posts a streaming chat-completions request with the key', async () => {
  const server = await startEventServer((response) => response.end(DONE_EVENT));

  await collectChunks(server, { apiKey: 'test-key' });

  expect(server.requests).toMatchObject([
    {
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
      body: { model: 'test-model', messages: MESSAGES, stream: true },
    },
  ]);
});

it('sends no Authorization header without a key', async () => {
  const server = await startEventServer((response) => response.end(DONE_EVENT));

  await collectChunks(server);

  expect(server.requests[0].headers).not.toHaveProperty('authorization');
});

it('yields only the deltas that have content', async () => {
  const events = formatEvents(
    { choices: [] },
    buildCompletionChunk(null),
    buildCompletionChunk('A'),
    buildCompletionChunk('B', 'stop'),
  );
  const server = await startEventServer((response) => response.end(`: ping\n\n${events}`));

  expect(await collectChunks(server)).toEqual(['A', 'B']);
});

it('decodes a character that is split across two writes', async () => {
  const bytes = Buffer.from(TEXT_EVENT + DONE_EVENT);
  const splitIndex = bytes.indexOf('护') + 1;
  const server = await startEventServer((response) => {
    response.write(bytes.subarray(0, splitIndex));
    setTimeout(() => response.end(bytes.subarray(splitIndex)), 20);
  });

  expect(await collectChunks(server)).toEqual(['护照']);
});

it.each([
  [
    'an error status',
    (response) => response.writeHead(429).end('PRIVATE'),
    'The endpoint responded with HTTP status 429',
  ],
  [
    'an error event',
    (response) => response.end(formatEvents({ error: 'PRIVATE' })),
    'The endpoint sent an error event',
  ],
  [
    'malformed JSON',
    (response) => response.end('data: PRIVATE\n\n'),
    'The request failed with SyntaxError',
  ],
  [
    'an early end',
    (response) => response.end(TEXT_EVENT),
    'The stream ended without a finish_reason or [DONE]',
  ],
  [
    'a closed socket',
    (response) => response.write(TEXT_EVENT, () => response.destroy()),
    'The request failed with TypeError',
  ],
])('reports %s without quoting the response', async (_description, respond, message) => {
  const server = await startEventServer(respond);

  await expect(collectChunks(server)).rejects.toMatchObject({ name: 'CompletionError', message });
});

it.each([
  ['before the headers', () => undefined],
  ['after a chunk', (response) => response.write(TEXT_EVENT)],
])('times out on a stall %s', async (_description, respond) => {
  const server = await startEventServer(respond);

  await expect(collectChunks(server, { eventTimeoutMs: 300 })).rejects.toThrow(
    'no event for 300 ms',
  );
});

it('does not follow a redirect', async () => {
  const server = await startEventServer((response) =>
    response.writeHead(307, { Location: '/other' }).end(),
  );

  await expect(collectChunks(server)).rejects.toThrow();

  expect(server.requests).toHaveLength(1);
});
