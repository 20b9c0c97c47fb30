import { addMonthsToDate } from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { findMaximum } from '../collections';
import { CONFIDENCE } from './fieldReading';
import type { DateCandidate } from './listDateCandidates';
import { rankDates, toDateReading, type DateReading, type RoleWeights } from './rankDates';
import { isPlausiblePeriod, isTypicalPeriod } from './validityPeriods';

const ROLE_WEIGHTS: RoleWeights = {
  issue: 1,
  weakIssue: 0.85,
  event: 0.68,
  unspecified: 0.6,
  validFrom: 0.52,
  rangeStart: 0.4,
  course: 0.3,
  unlabelled: 0.3,
};

const MAX_VALIDITY_MONTH_COUNT = 15 * 12;
const CLEAR_SCORE = 0.45;
const CLEAR_PROBABILITY = 0.85;
const CONTESTED_SCORE_RATIO = 0.9;

/** Excludes a birth date whose label was not recognized. */
function isPossibleIssueDate(date: IsoDate, expiryDate: IsoDate): boolean {
  return date < expiryDate && addMonthsToDate(date, MAX_VALIDITY_MONTH_COUNT) > expiryDate;
}

/** Selects the printed issue date, else the date of the examination or the start of validity. */
export function selectIssueDate(
  candidates: DateCandidate[],
  expiryDate: IsoDate | null,
  category: DocumentCategory,
): DateReading | null {
  const rankedDates = rankDates(candidates, ROLE_WEIGHTS).filter(
    ({ date, role }) =>
      role === 'issue' || expiryDate === null || isPossibleIssueDate(date, expiryDate),
  );

  // An endorsement expires with the certificate that it recognizes, whose period is
  // the typical one.
  const startsTypicalPeriod = (date: IsoDate) =>
    expiryDate !== null &&
    category !== 'flagEndorsement' &&
    isTypicalPeriod(date, expiryDate, category);

  function scoreCandidate({ date, score, role }: DateCandidate): number {
    // A visa is issued before it becomes valid; other documents after the dates that they quote.
    const isPreferred = rankedDates.every(
      (other) =>
        other.role !== role || (category === 'visa' ? date <= other.date : date >= other.date),
    );
    const orderBonus = isPreferred ? 0.06 : 0;
    if (expiryDate === null) return score + orderBonus;
    return (
      score * (date < expiryDate ? 1 : 0.4) + orderBonus + (startsTypicalPeriod(date) ? 0.05 : 0)
    );
  }

  const best = findMaximum(rankedDates, scoreCandidate);
  if (best === null) return null;
  const isContested = rankedDates.some(
    ({ date, role, score }) =>
      role === best.role && date !== best.date && score > CONTESTED_SCORE_RATIO * best.score,
  );
  const isConsistent = expiryDate === null || isPlausiblePeriod(best.date, expiryDate, category);
  if (isContested || !isConsistent) return toDateReading(best, CONFIDENCE.doubtful);
  if (startsTypicalPeriod(best.date)) return toDateReading(best, CONFIDENCE.corroborated);
  if (best.role === 'unlabelled') return toDateReading(best, CONFIDENCE.guessed);
  const isClear = best.score >= CLEAR_SCORE && best.source.probability >= CLEAR_PROBABILITY;
  return toDateReading(best, isClear ? CONFIDENCE.clear : CONFIDENCE.doubtful);
}
