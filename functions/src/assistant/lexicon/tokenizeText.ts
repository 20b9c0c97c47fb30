import { normalizeForSearch } from '../../../../src/lib/text/normalizeText';

export const STEM_MARKER = '*';

// Apostrophes, the Devanagari nukta and zero-width characters are typed inconsistently.
const IGNORED_CHARACTER_PATTERN = /['’ʼ`]|\u093c|\p{Format}/gu;
const PLUS_MINUS_PATTERN = / ?(?:\+\/?-?|±) ?/g;
const CHANDRABINDU = '\u0901';
const ANUSVARA = '\u0902';

// Chinese and Burmese have no spaces between words, so each syllable is a token. A Burmese
// consonant continues the syllable when it is stacked (U+1039) or final (U+103A).
const BURMESE_SYLLABLE = String.raw`[\u1000-\u102a\u104c-\u104f](?:[\u102b-\u103f]|(?<=\u1039)[\u1000-\u1021]|[\u1000-\u1025](?=\u1037?[\u1039\u103a]))*`;
const HAN_CHARACTER = String.raw`\p{Script=Han}`;
const NUMBER_OR_DATE = String.raw`\d+(?:[./+-]\d+)*`;
const OTHER_WORD = String.raw`(?:(?![a-z\p{Script=Han}\p{Script=Myanmar}])[\p{L}\p{M}])+`;
const TOKEN_PATTERN = new RegExp(
  `${NUMBER_OR_DATE}|${HAN_CHARACTER}|${BURMESE_SYLLABLE}|(?:[a-z]+|${OTHER_WORD})\\*?|[,#]`,
  'gu',
);
const PLURAL_SUFFIX_PATTERN = /(?<=[a-z]{2}[a-rt-z])s$/;
// These plurals have their own meaning: a "ticket" is the CoC, but "tickets" are all certificates.
const PROTECTED_PLURALS = ['tickets'];

function removePluralSuffix(token: string): string {
  return PROTECTED_PLURALS.includes(token) ? token : token.replace(PLURAL_SUFFIX_PATTERN, '');
}

/** Like `tokenizeText`, but retains the `STEM_MARKER` at the end of a word. */
export function tokenizePhrase(phrase: string): string[] {
  const normalizedText = normalizeForSearch(phrase.normalize('NFKC'))
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(PLUS_MINUS_PATTERN, '+')
    .replaceAll('、', ',')
    .replaceAll(CHANDRABINDU, ANUSVARA);
  const tokens = normalizedText.match(TOKEN_PATTERN) ?? [];
  return tokens.map(removePluralSuffix);
}

/** Splits `text` into normalised words, syllables, numbers, numeric dates and commas. */
export function tokenizeText(text: string): string[] {
  return tokenizePhrase(text.replaceAll(STEM_MARKER, ' '));
}
