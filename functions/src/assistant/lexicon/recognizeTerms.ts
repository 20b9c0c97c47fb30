import { LANGUAGES, type Language } from '../../../../src/lib/localization/languages';
import {
  loadDocumentVocabulary,
  loadInterfaceVocabulary,
  SHARED_VOCABULARY,
} from '../vocabulary/sharedVocabulary';
import { VOCABULARIES } from '../vocabulary/vocabularies';
import { correctSpelling } from './correctSpelling';
import { findTerms } from './findTerms';
import { buildLexicon, type Lexicon } from './lexicon';
import { isUnknownTerm, type Term } from './term';
import { tokenizeText } from './tokenizeText';

const ENGLISH_LEXICONS = [
  buildLexicon(...VOCABULARIES.en),
  buildLexicon(SHARED_VOCABULARY, loadInterfaceVocabulary('en')),
];

// Seafarers mix English terms into every language.
function buildLexicons(language: Language): Lexicon[] {
  if (language === 'en') return ENGLISH_LEXICONS;
  const interfaceLexicon = buildLexicon(
    loadInterfaceVocabulary(language),
    loadDocumentVocabulary(language),
  );
  return [buildLexicon(...VOCABULARIES[language]), ...ENGLISH_LEXICONS, interfaceLexicon];
}

export const LEXICONS_BY_LANGUAGE = Object.fromEntries(
  LANGUAGES.map((language) => [language, buildLexicons(language)]),
) as Record<Language, Lexicon[]>;

/** Selects the language with the fewest unknown tokens. Ties go to English, then `language`. */
function selectLexicons(tokens: string[], language: Language, vaultLexicon: Lexicon): Lexicon[] {
  const candidates = [...new Set(['en', language, ...LANGUAGES] as const)].map((candidate) => {
    const lexicons = [...LEXICONS_BY_LANGUAGE[candidate], vaultLexicon];
    // One word can match by coincidence: without its accent, the Vietnamese "gấp" is "gap".
    const penalty = candidate === 'en' || candidate === language ? 0 : 1;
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
