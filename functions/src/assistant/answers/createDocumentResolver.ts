import {
  getCatalogueEntry,
  type CatalogueId,
} from '../../../../src/lib/catalogue/documentCatalogue';
import type {
  DocumentCategory,
  DocumentFields,
} from '../../../../src/lib/documents/documentFields';
import type { Language } from '../../../../src/lib/localization/languages';
import { classifyDocuments } from '../../../../src/lib/readiness/classifyDocuments';
import { createIssuingCountryFinder } from '../../../../src/lib/readiness/createIssuingCountryFinder';
import { findTerms } from '../lexicon/findTerms';
import { LEXICONS_BY_LANGUAGE } from '../lexicon/languageLexicons';
import { hasConcept, isUnknownTerm, listValues, type Term } from '../lexicon/term';
import { tokenizeText } from '../lexicon/tokenizeText';
import type { DocumentMention } from '../parsing/findDocumentMentions';

export interface DocumentMatch {
  /** Longest validity first. */
  documents: DocumentFields[];
  /** Whether the documents only resemble the mention. */
  isApproximate: boolean;
}

interface IndexedDocument {
  document: DocumentFields;
  catalogueId: CatalogueId | null;
  nameTokens: string[];
  nameTerms: Term[];
}

const VISA_TERRITORIES: Partial<Record<CatalogueId, string>> = {
  usCrewVisa: 'US',
  usVisitorVisa: 'US',
  australianCrewVisa: 'AU',
  schengenVisa: 'EU',
};

/** With a country, "CoC" can mean that flag's endorsement and "CDC" that flag's book. */
const FLAG_STATE_EQUIVALENTS: Partial<Record<CatalogueId, CatalogueId>> = {
  certificateOfCompetency: 'flagEndorsement',
  seamansBook: 'flagSeamansBook',
  flagSeamansBook: 'seamansBook',
};

/** These categories hold unrelated documents, so membership implies no resemblance. */
const MIXED_CATEGORIES: readonly DocumentCategory[] = ['stcw', 'other'];

/** Returns the category whose other documents could be what `mention` refers to. */
export function findRelatedCategory({ category, catalogueIds }: DocumentMention) {
  const [catalogueId] = catalogueIds;
  const relatedCategory = category ?? (catalogueId && getCatalogueEntry(catalogueId).category);
  return relatedCategory && !MIXED_CATEGORIES.includes(relatedCategory) ? relatedCategory : null;
}

function containsTokens({ nameTokens }: IndexedDocument, tokens: readonly string[]): boolean {
  return tokens.every((token) => nameTokens.includes(token));
}

function hasMentionedTypeInName(
  { nameTerms }: IndexedDocument,
  { catalogueIds }: DocumentMention,
): boolean {
  return listValues(nameTerms, 'catalogueId').some((id) => catalogueIds.includes(id));
}

/** The catalogue has few names outside English, so other names are matched with the vocabulary. */
function hasEquivalentName(entry: IndexedDocument, mention: DocumentMention): boolean {
  const { document, nameTerms } = entry;
  if (
    !hasMentionedTypeInName(entry, mention) ||
    nameTerms.some((term) => hasConcept(term, 'otherDocument', 'outOfScope'))
  ) {
    return false;
  }
  const hasSameCategory = mention.catalogueIds.some(
    (id) => getCatalogueEntry(id).category === document.category,
  );
  return hasSameCategory || !nameTerms.some(isUnknownTerm);
}

function isExactMatch(entry: IndexedDocument, mention: DocumentMention): boolean {
  const { document, catalogueId } = entry;
  if (mention.nameTokens.length > 0) return containsTokens(entry, mention.nameTokens);
  // "And the Australian one?" can follow a question about another country's visa.
  const isVisaByCountry =
    mention.countries.length > 0 &&
    findRelatedCategory(mention) === 'visa' &&
    mention.catalogueIds.every((id) => !mention.countries.includes(VISA_TERRITORIES[id] ?? ''));
  const category = isVisaByCountry ? 'visa' : mention.category;
  if (category) {
    const catalogueCategory = catalogueId && getCatalogueEntry(catalogueId).category;
    return [document.category, catalogueCategory].includes(category);
  }
  if (catalogueId === null || catalogueId === 'otherVisa') return hasEquivalentName(entry, mention);
  return mention.catalogueIds.some(
    (id) =>
      id === catalogueId ||
      (mention.countries.length > 0 && FLAG_STATE_EQUIVALENTS[id] === catalogueId),
  );
}

function isApproximateMatch(entry: IndexedDocument, mention: DocumentMention): boolean {
  if (mention.nameTokens.length > 0) return false;
  if (containsTokens(entry, mention.tokens) && entry.catalogueId === null) return true;
  const isUnclassified =
    entry.catalogueId === null || entry.catalogueId === 'merchantMarinerCredential';
  return (
    hasMentionedTypeInName(entry, mention) ||
    (isUnclassified && entry.document.category === findRelatedCategory(mention))
  );
}

/** Creates a function that finds the `documents` to which a mention refers. */
export function createDocumentResolver(documents: readonly DocumentFields[], language: Language) {
  const findIssuingCountry = createIssuingCountryFinder();
  const namedDocuments = documents.filter(({ name }) => name !== '');
  const entries = classifyDocuments(namedDocuments).map(({ document, catalogueId }) => {
    const nameTokens = tokenizeText(document.name);
    const nameTerms = findTerms(nameTokens, LEXICONS_BY_LANGUAGE[language]);
    return { document, catalogueId, nameTokens, nameTerms };
  });

  function findCountry({ document, catalogueId, nameTerms }: IndexedDocument): string | null {
    const visaTerritory = catalogueId && VISA_TERRITORIES[catalogueId];
    return visaTerritory ?? listValues(nameTerms, 'country')[0] ?? findIssuingCountry(document);
  }

  return function resolveMention(mention: DocumentMention): DocumentMatch {
    const { hasUnknownQualifier, catalogueIds } = mention;
    // A Schengen visa covers every member state, whichever one the question names.
    const countries = catalogueIds.includes('schengenVisa')
      ? [VISA_TERRITORIES.schengenVisa]
      : mention.countries;
    const exactEntries = entries.filter((entry) => isExactMatch(entry, mention));
    const candidates =
      exactEntries.length > 0
        ? exactEntries
        : entries.filter((entry) => isApproximateMatch(entry, mention));
    const countryEntries = candidates.filter(
      (entry) => countries.length === 0 || countries.includes(findCountry(entry) ?? ''),
    );
    const matchedEntries =
      countryEntries.length > 0
        ? countryEntries
        : candidates.filter((entry) => !findCountry(entry));
    return {
      documents: matchedEntries.map(({ document }) => document),
      isApproximate:
        hasUnknownQualifier || exactEntries.length === 0 || countryEntries.length === 0,
    };
  };
}
