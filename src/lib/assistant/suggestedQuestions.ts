import type { TranslationKey } from '../localization/messages';

export const SUGGESTED_QUESTION_KEYS = [
  'assistant.suggestions.readiness',
  'assistant.suggestions.expiring',
  'assistant.suggestions.renewal',
  'assistant.suggestions.seaTime',
  'assistant.suggestions.promotion',
] as const satisfies readonly TranslationKey[];
