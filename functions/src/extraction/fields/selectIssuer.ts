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
import { getRowOffset, isBelow, isRightOf } from '../layout/geometry';
import { getRelativeHeight } from '../layout/prominence';
import {
  countAlphanumerics,
  getLineSuffix,
  getTextBetween,
  isOnSamePage,
  isOverlapping,
  type Span,
} from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import { ORGANIZATION_WORDS, OVERSIGHT_CUES } from '../vocabulary/issuers';
import { createReading, type FieldReading } from './fieldReading';
import { findIssuingCountry } from './findIssuingCountry';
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
const CLEAR_SCORE = 0.9;
const MAX_CUE_DISTANCE = 40;
const LETTERHEAD_LINE_COUNT = 3;

// A name is a run of capitalized words. It continues on the next line only at a connecting word.
const CONNECTOR = '(?:of|and|for|the|de|del|do|da|di|la|y|für|und|OF|AND|FOR|&)';
const WORD = `["“]?[A-Z\\u4e00-\\u9fff][\\p{L}'."”-]*`;
const JOINT = `(?: |(?:\\s${CONNECTOR})+\\s)`;
const NAME_START_PATTERN = new RegExp(`(?:${WORD}${JOINT}){0,7}\\p{L}*$`, 'u');
const NAME_END_PATTERN = new RegExp(`^[\\p{L}]*(?:(?:(?:\\s${CONNECTOR})+\\s| )${WORD}){0,7}`, 'u');
const NAME_CONTEXT_LENGTH = 80;

function readOrganizationName({ block, startIndex, endIndex, text }: Span): string {
  const start =
    NAME_START_PATTERN.exec(block.text.slice(0, startIndex).slice(-NAME_CONTEXT_LENGTH))?.[0] ?? '';
  const end = NAME_END_PATTERN.exec(block.text.slice(endIndex))?.[0] ?? '';
  return formatHeading(`${start}${text}${end}`)
    .replace(/^The /, '')
    .replace(/(?<=\w{4})\..*$/, '');
}

function isIntroducedBy(span: Span, cue: Span): boolean {
  const textBetween = getTextBetween(cue, span);
  if (textBetween !== null && textBetween.length < MAX_CUE_DISTANCE && !/\w.*\n/.test(textBetween))
    return true;
  if (!isOnSamePage(span, cue) || countAlphanumerics(getLineSuffix(cue)) > 0) return false;
  const { box } = span.firstLine;
  return (
    isRightOf(box, cue.box) || (isBelow(box, cue.lastLine.box) && getRowOffset(cue.box, box) < 2)
  );
}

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
    return (
      weights[word.meaning] +
      0.3 * Math.max(0, 1 - lineIndex / 12) +
      0.3 * (Math.min(1.5, getRelativeHeight(word, lines)) - 1) +
      (issuerLabels.some((label) => isIntroducedBy(word, label)) ? 0.15 : 0) -
      (isProse(word.lastLine.text) ? 0.2 : 0) -
      (oversightCues.some((cue) => isIntroducedBy(word, cue)) ? 0.6 : 0)
    );
  }

  const organizations = findPhrases(blocks, ORGANIZATIONS)
    .filter(
      (word) =>
        !/^[a-z]/.test(word.text) &&
        ![...fieldLabels, ...oversightCues].some((label) => isOverlapping(label, word)),
    )
    .map((word) => ({ name: readOrganizationName(word), score: scoreWord(word), word }))
    .filter(
      ({ name, word }) => countAlphanumerics(name) > word.key.length + 2 || /\s/.test(word.text),
    );
  const labelledNames = issuerLabels.map((label) => {
    const inlineName = /^\s*:?\s*(?:the )?([A-Z].*)/.exec(getLineSuffix(label))?.[1];
    const name =
      inlineName ??
      lines.find((line) => isIntroducedBy(line, label) && !isFieldLabel(line))?.text ??
      '';
    return { name: formatHeading(name), score: 0.75 };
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
        /^[A-Z][^\d:]* [^\d:]+$/.test(text) &&
        !isProse(text) &&
        !/certif|republi|kingdom/i.test(text) &&
        findCatalogueEntry(text) === null,
    )
    .map(({ text }) => ({ name: formatHeading(text), score: 0.7 }));
}

export function selectIssuer(
  document: ParsedDocument,
  category: DocumentCategory,
): FieldReading<string> | null {
  const isStateIssued = STATE_ISSUED_CATEGORIES.includes(category);
  const candidates = isStateIssued
    ? listCandidates(document, STATE_ISSUER_WEIGHTS)
    : [...listCandidates(document, COURSE_ISSUER_WEIGHTS), ...listLetterheadCandidates(document)];
  // Of a bilingual name, the English one is the more useful to a crewing agency.
  const issuer = findMaximum(
    candidates,
    ({ name, score }) =>
      score + (/authority|administration|directorate|cent(?:re|er)\b/i.test(name) ? 0.08 : 0),
  );
  const country = isStateIssued ? findIssuingCountry(document) : null;
  if (country === null) return issuer && createReading(issuer.name, issuer.score >= CLEAR_SCORE);
  if (issuer === null) return createReading(country, true);
  const namesCountry = toPhraseKey(issuer.name).includes(toPhraseKey(country));
  return createReading(namesCountry ? issuer.name : `${issuer.name}, ${country}`, true);
}
