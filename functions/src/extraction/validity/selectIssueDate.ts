import { addMonthsToDate } from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { findMaximum } from '../collections';
import { CONFIDENCE } from '../fields/fieldReading';
import { toDateReading, type DateReading } from './dateReading';
import type { DateCandidate } from './listDateCandidates';
import { rankDates, type RoleWeights } from './rankDates';
import { countWholeMonths, isPlausiblePeriod, isTypicalPeriod } from './typicalPeriods';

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
const HIGH_CONFIDENCE_SCORE = 0.45;
const HIGH_CONFIDENCE_PROBABILITY = 0.85;
const CONFLICT_SCORE_RATIO = 0.9;
const ORDER_BONUS = 0.06;
const TYPICAL_PERIOD_BONUS = 0.05;
const AFTER_EXPIRY_WEIGHT = 0.4;

/** Excludes a birth date whose label was not recognized. */
function isPossibleIssueDate({ date, role }: DateCandidate, expiryDate: IsoDate): boolean {
  if (role === 'issue') return true;
  if (role === 'weakIssue' && countWholeMonths(date, expiryDate) !== null) return true;
  return date < expiryDate && addMonthsToDate(date, MAX_VALIDITY_MONTH_COUNT) > expiryDate;
}

/** Selects the printed issue date, else the date of the examination or the start of validity. */
export function selectIssueDate(
  candidates: DateCandidate[],
  expiryDate: IsoDate | null,
  category: DocumentCategory,
): DateReading | null {
  const rankedDates = rankDates(candidates, ROLE_WEIGHTS).filter(
    (candidate) =>
      !candidate.source.isMonthOnly &&
      (expiryDate === null || isPossibleIssueDate(candidate, expiryDate)),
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
    const orderBonus = isPreferred ? ORDER_BONUS : 0;
    if (expiryDate === null) return score + orderBonus;
    const weight = date < expiryDate ? 1 : AFTER_EXPIRY_WEIGHT;
    return score * weight + orderBonus + (startsTypicalPeriod(date) ? TYPICAL_PERIOD_BONUS : 0);
  }

  const bestCandidate = findMaximum(rankedDates, scoreCandidate);
  if (bestCandidate === null) return null;
  const hasConflict = rankedDates.some(
    ({ date, role, score }) =>
      role === bestCandidate.role &&
      date !== bestCandidate.date &&
      score > CONFLICT_SCORE_RATIO * bestCandidate.score,
  );
  const isConsistent =
    expiryDate === null || isPlausiblePeriod(bestCandidate.date, expiryDate, category);
  if (hasConflict || !isConsistent) return toDateReading(bestCandidate, CONFIDENCE.low);
  if (startsTypicalPeriod(bestCandidate.date)) {
    return toDateReading(bestCandidate, CONFIDENCE.corroborated);
  }
  if (bestCandidate.role === 'unlabelled') return toDateReading(bestCandidate, CONFIDENCE.minimal);
  const isHighConfidence =
    bestCandidate.score >= HIGH_CONFIDENCE_SCORE &&
    bestCandidate.source.probability >= HIGH_CONFIDENCE_PROBABILITY;
  return toDateReading(bestCandidate, isHighConfidence ? CONFIDENCE.high : CONFIDENCE.low);
}
