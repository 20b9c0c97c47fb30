import { LANGUAGES, type Language } from '../../../../src/lib/localization/languages';
import { correctSpelling } from './correctSpelling';
import { findTerms } from './findTerms';
import { LEXICONS_BY_LANGUAGE } from './languageLexicons';
import type { Lexicon } from './lexicon';
import { isUnknownTerm, type Term } from './term';
import { tokenizeText } from './tokenizeText';

/**
 * Counted as unknown tokens against a language other than English and the interface language,
 * because one word can match by coincidence: without its accent, the Vietnamese "gấp" is "gap".
 */
const OTHER_LANGUAGE_PENALTY = 1;

/** Selects the language with the fewest unknown tokens. Ties go to English, then `language`. */
function selectLexicons(tokens: string[], language: Language, vaultLexicon: Lexicon): Lexicon[] {
  const candidates = [...new Set(['en', language, ...LANGUAGES] as const)].map((candidate) => {
    const lexicons = [...LEXICONS_BY_LANGUAGE[candidate], vaultLexicon];
    const penalty = candidate === 'en' || candidate === language ? 0 : OTHER_LANGUAGE_PENALTY;
    return { lexicons, cost: findTerms(tokens, lexicons).filter(isUnknownTerm).length + penalty };
  });
  return candidates.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best))
    .lexicons;
}

/** Splits `text`, which need not be in the interface `language`, into terms and corrects typos. */
export function recognizeTerms(text: string, language: Language, vaultLexicon: Lexicon): Term[] {
  const tokens = tokenizeText(text);
  const lexicons = selectLexicons(tokens, language, vaultLexicon);
  const correctedTokens = findTerms(tokens, lexicons).flatMap((term) =>
    isUnknownTerm(term)
      ? term.tokens.map((token) => correctSpelling(token, lexicons))
      : term.tokens,
  );
  return findTerms(correctedTokens, lexicons);
}
