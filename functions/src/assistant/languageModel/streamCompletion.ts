import { createParser } from 'eventsource-parser';
import { clearTimeout, setTimeout } from 'node:timers';

import type { ModelMessage } from './buildModelMessages';
import type { ModelSettings } from './modelSettings';

/** Its message contains no request or response content, so it may be logged. */
export class CompletionError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'CompletionError';
  }
}

interface CompletionChunk {
  choices?: { delta?: { content?: string | null }; finish_reason?: string | null }[];
  error?: unknown;
}

interface CompletionOptions {
  signal?: AbortSignal;
  /** The longest wait for the first event and between two events. */
  eventTimeoutMs?: number;
}

const DEFAULT_EVENT_TIMEOUT_MS = 45_000;

async function requestCompletion(
  { baseUrl, model, apiKey }: ModelSettings,
  messages: readonly ModelMessage[],
  signal: AbortSignal,
): Promise<ReadableStream<Uint8Array>> {
  const response = await fetch(`${baseUrl}/chat/completions`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
    },
    body: JSON.stringify({ model, messages, stream: true }),
    // A redirect would send the user's records to an address that the operator did not set.
    redirect: 'error',
    signal,
  });
  if (!response.ok || !response.body) {
    throw new CompletionError(`The endpoint responded with HTTP status ${response.status}`);
  }
  return response.body;
}

async function* readEventData(body: ReadableStream<Uint8Array>): AsyncGenerator<string> {
  const pendingData: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => pendingData.push(data) });
  const decoder = new TextDecoder();
  for await (const bytes of body) {
    parser.feed(decoder.decode(bytes, { stream: true }));
    yield* pendingData.splice(0);
  }
}

/** Yields the text of a chat completion. Throws `CompletionError` unless the stream completes. */
export async function* streamCompletion(
  settings: ModelSettings,
  messages: readonly ModelMessage[],
  { signal, eventTimeoutMs = DEFAULT_EVENT_TIMEOUT_MS }: CompletionOptions = {},
): AsyncGenerator<string> {
  const controller = new AbortController();
  const timeoutError = new CompletionError(`The endpoint sent no event for ${eventTimeoutMs} ms`);
  const timer = setTimeout(() => controller.abort(timeoutError), eventTimeoutMs);
  const requestSignal = AbortSignal.any(signal ? [controller.signal, signal] : [controller.signal]);

  try {
    const body = await requestCompletion(settings, messages, requestSignal);
    for await (const data of readEventData(body)) {
      timer.refresh();
      if (data === '[DONE]') return;
      const { choices: [choice] = [], error } = JSON.parse(data) as CompletionChunk;
      if (error) throw new CompletionError('The endpoint sent an error event');
      if (choice?.delta?.content) yield choice.delta.content;
      if (choice?.finish_reason === 'length') yield '…';
      if (choice?.finish_reason) return;
    }
    throw new CompletionError('The stream ended without a finish_reason or [DONE]');
  } catch (error) {
    if (error instanceof CompletionError) throw error;
    // Only the name is reported, because a SyntaxError quotes the response.
    throw new CompletionError(`The request failed with ${(error as Error).name}`);
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}
