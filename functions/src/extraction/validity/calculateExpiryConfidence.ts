import { countDaysBetween } from '../../../../src/lib/dates/dateArithmetic';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { CONFIDENCE } from '../fields/fieldReading';
import type { DateCandidate } from './listDateCandidates';
import { rankDates, type RoleWeights } from './rankDates';
import { isNearlyTypicalPeriod, isPlausiblePeriod, isTypicalPeriod } from './typicalPeriods';

export const EXPIRY_ROLE_WEIGHTS: RoleWeights = {
  extension: 1,
  expiry: 1,
  validity: 0.85,
  renewal: 0.78,
  rangeEnd: 0.76,
};
const ISSUE_ROLE_WEIGHTS: RoleWeights = { issue: 1, weakIssue: 1 };

// A typical validity period confirms both the label and the digits, so it lowers the minimums.
const TYPICAL_PERIOD_MINIMUMS = { score: 0.55, probability: 0.6 };
const OTHER_PERIOD_MINIMUMS = { score: 0.7, probability: 0.95 };
/** On an endorsement, an expiry with a lower score may be that of the recognized certificate. */
export const MIN_ENDORSEMENT_SCORE = 0.82;
const MIN_REVALIDATION_DAY_COUNT = 365;

function isImplausible(
  expiry: DateCandidate,
  startDates: DateCandidate[],
  category: DocumentCategory,
): boolean {
  const precedesIssue = startDates.some(
    ({ role, date }) => role === 'issue' && date >= expiry.date,
  );
  return (
    precedesIssue || !startDates.some(({ date }) => isPlausiblePeriod(date, expiry.date, category))
  );
}

function mayBelongToOtherDocument(
  expiry: DateCandidate,
  startDates: DateCandidate[],
  category: DocumentCategory,
): boolean {
  if (category === 'flagEndorsement') return expiry.score < MIN_ENDORSEMENT_SCORE;
  const issueDates = rankDates(startDates, ISSUE_ROLE_WEIGHTS);
  // The period starts at an issue date other than the best supported one.
  return issueDates.findIndex(({ date }) => isTypicalPeriod(date, expiry.date, category)) > 0;
}

/** Detects a second period that starts long after the first, as in "Revalidated on 20 February 2029". */
function mayBeSuperseded(
  expiry: DateCandidate,
  startDates: DateCandidate[],
  category: DocumentCategory,
): boolean {
  const issueDates = rankDates(startDates, ISSUE_ROLE_WEIGHTS);
  const start = issueDates.find(({ date }) => isTypicalPeriod(date, expiry.date, category));
  if (start === undefined || category === 'flagEndorsement') return false;
  return rankDates(startDates, { ...ISSUE_ROLE_WEIGHTS, validFrom: 1 }).some(
    ({ date }) => countDaysBetween(start.date, date) > MIN_REVALIDATION_DAY_COUNT,
  );
}

/** Returns the confidence in a labelled expiry, given all `candidates` of the document. */
export function calculateExpiryConfidence(
  expiry: DateCandidate,
  candidates: DateCandidate[],
  category: DocumentCategory,
): number {
  const startDates = candidates
    .filter(({ role }) => !(role in EXPIRY_ROLE_WEIGHTS))
    // A bilingual page repeats the expiry under a label that OCR cannot read.
    .filter(({ role, date }) => role !== 'unlabelled' || date !== expiry.date);
  if (startDates.length === 0) return CONFIDENCE.low;
  if (isImplausible(expiry, startDates, category)) return CONFIDENCE.minimal;
  if (
    mayBelongToOtherDocument(expiry, startDates, category) ||
    mayBeSuperseded(expiry, startDates, category)
  ) {
    return CONFIDENCE.low;
  }

  const isTypical = startDates.some(({ date }) => isTypicalPeriod(date, expiry.date, category));
  const minimums = isTypical ? TYPICAL_PERIOD_MINIMUMS : OTHER_PERIOD_MINIMUMS;
  if (expiry.score < minimums.score || expiry.source.probability < minimums.probability) {
    return CONFIDENCE.low;
  }
  if (isTypical) return CONFIDENCE.corroborated;
  // A bare "until" does not say what ends on the date.
  if (expiry.role === 'rangeEnd') return CONFIDENCE.low;
  const mayBeMisread = startDates.some(({ date }) =>
    isNearlyTypicalPeriod(date, expiry.date, category),
  );
  return mayBeMisread ? CONFIDENCE.low : CONFIDENCE.high;
}
