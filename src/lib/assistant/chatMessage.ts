import type { IsoInstant } from '../dates/isoDate';

export const MAX_MESSAGE_LENGTH = 2000;

export const CHAT_ROLES = ['user', 'assistant'] as const;

export interface ChatTurn {
  role: (typeof CHAT_ROLES)[number];
  text: string;
}

export interface ChatMessage extends ChatTurn {
  id: string;
  createdAt: IsoInstant;
}
