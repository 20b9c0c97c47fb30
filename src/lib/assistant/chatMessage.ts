import type { IsoInstant } from '../dates/isoDate';

export const MAX_MESSAGE_LENGTH = 2000;

/** A reply is plain text. A line that starts with this prefix is a list item. */
export const LIST_ITEM_PREFIX = '• ';

export const CHAT_ROLES = ['user', 'assistant'] as const;

export interface ChatTurn {
  role: (typeof CHAT_ROLES)[number];
  text: string;
}

export interface ChatMessage extends ChatTurn {
  id: string;
  createdAt: IsoInstant;
}
