import {
  DOCUMENT_CATALOGUE,
  getCatalogueEntry,
  type CatalogueEntry,
  type CatalogueId,
} from '../../../../src/lib/catalogue/documentCatalogue';
import { findCatalogueEntry } from '../../../../src/lib/catalogue/findCatalogueEntry';
import { findMaximum } from '../collections';
import { isProse } from '../layout/buildTextBlocks';
import {
  createPhrases,
  createVocabulary,
  findPhrases,
  toPhraseKey,
  type PhraseMatch,
} from '../layout/findPhrases';
import { getRelativeHeight } from '../layout/getRelativeHeight';
import {
  countAlphanumerics,
  getLinePrefix,
  getLineSuffix,
  getTextBetween,
  isOverlapping,
  type Span,
} from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import {
  BASIC_TRAINING_MODULES,
  IDENTIFYING_STATEMENTS,
  PRINTED_TITLES,
  REFINEMENTS,
} from '../vocabulary/titles';
import { createReading, type FieldReading } from './fieldReading';
import { isRecognition } from './isRecognition';

interface Evidence {
  id: CatalogueId;
  /** About 1 for a title that fills an upper line in text of the median height. */
  score: number;
  /** An unspecific alias, such as the name of a simulator's manufacturer, refines no title. */
  isFallback?: boolean;
}

const MIN_SCORE = 0.3;
const HIGH_CONFIDENCE_SCORE = 0.6;
const MAX_ABBREVIATION_LENGTH = 3;
const MIN_ABBREVIATION_COVERAGE = 0.5;
// A title with a longer suffix, as in "AFF/118/24", is the prefix of a number.
const MAX_TITLE_SUFFIX_LENGTH = 3;
const MIN_TITLE_WORD_COUNT = 2;
const MIN_BASIC_MODULE_COUNT = 3;
const FALLBACK_WEIGHT = 0.55;
// Outranks a fallback alias, but is flagged, because the line may quote another certificate.
const NUMBERED_TITLE_SCORE = 0.58;
const LARGE_RELATIVE_HEIGHT = 1.25;
const MAX_RELATIVE_HEIGHT = 1.8;
const LOWER_CASE_WEIGHT = 0.7;
const LATER_PAGE_WEIGHT = 0.7;
const TITLE_SCORES = { base: 0.4, fullLine: 0.45, firstLine: 0.25 };
const LINE_MATCH_SCORE = 0.75;
const REMARK_PREFIX_PATTERN =
  /\b(?:not an?|not valid \w+|holder of|without|your|paid by|details of|particulars of) [\w ]{0,25}$/i;
const MRZ_EVIDENCE: Record<string, Evidence> = {
  // Some seaman's books also have the document code P, so a printed title outranks it.
  P: { id: 'passport', score: 0.65 },
  V: { id: 'otherVisa', score: 3 },
};

// An endorsement quotes the title of the certificate that it recognizes, so it outranks titles.
const RECOGNITION_EVIDENCE: Evidence = { id: 'flagEndorsement', score: 2 };

// OCR cannot tell regulation II/4 from III/4, so regulation numbers are not titles.
const NUMERIC_ALIAS_PATTERN = /^[IV]+\/|^\d+$/;
const TITLES = [
  ...createVocabulary(PRINTED_TITLES),
  ...DOCUMENT_CATALOGUE.flatMap(({ id, title, aliases }) =>
    createPhrases([title, ...aliases.filter((alias) => !NUMERIC_ALIAS_PATTERN.test(alias))], id),
  ),
];
const FALLBACK_TITLES = DOCUMENT_CATALOGUE.flatMap(({ id, fallbackAliases = [] }) =>
  createPhrases(fallbackAliases, id),
);
const STATEMENTS = createVocabulary(IDENTIFYING_STATEMENTS);

/** Detects a mention of a document in a label ("Passport No."), a number or a remark. */
function isReference(span: Span, { labels, links, identifiers, lines }: ParsedDocument): boolean {
  const isLarge = getRelativeHeight(span, lines) > LARGE_RELATIVE_HEIGHT;
  const fieldLabels = [
    ...labels.filter(({ role, text }) => role === 'numberMarker' && !/(?:code|id)$/i.test(text)),
    ...[...links.values()].map(({ label }) => label),
  ];
  const isLabel =
    fieldLabels.some((label) => label.firstLine === label.lastLine && isOverlapping(label, span)) ||
    (!span.lastLine.text.includes(' ') &&
      identifiers.some((value) => getTextBetween(span, value) === '\n'));
  return (
    (isLabel && !isLarge) ||
    identifiers.some(
      (value) =>
        isOverlapping(value, span) &&
        value.text.length > span.text.length + MAX_TITLE_SUFFIX_LENGTH,
    ) ||
    REMARK_PREFIX_PATTERN.test(getLinePrefix(span))
  );
}

/** Detects a heading in capitals that includes the number, as in "MEDICAL CERTIFICATE No. 118". */
function isNumberedTitle(span: Span): boolean {
  return (
    getLinePrefix(span) === '' &&
    span.text.includes('CERTIFICATE') &&
    /^ ?(?:No|Nr|№)(?![a-z])/.test(getLineSuffix(span))
  );
}

/**
 * An inexact or wrapped match yields to a title that starts at its last word: "Certificate" above
 * "Medical Care" is not "Certificat médical".
 */
function resolveTitleId(match: PhraseMatch<CatalogueId>): CatalogueId {
  if (match.editCount === 0 && match.firstLine === match.lastLine) return match.meaning;
  const lastWordKey = toPhraseKey(match.text.split(/\s/).at(-1) ?? '');
  const remainderKey = lastWordKey + toPhraseKey(getLineSuffix(match));
  const nextTitles = TITLES.filter(
    ({ key }) => key.length > lastWordKey.length && remainderKey.startsWith(key),
  );
  return (findMaximum(nextTitles, ({ key }) => key.length) ?? match).meaning;
}

/** A title is large, fills its line, and is on the first page. */
function scoreTitle(match: PhraseMatch<CatalogueId>, document: ParsedDocument): number {
  if (getCatalogueEntry(match.meaning).excludedNamePattern?.test(match.firstLine.text)) return 0;
  if (isReference(match, document)) return isNumberedTitle(match) ? NUMBERED_TITLE_SCORE : 0;
  const coverage = Math.min(1, match.key.length / countAlphanumerics(match.firstLine.text));
  const isAbbreviation = /^\w+$/.test(match.key) && match.key.length <= MAX_ABBREVIATION_LENGTH;
  if (isAbbreviation) {
    return coverage > MIN_ABBREVIATION_COVERAGE && !/[a-z]/.test(match.text) ? MIN_SCORE : 0;
  }
  const heightWeight = Math.min(MAX_RELATIVE_HEIGHT, getRelativeHeight(match, document.lines));
  const caseWeight = /^[a-z]/.test(match.text) ? LOWER_CASE_WEIGHT : 1;
  const pageWeight = match.block.pageIndex === 0 ? 1 : LATER_PAGE_WEIGHT;
  const lineIndex = document.lines.findIndex((line) => isOverlapping(line, match));
  const score =
    TITLE_SCORES.base +
    TITLE_SCORES.fullLine * coverage +
    TITLE_SCORES.firstLine * (1 - lineIndex / document.lines.length);
  return score * heightWeight * caseWeight * pageWeight;
}

/** Looks a whole line up as a name, which finds titles with reordered or additional words. */
function findLineEvidence(line: Span, document: ParsedDocument): Evidence[] {
  const entry = isProse(line.text) || /\d|:/.test(line.text) ? null : findCatalogueEntry(line.text);
  const isCourse =
    entry !== null && (entry.category === 'stcw' || entry.id === 'ecdisTypeSpecific');
  const fullWords = line.text.split(' ').filter(({ length }) => length > MAX_ABBREVIATION_LENGTH);
  if (!isCourse || fullWords.length < MIN_TITLE_WORD_COUNT) return [];
  return [{ id: entry.id, score: LINE_MATCH_SCORE * getRelativeHeight(line, document.lines) }];
}

function collectEvidence(document: ParsedDocument): Evidence[] {
  const { blocks, lines, mrz } = document;
  const mrzEvidence = MRZ_EVIDENCE[mrz?.documentCode ?? ''];
  return [
    ...findPhrases(blocks, TITLES).map((match) => ({
      id: resolveTitleId(match),
      score: scoreTitle(match, document),
    })),
    ...findPhrases(blocks, FALLBACK_TITLES).map((match) => ({
      id: match.meaning,
      score: FALLBACK_WEIGHT * Math.min(1, scoreTitle(match, document)),
      isFallback: true,
    })),
    ...findPhrases(blocks, STATEMENTS).map(({ meaning }) => ({
      id: meaning,
      score: HIGH_CONFIDENCE_SCORE,
    })),
    ...(isRecognition(document) ? [RECOGNITION_EVIDENCE] : []),
    ...lines.flatMap((line) => findLineEvidence(line, document)),
    ...(mrzEvidence ? [mrzEvidence] : []),
  ].filter(({ score }) => score >= MIN_SCORE);
}

function refineId(id: CatalogueId, matchedIds: Set<CatalogueId>): CatalogueId {
  const moduleIds = BASIC_TRAINING_MODULES.filter((moduleId) => matchedIds.has(moduleId));
  if (moduleIds.includes(id) && moduleIds.length >= MIN_BASIC_MODULE_COUNT) return 'basicTraining';
  return REFINEMENTS[id]?.find((refinedId) => matchedIds.has(refinedId)) ?? id;
}

/** Returns the catalogue entry that the pages name most prominently, if any. */
export function classifyDocument(document: ParsedDocument): FieldReading<CatalogueEntry> | null {
  const evidence = collectEvidence(document);
  const bestEvidence = findMaximum(evidence, ({ score }) => score);
  if (bestEvidence === null) return null;
  const specificIds = evidence.filter((item) => !item.isFallback).map((item) => item.id);
  const id = refineId(bestEvidence.id, new Set(specificIds));
  return createReading(getCatalogueEntry(id), bestEvidence.score >= HIGH_CONFIDENCE_SCORE);
}
