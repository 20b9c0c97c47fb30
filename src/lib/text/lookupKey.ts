import { normalizeForSearch } from './normalizeText';

// White space, ASCII punctuation, general punctuation and full-width parentheses.
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u2000-\u206f（）]+/;

export function splitLookupWords(text: string): string[] {
  return normalizeForSearch(text).split(SEPARATOR_PATTERN).filter(Boolean);
}

/** Returns a key that ignores case, accents, spacing, punctuation and `ignoredWords`. */
export function toLookupKey(text: string, ignoredWords: readonly string[] = []): string {
  return splitLookupWords(text)
    .filter((word) => !ignoredWords.includes(word))
    .join('');
}

export function removeParentheticals(text: string): string {
  return text.replace(/[([][^()[\]]*[)\]]/g, ' ');
}
