import type { MessageValues, Translate } from '../localization/createTranslator';
import type { TranslationKey } from '../localization/messages';

/** Encodes a key and its values as a yup error message, so that a schema needs no language. */
export function encodeValidationMessage(key: TranslationKey, values: MessageValues = {}): string {
  return JSON.stringify([key, values]);
}

/** Translates an encoded message. yup's built-in English messages map to a generic one. */
export function translateValidationMessage(message: string, t: Translate): string {
  if (!message.startsWith('["')) return t('validation.invalid');
  const [key, values] = JSON.parse(message) as [TranslationKey, MessageValues];
  return t(key, values);
}
