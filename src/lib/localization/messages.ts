import type englishMessages from '../../i18n/locales/en.json';
import type { Language } from './languages';

export type Messages = typeof englishMessages;

/** The dotted paths of `Tree` that end at a string or at a set of plural forms. */
type MessagePath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${MessagePath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = MessagePath<Messages>;

// `require` defers evaluation, so startup evaluates only the active language.
const MESSAGE_LOADERS: Record<Language, () => Messages> = {
  en: () => require('../../i18n/locales/en.json') as Messages,
  ro: () => require('../../i18n/locales/ro.json') as Messages,
  bn: () => require('../../i18n/locales/bn.json') as Messages,
  fil: () => require('../../i18n/locales/fil.json') as Messages,
  hi: () => require('../../i18n/locales/hi.json') as Messages,
  my: () => require('../../i18n/locales/my.json') as Messages,
  si: () => require('../../i18n/locales/si.json') as Messages,
  uk: () => require('../../i18n/locales/uk.json') as Messages,
  vi: () => require('../../i18n/locales/vi.json') as Messages,
  zh: () => require('../../i18n/locales/zh.json') as Messages,
};

export function loadMessages(language: Language): Messages {
  return MESSAGE_LOADERS[language]();
}
