import * as logger from 'firebase-functions/logger';

import { MAX_MESSAGE_LENGTH } from '../../../src/lib/assistant/chatMessage';
import type { AskAssistantRequest } from '../../../src/lib/callables/askAssistant';
import { createRefusal } from '../callable/createRefusal';
import { answerQuestion } from './answerQuestion';
import { truncateMessage } from './answers/reply';
import { buildModelMessages } from './languageModel/buildModelMessages';
import { readModelSettings } from './languageModel/modelSettings';
import { CompletionError, streamCompletion } from './languageModel/streamCompletion';

interface ReplyOptions {
  sendText: (text: string) => Promise<unknown>;
  /** Aborted when the client disconnects. */
  signal?: AbortSignal;
}

function generateChunks(request: AskAssistantRequest, signal?: AbortSignal) {
  const modelSettings = request.disclosedEngine === 'builtIn' ? null : readModelSettings();
  return modelSettings
    ? streamCompletion(modelSettings, buildModelMessages(request), { signal })
    : answerQuestion(request).text.split(/(?<=\n)(?=.)/);
}

/** Passes the reply to `sendText` in chunks and resolves to the whole of it. */
export async function streamReply(
  request: AskAssistantRequest,
  { sendText, signal }: ReplyOptions,
): Promise<string> {
  let reply = '';
  try {
    for await (const chunk of generateChunks(request, signal)) {
      const sentLength = reply.length;
      reply += chunk;
      await sendText(truncateMessage(reply).slice(sentLength));
      if (reply.length > MAX_MESSAGE_LENGTH) break;
    }
    if (reply.trim() === '') throw new CompletionError('The completion has no text');
    return truncateMessage(reply);
  } catch (error) {
    if (!(error instanceof CompletionError)) throw error;
    if (!signal?.aborted) logger.error(`The language model failed: ${error.message}`);
    throw createRefusal('modelUnavailable', error.message);
  }
}
