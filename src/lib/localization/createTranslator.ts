import { I18n } from 'i18n-js';
import { bn, en, fil, hi, my, ro, si, uk, vi, zh } from 'make-plural/cardinals';

import { createFormatters, type Formatters } from './createFormatters';
import type { Language } from './languages';
import { loadMessages, type TranslationKey } from './messages';

/** Placeholder values. Numbers are formatted for the language; `count` selects the plural form. */
export type MessageValues = Record<string, string | number>;

export type Translate = (key: TranslationKey, values?: MessageValues) => string;

export interface Translator extends Formatters {
  language: Language;
  t: Translate;
}

const PLURAL_RULES = { en, ro, bn, fil, hi, my, si, uk, vi, zh };
const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

export function createTranslator(language: Language): Translator {
  const formatters = createFormatters(language);
  const i18n = new I18n({ [language]: loadMessages(language) }, { locale: language });
  i18n.pluralization.register(language, (_i18n, count) => [PLURAL_RULES[language](count), 'other']);
  // The default interpolator makes one pass per placeholder, so it would expand a placeholder
  // that occurs inside user-entered text.
  i18n.interpolate = (_i18n, message, options) =>
    message.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => {
      const value = (options.values as MessageValues)[name] ?? placeholder;
      return typeof value === 'number' ? formatters.formatNumber(value) : value;
    });

  return {
    ...formatters,
    language,
    t: (key, values = {}) =>
      i18n.t(key, { values, count: typeof values.count === 'number' ? values.count : undefined }),
  };
}
