import { onCall } from 'firebase-functions/https';

import {
  askAssistantRequestSchema,
  type AskAssistantResponse,
} from '../../../src/lib/callables/askAssistant';
import { authorizeAiRequest } from '../callable/authorizeAiRequest';

/** Answers a question about the summary in the request. Neither is stored or logged. */
export const askAssistant = onCall<unknown, Promise<AskAssistantResponse>, AskAssistantResponse>(
  { memory: '512MiB', timeoutSeconds: 180 },
  async (request, response) => {
    const data = await authorizeAiRequest(request, askAssistantRequestSchema, 'askAssistant');
    // A deferred import keeps the lexicons out of the cold start of the other functions.
    const { streamReply } = await import('./streamReply');
    const text = await streamReply(data, {
      sendText: async (chunk) => response?.sendChunk({ text: chunk }),
      signal: response?.signal,
    });
    return { text };
  },
);
