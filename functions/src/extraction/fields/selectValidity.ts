import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
} from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import type { UnlimitedValue } from '../labels/findLabels';
import { EXPIRY_ROLES } from '../labels/linkLabels';
import { isRightOf } from '../layout/geometry';
import { getLineSuffix, isOnSamePage } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import { findValidityPeriod } from '../values/findValidityPeriod';
import { getOwnership } from '../vocabulary/subjects';
import { CONFIDENCE, type FieldReading } from './fieldReading';
import { listDateCandidates, type DateCandidate } from './listDateCandidates';
import type { DateReading } from './rankDates';
import { findSentenceSubject, scoreOwnership } from './scoreOwnership';
import { selectIssueDate } from './selectIssueDate';
import { selectPrintedExpiry } from './selectPrintedExpiry';

export interface Validity {
  issueDate: DateReading | null;
  expiryDate: DateReading | null;
  noExpiry: FieldReading<boolean> | null;
}

const CLEAR_LINK_SCORE = 0.6;
// A vaccination certificate becomes valid ten days after it is issued.
const MAX_START_DELAY_DAYS = 31;

/** Returns the confidence that `value` declares the scanned document unlimited, or 0. */
function rateUnlimitedValue(
  value: UnlimitedValue,
  { links, subjects }: ParsedDocument,
  category: DocumentCategory,
): number {
  const link = links.get(value);
  if (link && EXPIRY_ROLES.includes(link.label.role)) {
    const score = link.score * scoreOwnership(link, subjects, category);
    if (score === 0) return 0;
    const isVague = value.meaning === 'placeholder' || /^(?:up )?to$/i.test(link.label.text);
    return score >= CLEAR_LINK_SCORE && !isVague ? CONFIDENCE.clear : CONFIDENCE.doubtful;
  }
  if (value.meaning !== 'statement') return 0;
  const subject = findSentenceSubject(value, subjects);
  const isForeign = subject !== null && getOwnership(subject.meaning, category) === 0;
  const isConditional = /unless|provided|subject to|\bbut\b|however|\bif\b/i.test(
    getLineSuffix(value),
  );
  return isForeign || isConditional || value.editCount > 1 ? CONFIDENCE.doubtful : CONFIDENCE.clear;
}

/** Calculates the expiry from a statement such as "valid for five years". */
function calculateExpiry(
  document: ParsedDocument,
  issueDate: DateReading,
  candidates: DateCandidate[],
): DateReading | null {
  const formRows = document.labels
    .filter(({ text }) => /valid|expir/i.test(text))
    .map(
      (label) =>
        `${label.lastLine.text} ${document.lines.find((line) => isOnSamePage(line, label) && isRightOf(line.box, label.lastLine.box))?.text ?? ''}`,
    );
  const period =
    findValidityPeriod(document.blocks.map(({ text }) => text).join('.')) ??
    findValidityPeriod(formRows.join('.'));
  if (period === null) return null;
  const addPeriod = (date: IsoDate) =>
    addDaysToDate(addMonthsToDate(date, period.monthCount), period.dayCount);
  const hasOtherStart = candidates.some(
    ({ role, date }) =>
      date !== issueDate.value &&
      (role === 'validFrom' || (period.startsAtEvent && ['event', 'course'].includes(role))),
  );
  return {
    value: addPeriod(issueDate.value),
    readings: issueDate.readings.map(addPeriod),
    rawText: issueDate.rawText,
    confidence: Math.min(
      issueDate.confidence,
      period.isConditional || hasOtherStart ? CONFIDENCE.doubtful : CONFIDENCE.clear,
    ),
  };
}

export function selectValidity(document: ParsedDocument, category: DocumentCategory): Validity {
  const unlimitedConfidence = Math.max(
    0,
    ...document.unlimitedValues.map((value) => rateUnlimitedValue(value, document, category)),
  );
  // Beside "unlimited", the only date under "Validity" is the start.
  const candidates = listDateCandidates(document, category).map((candidate): DateCandidate =>
    unlimitedConfidence > 0 && candidate.role === 'validity'
      ? { ...candidate, role: 'rangeStart' }
      : candidate,
  );
  const printedExpiry = selectPrintedExpiry(candidates, document.mrz?.expiryDate ?? null, category);
  const issueDate = selectIssueDate(candidates, printedExpiry?.value ?? null, category);
  const expiryDate =
    printedExpiry ?? (issueDate && calculateExpiry(document, issueDate, candidates));

  if (expiryDate !== null && expiryDate.confidence >= unlimitedConfidence) {
    const confidence =
      unlimitedConfidence >= CONFIDENCE.clear ? CONFIDENCE.doubtful : expiryDate.confidence;
    return {
      issueDate,
      expiryDate: { ...expiryDate, confidence },
      noExpiry: { value: false, confidence },
    };
  }
  if (unlimitedConfidence === 0) return { issueDate, expiryDate: null, noExpiry: null };
  const isContradicted =
    printedExpiry !== null ||
    candidates.some(
      ({ date }) =>
        issueDate !== null && countDaysBetween(issueDate.value, date) > MAX_START_DELAY_DAYS,
    );
  return {
    issueDate,
    expiryDate: null,
    noExpiry: {
      value: true,
      confidence: isContradicted ? CONFIDENCE.doubtful : unlimitedConfidence,
    },
  };
}
