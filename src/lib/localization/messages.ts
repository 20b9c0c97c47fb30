import assistant from '../../i18n/english/assistant.json';
import backend from '../../i18n/english/backend.json';
import countries from '../../i18n/english/countries.json';
import documents from '../../i18n/english/documents.json';
import lead from '../../i18n/english/common.json';
import platform from '../../i18n/english/platform.json';
import seaService from '../../i18n/english/seaService.json';
import session from '../../i18n/english/session.json';
import settings from '../../i18n/english/settings.json';
import signOn from '../../i18n/english/signOn.json';
import sync from '../../i18n/english/sync.json';
import type { Language } from './languages';

const englishMessages = {
  ...lead,
  ...platform,
  ...backend,
  ...session,
  ...documents,
  ...sync,
  ...seaService,
  ...signOn,
  ...assistant,
  ...settings,
  ...countries,
};

export type Messages = typeof englishMessages;

/** The dotted paths of `Tree` that end at a string or at a set of plural forms. */
type MessagePath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${MessagePath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = MessagePath<Messages>;

export function loadMessages(language: Language): Messages {
  void language;
  return englishMessages;
}
