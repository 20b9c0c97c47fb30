import { countDaysBetween } from '../../../../src/lib/dates/dateArithmetic';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { EXPIRY_ROLES } from '../labels/findLabels';
import { getLineSuffix } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import type { UnlimitedValue } from '../values/findUnlimitedValues';
import { getOwnership } from '../vocabulary/subjects';
import { applyValidityPeriod } from './applyValidityPeriod';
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
  const expiryDate = applyValidityPeriod(document, candidates, issueDate, printedExpiry);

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
  const startDate = selectIssueDate(candidates, null, category);
  const isContradicted =
    expiryDate !== null ||
    candidates.some(
      ({ date }) =>
        startDate !== null && countDaysBetween(startDate.value, date) > MAX_START_DELAY_DAYS,
    );
  const confidence = isContradicted ? CONFIDENCE.doubtful : unlimitedConfidence;
  return { issueDate: startDate, expiryDate: null, noExpiry: { value: true, confidence } };
}
