import { distance } from 'fastest-levenshtein';

import { findCatalogueEntry } from '../../../../src/lib/catalogue/findCatalogueEntry';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { findMaximum } from '../collections';
import type { Label } from '../labels/findLabels';
import { toPhraseKey } from '../layout/findPhrases';
import {
  countAlphanumerics,
  getLinePrefix,
  getLineSuffix,
  getMinimumProbability,
} from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import type { IdentifierValue } from '../values/findIdentifiers';
import { getOwnership } from '../vocabulary/subjects';
import { CONFIDENCE, createReading, type FieldReading } from './fieldReading';
import { scoreContextOwnership } from './scoreOwnership';

const MIN_SCORE = 0.25;
const UNLABELLED_SCORE = 0.38;
const HIGH_CONFIDENCE_SCORE = 0.55;
const HIGH_CONFIDENCE_PROBABILITY = 0.8;
const MIN_TYPICAL_LENGTH = 5;
const CONFLICT_SCORE_RATIO = 0.9;
const IMPLIED_LABEL_WEIGHT = 0.85;
const SHORT_NUMBER_WEIGHT = 0.7;
const MIN_CONTEXT_WEIGHT = 0.8;
const DOCUMENT_NAME_WEIGHT = 1.25;
const MARKER_SCORES = { standalone: 0.85, afterUnknownWord: 0.55, idOrCode: 0.35 };

// Matches "1978", "ISO 9001" and "A-VI/1".
const CONVENTION_REFERENCE_PATTERN =
  /^(?:(?:STCW|MLC|ISO|ILO) ?)?(?:(?:19|20)\d\d|9001)$|^(?:[AB]-)?[IVL1]{1,3}\/\d/;
// Matches the text before "No. 805" in "Regulations of 5 June 2014 No. 805".
const LEGISLATION_PREFIX_PATTERN = /\b(?:regulations?|act|decree|law) of \d+ \w+ \d{4},? *$/i;

function scoreLabel(label: Label, category: DocumentCategory): number {
  if (label.subject !== null) {
    return (
      getOwnership(label.subject, category) *
      (label.role === 'impliedNumber' ? IMPLIED_LABEL_WEIGHT : 1)
    );
  }
  if (/^(?:id|code)$/i.test(label.text)) return MARKER_SCORES.idOrCode;
  // "No." alone refers to the document itself; after an unknown word, it may refer to anything.
  return /[a-z][ .]*$/i.test(getLinePrefix(label))
    ? MARKER_SCORES.afterUnknownWord
    : MARKER_SCORES.standalone;
}

function isStandaloneSerialNumber(value: IdentifierValue): boolean {
  return (
    countAlphanumerics(getLinePrefix(value) + getLineSuffix(value)) <= 1 &&
    countAlphanumerics(value.identifier) > MIN_TYPICAL_LENGTH &&
    /\d{4}/.test(value.identifier) &&
    !/[a-z]{3}/.test(value.text)
  );
}

function scoreIdentifier(
  value: IdentifierValue,
  document: ParsedDocument,
  category: DocumentCategory,
) {
  const link = document.links.get(value);
  const length = countAlphanumerics(value.identifier);
  if (link === undefined) return isStandaloneSerialNumber(value) ? UNLABELLED_SCORE : 0;
  if (LEGISLATION_PREFIX_PATTERN.test(getLinePrefix(link.label))) return 0;
  const isConventionReference = CONVENTION_REFERENCE_PATTERN.test(value.identifier);
  if (
    isConventionReference &&
    (link.label.role === 'impliedNumber' || length < MIN_TYPICAL_LENGTH)
  ) {
    return 0;
  }
  const lengthWeight = length < MIN_TYPICAL_LENGTH ? SHORT_NUMBER_WEIGHT : 1;
  const contextWeight = Math.max(
    MIN_CONTEXT_WEIGHT,
    scoreContextOwnership(link, document.subjects, category),
  );
  // The square root makes the wording of a label count for more than its distance.
  return Math.sqrt(link.score) * scoreLabel(link.label, category) * lengthWeight * contextWeight;
}

function countDifferences(firstNumber: string, secondNumber: string): number {
  return distance(toPhraseKey(firstNumber), toPhraseKey(secondNumber));
}

/** The MRZ of some visas, including all US visas, holds the number of the passport. */
function getOwnMrzNumber({ mrz, identifiers, links }: ParsedDocument, category: DocumentCategory) {
  const number = mrz?.number ?? null;
  if (number === null || category !== 'visa') return number;
  const isPassportNumber = identifiers.some(
    (value) =>
      links.get(value)?.label.subject === 'passport' &&
      countDifferences(value.identifier, number) <= 1,
  );
  return isPassportNumber || mrz?.issuingState === 'USA' ? null : number;
}

/** Detects a label that names the scanned document, such as "SID No." on an identity document. */
function isNamedByLabel(value: IdentifierValue, { links }: ParsedDocument, name: string): boolean {
  const label = links.get(value)?.label;
  const entry = label?.role === 'numberMarker' ? findCatalogueEntry(label.text) : null;
  return entry !== null && entry === findCatalogueEntry(name);
}

/** OCR reads "№" and "N°" as a separate "N", which is a prefix only after another number marker. */
function removeNumberSign(value: IdentifierValue, { links }: ParsedDocument): string {
  return links.get(value)?.label.role === 'numberMarker'
    ? value.identifier
    : value.identifier.replace(/^N[ .]/, '');
}

export function selectNumber(
  document: ParsedDocument,
  category: DocumentCategory,
  name: string,
): FieldReading<string> | null {
  const candidates = document.identifiers
    .map((value) => ({
      value,
      score:
        scoreIdentifier(value, document, category) *
        (isNamedByLabel(value, document, name) ? DOCUMENT_NAME_WEIGHT : 1),
    }))
    .filter(({ score }) => score >= MIN_SCORE);
  const mrzNumber = getOwnMrzNumber(document, category);
  if (mrzNumber !== null) {
    // The MRZ field holds nine characters, so it omits the prefix or the end of a longer number.
    const printedNumber = candidates
      .map(({ value }) => value.identifier.replaceAll(' ', ''))
      .find((identifier) => identifier.includes(mrzNumber));
    return printedNumber
      ? { value: printedNumber, confidence: CONFIDENCE.corroborated }
      : createReading(mrzNumber, true);
  }
  const bestCandidate = findMaximum(candidates, ({ score }) => score);
  if (bestCandidate === null) return null;
  const hasConflict = candidates.some(
    ({ value, score }) =>
      score > CONFLICT_SCORE_RATIO * bestCandidate.score &&
      value.identifier !== bestCandidate.value.identifier,
  );
  const isLegible =
    getMinimumProbability(bestCandidate.value, /\w/g) >= HIGH_CONFIDENCE_PROBABILITY;
  return createReading(
    removeNumberSign(bestCandidate.value, document),
    bestCandidate.score >= HIGH_CONFIDENCE_SCORE && isLegible && !hasConflict,
  );
}
