import { array, boolean, object, string } from 'yup';

import { CHAT_ROLES, MAX_MESSAGE_LENGTH, type ChatTurn } from '../assistant/chatMessage';
import type { VaultSummary } from '../assistant/vaultSummary';
import { vaultSummarySchema } from '../assistant/vaultSummarySchema';
import type { IsoDate } from '../dates/isoDate';
import { LANGUAGES, type Language } from '../localization/languages';
import { createRequiredTextSchema, requiredDateSchema } from '../validation/fieldSchemas';

export const MAX_CHAT_HISTORY_LENGTH = 10;

const ASSISTANT_ENGINES = ['builtIn', 'languageModel'] as const;

export type AssistantEngine = (typeof ASSISTANT_ENGINES)[number];

export interface AskAssistantRequest {
  hasConsent: boolean;
  question: string;
  language: Language;
  currentDate: IsoDate;
  /** The messages before `question`, oldest first. */
  chatHistory: ChatTurn[];
  vaultSummary: VaultSummary;
  /** The engine that the client named to the user. `builtIn` excludes the language model. */
  disclosedEngine?: AssistantEngine;
}

/** A streamed chunk holds a part of the reply, and the result holds all of it. */
export interface AskAssistantResponse {
  text: string;
}

const chatTurnSchema = object({
  role: string().oneOf(CHAT_ROLES).required(),
  text: string().max(MAX_MESSAGE_LENGTH).defined(),
});

export const askAssistantRequestSchema = object({
  hasConsent: boolean().required(),
  question: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
  language: string().oneOf(LANGUAGES).required(),
  currentDate: requiredDateSchema,
  chatHistory: array(chatTurnSchema.required()).max(MAX_CHAT_HISTORY_LENGTH).default([]),
  vaultSummary: vaultSummarySchema.required(),
  disclosedEngine: string().oneOf(ASSISTANT_ENGINES),
});
