import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChatMessage, ChatTurn } from '../lib/assistant/chatMessage';
import { buildVaultSummary } from '../lib/assistant/vaultSummary';
import { createSerialQueue } from '../lib/async/createSerialQueue';
import { MAX_CHAT_HISTORY_LENGTH, type AskAssistantRequest } from '../lib/callables/askAssistant';
import { CallableError, type CallableErrorReason } from '../lib/callables/CallableError';
import { createUuid } from '../lib/crypto/createUuid';
import { truncateEarlierOpenVoyages } from '../lib/seaService/earlierOpenVoyages';
import { createChatStorage } from '../services/assistant/createChatStorage';
import { streamAnswer } from '../services/assistant/streamAnswer';
import type { ConsentState } from './consentStore';
import type { RecordState } from './recordStore';
import type { VaultContext } from './VaultContext';

export const MAX_STORED_MESSAGE_COUNT = 60;

/** The request fields that the screen determines. */
type ChatSettings = Pick<AskAssistantRequest, 'language' | 'disclosedEngine'>;

export interface ChatState {
  historyStatus: 'loading' | 'loaded' | 'unreadable';
  /** Oldest first. An incomplete reply is never included. */
  messages: ChatMessage[];
  /** The text received so far; `null` when no reply is in progress. */
  partialReply: string | null;
  failureReason: CallableErrorReason | null;
  loadHistory: () => Promise<void>;
  /** Stores `question`, then requests its reply in the background. */
  sendQuestion: (question: string, settings: ChatSettings) => Promise<void>;
  /** Requests the reply to the last message, if that is a question. Sets `failureReason` on failure. */
  requestReply: (settings: ChatSettings) => Promise<void>;
  stopReply: () => void;
  clearChat: () => Promise<void>;
}

interface ChatDependencies {
  records: StoreApi<RecordState>;
  consent: StoreApi<ConsentState>;
}

export function createChatStore(
  { services, appStores, vaultSession }: VaultContext,
  { records, consent }: ChatDependencies,
) {
  const chatStorage = createChatStorage(services, vaultSession);
  const enqueueWrite = createSerialQueue();
  let replyController: AbortController | null = null;

  function appendMessage(messages: readonly ChatMessage[], turn: ChatTurn): ChatMessage[] {
    const createdAt = services.clock.getCurrentTime().toISOString();
    const message = { ...turn, id: createUuid(services.random), createdAt };
    return [...messages, message].slice(-MAX_STORED_MESSAGE_COUNT);
  }

  function saveMessages(messages: readonly ChatMessage[]): Promise<void> {
    return enqueueWrite(() => chatStorage.writeMessages(messages));
  }

  function buildRequest(
    question: string,
    earlierMessages: readonly ChatMessage[],
    settings: ChatSettings,
  ): AskAssistantRequest {
    if (consent.getState().aiConsent !== 'granted') {
      throw new CallableError('askAssistant', 'noConsent');
    }
    const { currentDate } = appStores.environment.getState();
    const { documents, voyages, profile } = records.getState();
    return {
      ...settings,
      hasConsent: true,
      question,
      currentDate,
      chatHistory: earlierMessages
        .slice(-MAX_CHAT_HISTORY_LENGTH)
        .map(({ role, text }) => ({ role, text })),
      vaultSummary: buildVaultSummary({
        documents,
        voyages: truncateEarlierOpenVoyages(voyages, currentDate),
        profile,
      }),
    };
  }

  return createStore<ChatState>((set, get) => ({
    historyStatus: 'loading',
    messages: [],
    partialReply: null,
    failureReason: null,

    loadHistory: async () => {
      if (get().historyStatus === 'loaded') return;
      try {
        set({ messages: await chatStorage.readMessages(), historyStatus: 'loaded' });
      } catch (error) {
        services.logger.logError('Reading the chat history failed', error);
        set({ historyStatus: 'unreadable' });
      }
    },

    sendQuestion: async (question, settings) => {
      get().stopReply();
      const messages = appendMessage(get().messages, { role: 'user', text: question });
      await saveMessages(messages);
      set({ messages });
      void get().requestReply(settings);
    },

    requestReply: async (settings) => {
      const { messages, partialReply } = get();
      const lastMessage = messages.at(-1);
      if (lastMessage?.role !== 'user' || partialReply !== null) return;

      replyController = new AbortController();
      const { signal } = replyController;
      set({ partialReply: '', failureReason: null });
      // A socket can stay open long after the network is gone.
      const unsubscribe = appStores.environment.subscribe(({ isOnline }) => {
        if (isOnline || signal.aborted) return;
        get().stopReply();
        set({ failureReason: 'unreachable' });
      });
      try {
        const request = buildRequest(lastMessage.text, messages.slice(0, -1), settings);
        const text = await streamAnswer(services, request, {
          signal,
          onText: (chunk) => set({ partialReply: (get().partialReply ?? '') + chunk }),
        });
        if (text === null || signal.aborted) return;
        set({ messages: appendMessage(messages, { role: 'assistant', text }), partialReply: null });
        await saveMessages(get().messages);
      } catch (error) {
        if (signal.aborted) return;
        const isExpected = error instanceof CallableError;
        if (!isExpected) services.logger.logError('Requesting or saving a reply failed', error);
        set({ partialReply: null, failureReason: isExpected ? error.reason : 'serverError' });
      } finally {
        unsubscribe();
      }
    },

    stopReply: () => {
      replyController?.abort();
      set({ partialReply: null });
    },

    clearChat: async () => {
      get().stopReply();
      await saveMessages([]);
      set({ messages: [], historyStatus: 'loaded', failureReason: null });
    },
  }));
}
