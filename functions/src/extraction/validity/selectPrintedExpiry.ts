import { countDaysBetween } from '../../../../src/lib/dates/dateArithmetic';
import { toEpochDay, type IsoDate } from '../../../../src/lib/dates/isoDate';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { findMaximum } from '../collections';
import { CONFIDENCE } from '../fields/fieldReading';
import { toDateReading, type DateReading } from './dateReading';
import type { DateCandidate } from './listDateCandidates';
import { rankDates } from './rankDates';
import { EXPIRY_ROLE_WEIGHTS, calculateExpiryConfidence } from './calculateExpiryConfidence';
import { countWholeMonths, isPlausiblePeriod, isTypicalPeriod } from './typicalPeriods';

const INFERABLE_ROLES: DateCandidate['role'][] = ['unlabelled', 'unspecified', 'rangeStart'];

const ATYPICAL_WEIGHT = 0.7;
const TIED_SCORE_RATIO = 0.92;
const MIN_INFERRED_DAY_COUNT = 80;

/** Ranks the labelled expiries. One that fits no issue date is probably another document's. */
function rankExpiries(candidates: DateCandidate[], category: DocumentCategory): DateCandidate[] {
  const issueDates = candidates.filter(
    ({ role }) => role === 'issue' || role === 'weakIssue' || role === 'event',
  );
  const isTypical = (expiry: DateCandidate) =>
    issueDates.some(({ date }) => isTypicalPeriod(date, expiry.date, category));
  // A bare "to" or "until" also ends a course, so it marks the expiry only on the latest date.
  const expiries = candidates.filter(
    ({ role, date }) =>
      role in EXPIRY_ROLE_WEIGHTS &&
      (role !== 'rangeEnd' ||
        candidates.every((other) => other.date < date || other.role === role)),
  );
  // An endorsement ends with the certificate that it recognizes, so it has no typical period.
  const hasTypicalExpiry = category !== 'flagEndorsement' && expiries.some(isTypical);
  return rankDates(
    expiries.map((expiry) =>
      hasTypicalExpiry && !isTypical(expiry)
        ? { ...expiry, score: expiry.score * ATYPICAL_WEIGHT }
        : expiry,
    ),
    EXPIRY_ROLE_WEIGHTS,
  );
}

/**
 * An extension supersedes the original expiry. Of equally supported dates, the earliest is
 * safest.
 */
function selectBestCandidate(rankedDates: DateCandidate[]): DateCandidate | null {
  const extensions = rankedDates.filter(({ role }) => role === 'extension');
  const tiedDates = rankedDates.filter(
    ({ score }) => score >= TIED_SCORE_RATIO * (rankedDates[0]?.score ?? 0),
  );
  return (
    findMaximum(extensions, ({ date }) => toEpochDay(date)) ??
    findMaximum(tiedDates, ({ date }) => -toEpochDay(date))
  );
}

/** Without a known label, the latest date is the expiry if it is long after another date. */
function inferExpiry(candidates: DateCandidate[], category: DocumentCategory): DateReading | null {
  const latestCandidate = findMaximum(candidates, ({ date }) => toEpochDay(date));
  if (latestCandidate === null || !INFERABLE_ROLES.includes(latestCandidate.role)) return null;
  const previousCandidate = findMaximum(
    candidates.filter(({ date }) => date < latestCandidate.date),
    ({ date }) => toEpochDay(date),
  );
  if (previousCandidate === null) return null;
  // A certificate or a letter may be dated months after the course or the voyage.
  if (
    previousCandidate.role === 'course' &&
    countWholeMonths(previousCandidate.date, latestCandidate.date) === null
  ) {
    return null;
  }
  const isExpiry =
    countDaysBetween(previousCandidate.date, latestCandidate.date) >= MIN_INFERRED_DAY_COUNT &&
    isPlausiblePeriod(previousCandidate.date, latestCandidate.date, category);
  return isExpiry ? toDateReading(latestCandidate, CONFIDENCE.minimal) : null;
}

function reconcileWithMrz(
  mrzDate: IsoDate,
  printedExpiry: DateReading | null,
  candidates: DateCandidate[],
  category: DocumentCategory,
): DateReading {
  const mrzReading = {
    value: mrzDate,
    possibleDates: [mrzDate],
    rawText: mrzDate,
    statement: null,
  };
  if (printedExpiry === null) return { ...mrzReading, confidence: CONFIDENCE.high };
  if (printedExpiry.possibleDates.includes(mrzDate)) {
    return { ...mrzReading, confidence: CONFIDENCE.corroborated };
  }
  const isPrintSupported = candidates.some(
    ({ date, role }) =>
      role === 'extension' || isTypicalPeriod(date, printedExpiry.value, category),
  );
  const isMrzSupported =
    candidates.every(({ role }) => role !== 'extension') &&
    candidates.some(({ date }) => isTypicalPeriod(date, mrzDate, category));
  return {
    ...(isPrintSupported && !isMrzSupported ? printedExpiry : mrzReading),
    confidence: CONFIDENCE.low,
  };
}

/** Selects the expiry among the printed dates and the MRZ. */
export function selectPrintedExpiry(
  candidates: DateCandidate[],
  mrzDate: IsoDate | null,
  category: DocumentCategory,
): DateReading | null {
  const bestCandidate = selectBestCandidate(rankExpiries(candidates, category));
  const printedExpiry = bestCandidate
    ? toDateReading(bestCandidate, calculateExpiryConfidence(bestCandidate, candidates, category))
    : inferExpiry(candidates, category);
  return mrzDate === null
    ? printedExpiry
    : reconcileWithMrz(mrzDate, printedExpiry, candidates, category);
}
