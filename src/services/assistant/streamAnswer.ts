import EventSource, { type EventSourceEvent } from 'react-native-sse';

import type { AskAssistantRequest, AskAssistantResponse } from '../../lib/callables/askAssistant';
import {
  CallableError,
  type CallableErrorReason,
  type RefusalReason,
} from '../../lib/callables/CallableError';
import { parseJsonOrNull } from '../../lib/text/parseJsonOrNull';
import type { AppServices } from '../AppServices';

const CALLABLE_NAME = 'askAssistant';

/** The longest wait for an event. The first wait includes the upload of the summary. */
export const EVENT_TIMEOUT_MS = 90_000;

interface StreamOptions {
  signal: AbortSignal;
  onText: (text: string) => void;
}

/** The `data` of one event of a streaming callable. */
interface CallableEvent {
  message?: AskAssistantResponse;
  result?: AskAssistantResponse;
  error?: { status: string; details?: { reason?: RefusalReason } };
}

function getRefusalReason(error: CallableEvent['error']): CallableErrorReason {
  if (error?.status === 'UNAUTHENTICATED') return 'notSignedIn';
  return error?.details?.reason ?? 'serverError';
}

function getTransportFailureReason(event: EventSourceEvent<'error'>): CallableErrorReason {
  return event.type === 'error' && event.xhrStatus >= 400 ? 'serverError' : 'unreachable';
}

function readEvents(eventSource: EventSource, { signal, onText }: StreamOptions) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return new Promise<string | null>((resolve, reject) => {
    function rejectWithReason(reason: CallableErrorReason) {
      reject(new CallableError(CALLABLE_NAME, reason));
    }

    // The library has no event for a stalled stream, or for one that ends without a result.
    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(() => rejectWithReason('timeout'), EVENT_TIMEOUT_MS);
    }

    restartTimer();
    signal.addEventListener('abort', () => resolve(null));
    eventSource.addEventListener('error', (event) =>
      rejectWithReason(getTransportFailureReason(event)),
    );
    eventSource.addEventListener('message', ({ data }) => {
      const event = parseJsonOrNull<CallableEvent>(data);
      restartTimer();
      if (event?.message) onText(event.message.text);
      else if (event?.result) resolve(event.result.text);
      else rejectWithReason(getRefusalReason(event?.error));
    });
  }).finally(() => {
    clearTimeout(timer);
    eventSource.close();
  });
}

/**
 * Sends `request` once and passes each chunk to `onText`. Resolves to the whole reply, or to `null`
 * when `signal` is aborted. Rejects with `CallableError`.
 */
export async function streamAnswer(
  { authentication, cloudFunctions }: Pick<AppServices, 'authentication' | 'cloudFunctions'>,
  request: AskAssistantRequest,
  options: StreamOptions,
): Promise<string | null> {
  const idToken = await authentication.getIdToken();
  if (options.signal.aborted) return null;
  if (idToken === null) throw new CallableError(CALLABLE_NAME, 'notSignedIn');

  const eventSource = new EventSource(cloudFunctions.getFunctionUrl(CALLABLE_NAME), {
    method: 'POST',
    headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: request }),
    // By default the library sends the request again 5 s after each response.
    pollingInterval: 0,
    timeoutBeforeConnection: 0,
    lineEndingCharacter: '\n',
  });
  return readEvents(eventSource, options);
}
