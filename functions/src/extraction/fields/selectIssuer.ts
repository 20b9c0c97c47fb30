import { findCatalogueEntry } from '../../../../src/lib/catalogue/findCatalogueEntry';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { findMaximum } from '../collections';
import { isProse } from '../layout/buildTextBlocks';
import {
  createVocabulary,
  findPhrases,
  toPhraseKey,
  type PhraseMatch,
} from '../layout/findPhrases';
import { isIntroducedBy } from '../layout/isIntroducedBy';
import { getRelativeHeight } from '../layout/getRelativeHeight';
import { countAlphanumerics, getLineSuffix, isOverlapping, type Span } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import { ORGANIZATION_WORDS, OVERSIGHT_CUES } from '../vocabulary/issuers';
import { extractOrganizationName } from './extractOrganizationName';
import { createReading, type FieldReading } from './fieldReading';
import { findIssuingCountry } from './findIssuingCountry';
import { findIssuingOffice } from './findIssuingOffice';
import { formatHeading } from './formatHeading';

type OrganizationKind = keyof typeof ORGANIZATION_WORDS;

const ORGANIZATIONS = createVocabulary(ORGANIZATION_WORDS);
const OVERSIGHT = createVocabulary({ oversight: OVERSIGHT_CUES });
const STATE_ISSUED_CATEGORIES: DocumentCategory[] = [
  'coc',
  'flagEndorsement',
  'passport',
  'seamansBook',
  'visa',
];
const STATE_ISSUER_WEIGHTS = { administration: 1, government: 0.7, provider: 0.5, company: 0.3 };
const COURSE_ISSUER_WEIGHTS = { administration: 0.95, government: 0.55, provider: 1, company: 0.8 };
const MIN_SCORE = 0.45;
const HIGH_CONFIDENCE_SCORE = 0.9;
const LETTERHEAD_LINE_COUNT = 3;
const LETTERHEAD_SCORE = 0.7;
const LABELLED_NAME_SCORE = 0.75;
const HEADER_LINE_COUNT = 12;
const POSITION_WEIGHT = 0.3;
const MAX_RELATIVE_HEIGHT = 1.5;
const HEIGHT_WEIGHT = 0.3;
const LABEL_BONUS = 0.15;
const PROSE_PENALTY = 0.2;
const OVERSIGHT_PENALTY = 0.6;
const ENGLISH_NAME_BONUS = 0.08;
const ENGLISH_NAME_PATTERN = /authority|administration|directorate|ministry|cent(?:re|er)\b/i;
// Captures the name after the label in "Issued by: the Harbour Office".
const INLINE_NAME_PATTERN = /^\s*:?\s*(?:the )?([A-Z].*)/;
// Two or more words without a digit or a label.
const LETTERHEAD_NAME_PATTERN = /^[A-Z][^\d:]* [^\d:]+$/;
const STATE_OR_TITLE_PATTERN = /certif|republi|kingdom/i;

function listCandidates(document: ParsedDocument, weights: Record<OrganizationKind, number>) {
  const { blocks, lines, labels } = document;
  const oversightCues = findPhrases(blocks, OVERSIGHT);
  const issuerLabels = labels.filter(({ role }) => role === 'issuer');
  const fieldLabels = labels.filter(({ role }) => role === 'issuer' || role === 'numberMarker');

  const isFieldLabel = (line: Span) =>
    labels.some(
      (label) =>
        label.role !== 'impliedNumber' && label.text.length > 3 && isOverlapping(label, line),
    );

  function scoreWord(word: PhraseMatch<OrganizationKind>): number {
    const lineIndex = lines.findIndex((line) => isOverlapping(line, word));
    const relativeHeight = Math.min(MAX_RELATIVE_HEIGHT, getRelativeHeight(word, lines));
    let score = weights[word.meaning];
    score += POSITION_WEIGHT * Math.max(0, 1 - lineIndex / HEADER_LINE_COUNT);
    score += HEIGHT_WEIGHT * (relativeHeight - 1);
    if (issuerLabels.some((label) => isIntroducedBy(word, label))) score += LABEL_BONUS;
    if (isProse(word.lastLine.text)) score -= PROSE_PENALTY;
    if (oversightCues.some((cue) => isIntroducedBy(word, cue))) score -= OVERSIGHT_PENALTY;
    return score;
  }

  const organizations = findPhrases(blocks, ORGANIZATIONS)
    .filter(
      (word) =>
        !/^[a-z]/.test(word.text) &&
        ![...fieldLabels, ...oversightCues].some((label) => isOverlapping(label, word)),
    )
    .map((word) => ({ name: extractOrganizationName(word), score: scoreWord(word), word }))
    .filter(
      ({ name, word }) => countAlphanumerics(name) > word.key.length + 2 || /\s/.test(word.text),
    );
  const labelledNames = issuerLabels.map((label) => {
    const inlineName = INLINE_NAME_PATTERN.exec(getLineSuffix(label))?.[1];
    const name =
      inlineName ??
      lines.find((line) => isIntroducedBy(line, label) && !isFieldLabel(line))?.text ??
      '';
    return { name: formatHeading(name), score: LABELLED_NAME_SCORE };
  });
  return [...organizations, ...labelledNames].filter(
    ({ name, score }) => name !== '' && score >= MIN_SCORE,
  );
}

/** A company's name need not contain an organization word, but it heads the page. */
function listLetterheadCandidates({ lines }: ParsedDocument) {
  return lines
    .slice(0, LETTERHEAD_LINE_COUNT)
    .filter(
      ({ text }) =>
        LETTERHEAD_NAME_PATTERN.test(text) &&
        !isProse(text) &&
        !STATE_OR_TITLE_PATTERN.test(text) &&
        findCatalogueEntry(text) === null,
    )
    .map(({ text }) => ({ name: formatHeading(text), score: LETTERHEAD_SCORE }));
}

export function selectIssuer(
  document: ParsedDocument,
  category: DocumentCategory,
): FieldReading<string> | null {
  const isStateIssued = STATE_ISSUED_CATEGORIES.includes(category);
  const candidates = isStateIssued
    ? listCandidates(document, STATE_ISSUER_WEIGHTS)
    : [...listCandidates(document, COURSE_ISSUER_WEIGHTS), ...listLetterheadCandidates(document)];
  const officeName = findIssuingOffice(document, category);
  if (officeName !== null) candidates.push({ name: officeName, score: LABELLED_NAME_SCORE });
  // Of a bilingual name, the English one is the more useful to a crewing agency.
  const issuer = findMaximum(
    candidates,
    ({ name, score }) => score + (ENGLISH_NAME_PATTERN.test(name) ? ENGLISH_NAME_BONUS : 0),
  );
  const country = isStateIssued ? findIssuingCountry(document) : null;
  if (country === null) {
    return issuer && createReading(issuer.name, issuer.score >= HIGH_CONFIDENCE_SCORE);
  }
  if (issuer === null) return createReading(country, true);
  const namesCountry = toPhraseKey(issuer.name).includes(toPhraseKey(country));
  return createReading(namesCountry ? issuer.name : `${issuer.name}, ${country}`, true);
}
