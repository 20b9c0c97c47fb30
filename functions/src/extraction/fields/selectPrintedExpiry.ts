import { countDaysBetween } from '../../../../src/lib/dates/dateArithmetic';
import { toEpochDay, type IsoDate } from '../../../../src/lib/dates/isoDate';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { findMaximum } from '../collections';
import { CONFIDENCE } from './fieldReading';
import type { DateCandidate } from './listDateCandidates';
import { rankDates, toDateReading, type DateReading, type RoleWeights } from './rankDates';
import { isNearlyTypicalPeriod, isPlausiblePeriod, isTypicalPeriod } from './validityPeriods';

const ROLE_WEIGHTS: RoleWeights = {
  extension: 1,
  expiry: 1,
  validity: 0.85,
  renewal: 0.78,
  rangeEnd: 0.76,
};

const GUESSABLE_ROLES: DateCandidate['role'][] = ['unlabelled', 'unspecified', 'rangeStart'];

const CLEAR_SCORE = 0.7;
const CORROBORATED_SCORE = 0.55;
const CLEAR_PROBABILITY = 0.95;
const CORROBORATED_PROBABILITY = 0.6;
const ATYPICAL_WEIGHT = 0.7;
const TIED_SCORE_RATIO = 0.92;
const CONTESTED_SCORE_RATIO = 0.72;
const MIN_GUESSED_DAY_COUNT = 80;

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
      role in ROLE_WEIGHTS &&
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
    ROLE_WEIGHTS,
  );
}

/** An extension supersedes the original expiry. Of equally supported dates, the earliest is safest. */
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

function rateExpiry(
  expiry: DateCandidate,
  candidates: DateCandidate[],
  category: DocumentCategory,
): number {
  const otherDates = candidates.filter(({ source }) => source !== expiry.source);
  const startDates = otherDates.filter(({ role }) => !(role in ROLE_WEIGHTS));
  const labelledStartDates = startDates.filter(({ role }) => role !== 'unlabelled');
  const isPlausible = startDates.some(({ date }) => isPlausiblePeriod(date, expiry.date, category));
  const precedesIssue = startDates.some(
    ({ role, date }) => role === 'issue' && date >= expiry.date,
  );
  if (precedesIssue || (labelledStartDates.length > 0 && !isPlausible)) return CONFIDENCE.guessed;

  const isContested = rankDates(otherDates, ROLE_WEIGHTS).some(
    ({ date, score }) => date !== expiry.date && score > CONTESTED_SCORE_RATIO * expiry.score,
  );
  // A later date without a known label may be an extension or the actual expiry.
  const hasLaterDate = startDates.some(({ date }) => date > expiry.date);
  if (isContested || hasLaterDate) return CONFIDENCE.doubtful;

  const isTypical = startDates.some(({ date }) => isTypicalPeriod(date, expiry.date, category));
  if (
    isTypical &&
    expiry.score >= CORROBORATED_SCORE &&
    expiry.source.probability >= CORROBORATED_PROBABILITY
  )
    return CONFIDENCE.corroborated;
  const mayBeMisread = startDates.some(({ date }) =>
    isNearlyTypicalPeriod(date, expiry.date, category),
  );
  const isClear =
    !mayBeMisread &&
    isPlausible &&
    expiry.score >= CLEAR_SCORE &&
    expiry.source.probability >= CLEAR_PROBABILITY;
  return isClear ? CONFIDENCE.clear : CONFIDENCE.doubtful;
}

/** Without a known label, the latest date is the expiry if it is long after another date. */
function guessExpiry(candidates: DateCandidate[], category: DocumentCategory): DateReading | null {
  const latest = findMaximum(candidates, ({ date }) => toEpochDay(date));
  if (latest === null || !GUESSABLE_ROLES.includes(latest.role)) return null;
  const previous = findMaximum(
    candidates.filter(({ date }) => date < latest.date),
    ({ date }) => toEpochDay(date),
  );
  const isExpiry =
    previous !== null &&
    countDaysBetween(previous.date, latest.date) >= MIN_GUESSED_DAY_COUNT &&
    isPlausiblePeriod(previous.date, latest.date, category);
  return isExpiry ? toDateReading(latest, CONFIDENCE.guessed) : null;
}

function reconcileWithMrz(
  mrzDate: IsoDate,
  printed: DateReading | null,
  candidates: DateCandidate[],
  category: DocumentCategory,
): DateReading {
  const mrzReading = { value: mrzDate, readings: [mrzDate], rawText: mrzDate };
  if (printed === null) return { ...mrzReading, confidence: CONFIDENCE.clear };
  if (printed.readings.includes(mrzDate))
    return { ...mrzReading, confidence: CONFIDENCE.corroborated };
  const isPrintSupported = candidates.some(
    ({ date, role }) => role === 'extension' || isTypicalPeriod(date, printed.value, category),
  );
  const isMrzSupported =
    candidates.every(({ role }) => role !== 'extension') &&
    candidates.some(({ date }) => isTypicalPeriod(date, mrzDate, category));
  return {
    ...(isPrintSupported && !isMrzSupported ? printed : mrzReading),
    confidence: CONFIDENCE.doubtful,
  };
}

/** Selects the expiry among the printed dates and the MRZ. */
export function selectPrintedExpiry(
  candidates: DateCandidate[],
  mrzDate: IsoDate | null,
  category: DocumentCategory,
): DateReading | null {
  const best = selectBestCandidate(rankExpiries(candidates, category));
  const printed = best
    ? toDateReading(best, rateExpiry(best, candidates, category))
    : guessExpiry(candidates, category);
  return mrzDate === null ? printed : reconcileWithMrz(mrzDate, printed, candidates, category);
}
