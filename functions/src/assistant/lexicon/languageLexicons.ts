import { LANGUAGES, type Language } from '../../../../src/lib/localization/languages';
import { loadDocumentVocabulary, loadVoyageVocabulary } from '../vocabulary/interfaceVocabulary';
import { SHARED_VOCABULARY } from '../vocabulary/sharedVocabulary';
import { VOCABULARIES } from '../vocabulary/vocabularies';
import { buildLexicon, type Lexicon } from './lexicon';

const ENGLISH_LEXICONS = [
  buildLexicon(...VOCABULARIES.en),
  buildLexicon(SHARED_VOCABULARY, loadVoyageVocabulary('en')),
];

// Seafarers mix English terms into every language.
function buildLexicons(language: Language): Lexicon[] {
  if (language === 'en') return ENGLISH_LEXICONS;
  const interfaceLexicon = buildLexicon(
    loadVoyageVocabulary(language),
    loadDocumentVocabulary(language),
  );
  return [buildLexicon(...VOCABULARIES[language]), ...ENGLISH_LEXICONS, interfaceLexicon];
}

/** Each language's lexicons, in order of precedence. */
export const LEXICONS_BY_LANGUAGE = Object.fromEntries(
  LANGUAGES.map((language) => [language, buildLexicons(language)]),
) as Record<Language, Lexicon[]>;
