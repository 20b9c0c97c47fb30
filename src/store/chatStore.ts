import { createStore } from 'zustand/vanilla';

export interface ChatState {
  stopReply: () => void;
}

export function createChatStore(..._dependencies: unknown[]) {
  return createStore<ChatState>(() => ({ stopReply: () => undefined }));
}
