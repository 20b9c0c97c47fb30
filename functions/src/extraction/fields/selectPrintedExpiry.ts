import { countDaysBetween } from '../../../../src/lib/dates/dateArithmetic';
import { toEpochDay, type IsoDate } from '../../../../src/lib/dates/isoDate';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { findMaximum } from '../collections';
import { CONFIDENCE } from './fieldReading';
import type { DateCandidate } from './listDateCandidates';
import { rankDates, toDateReading, type DateReading, type RoleWeights } from './rankDates';
import { isPlausiblePeriod, isTypicalPeriod } from './validityPeriods';

const ROLE_WEIGHTS: RoleWeights = {
  extension: 1,
  expiry: 1,
  validity: 0.85,
  renewal: 0.7,
  rangeEnd: 0.68,
};

const CLEAR_SCORE = 0.7;
const CORROBORATED_SCORE = 0.55;
const CLEAR_PROBABILITY = 0.9;
const CORROBORATED_PROBABILITY = 0.6;
const TIED_SCORE_RATIO = 0.92;
const CONTESTED_SCORE_RATIO = 0.72;
const MIN_GUESSED_DAY_COUNT = 80;

/** An extension supersedes the original expiry. Among equally supported dates, the earliest is the safest. */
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
  const isPlausible = labelledStartDates.some(({ date }) =>
    isPlausiblePeriod(date, expiry.date, category),
  );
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
    expiry.probability >= CORROBORATED_PROBABILITY
  )
    return CONFIDENCE.corroborated;
  const isClear =
    isPlausible && expiry.score >= CLEAR_SCORE && expiry.probability >= CLEAR_PROBABILITY;
  return isClear ? CONFIDENCE.clear : CONFIDENCE.doubtful;
}

/** Without a known label, the latest date is the expiry if it is long after another date. */
function guessExpiry(candidates: DateCandidate[], category: DocumentCategory): DateReading | null {
  const latest = findMaximum(candidates, ({ date }) => toEpochDay(date));
  if (latest === null || !['unlabelled', 'unspecified'].includes(latest.role)) return null;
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
  const best = selectBestCandidate(rankDates(candidates, ROLE_WEIGHTS));
  const printed = best
    ? toDateReading(best, rateExpiry(best, candidates, category))
    : guessExpiry(candidates, category);
  return mrzDate === null ? printed : reconcileWithMrz(mrzDate, printed, candidates, category);
}
