import { countDaysBetween } from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import { getSentencePrefix } from '../layout/sentences';
import { findPatternSpans, getLineSuffix, isOverlapping } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import type { Duration } from '../values/findDurations';
import { addDuration } from './calculateExpiry';
import { EXPIRY_ROLE_WEIGHTS, MIN_ENDORSEMENT_SCORE } from './calculateExpiryConfidence';
import { hasOverridingRemark, isConditional } from './hasOverridingRemark';
import type { DateCandidate } from './listDateCandidates';
import { isPlausibleMonthCount, MAX_START_OFFSET_DAY_COUNT } from './typicalPeriods';
import type { ValidityContext } from './validityContext';

const START_ROLES: DateCandidate['role'][] = ['validFrom', 'rangeStart'];
const SUPERSEDED_ROLES: DateCandidate['role'][] = ['expiry', 'extension'];
const YEAR_PATTERN = /\b20[2-4]\d\b/g;

/** Detects a second expiry or a date after the start of validity, unless it is another document's. */
export function hasUnexplainedDate(
  issueDate: IsoDate | null,
  expiryDate: IsoDate | null,
  candidates: DateCandidate[],
): boolean {
  return candidates.some(({ date, possibleDates, role, statement }) => {
    if (statement.referent === 'otherDocument') return false;
    if (expiryDate !== null) {
      if (possibleDates.includes(expiryDate)) return false;
      if (date > expiryDate || role in EXPIRY_ROLE_WEIGHTS) return true;
      if (START_ROLES.includes(role)) return false;
    }
    return issueDate !== null && countDaysBetween(issueDate, date) > MAX_START_OFFSET_DAY_COUNT;
  });
}

/** If `expiryDate` is an extension, omits the dates up to the expiry that it supersedes. */
function omitSupersededDates(expiryDate: IsoDate, candidates: DateCandidate[]): DateCandidate[] {
  if (!candidates.some(({ role, date }) => role === 'extension' && date === expiryDate)) {
    return candidates;
  }
  const supersededExpiries = candidates.filter(
    ({ role, date }) => SUPERSEDED_ROLES.includes(role) && date < expiryDate,
  );
  return candidates.filter(({ date }) => supersededExpiries.every((expiry) => date > expiry.date));
}

/** Omits the expiry of the certificate that an endorsement recognizes, which is never earlier. */
function omitRecognizedExpiry(expiryDate: IsoDate, candidates: DateCandidate[]): DateCandidate[] {
  return candidates.filter(
    ({ role, date, score }) =>
      !(role === 'expiry' && date > expiryDate && score < MIN_ENDORSEMENT_SCORE),
  );
}

/** Detects a year after `expiryDate` in a correction, or in a date that could not be parsed. */
function hasLaterYear(expiryDate: IsoDate, { blocks, dates, links }: ParsedDocument): boolean {
  const parsedValues = [...dates, ...links.keys()];
  return findPatternSpans(blocks, YEAR_PATTERN)
    .filter((year) => !parsedValues.some((value) => isOverlapping(value, year)))
    .some((year) => `${year.text}-01-01` > expiryDate);
}

/** Detects a validity period, or a duration that could be one, that does not end at `expiryDate`. */
function hasUnexplainedDuration(
  expiryDate: IsoDate,
  { document, category, candidates, periods }: ValidityContext,
): boolean {
  const endsAtExpiry = (duration: Duration) =>
    candidates.some(
      ({ date }) =>
        date < expiryDate &&
        Math.abs(countDaysBetween(addDuration(date, duration), expiryDate)) <=
          MAX_START_OFFSET_DAY_COUNT,
    );
  const matchingDurations = document.durations.filter(endsAtExpiry);
  // The printed date selects one alternative of "two years, or one year if under 18".
  const isAlternative = (duration: Duration) =>
    matchingDurations.some(
      (other) =>
        other.firstLine === duration.firstLine ||
        (isConditional(duration) && isOverlapping(other, getSentencePrefix(duration))),
    );
  return document.durations
    .filter((duration) => !matchingDurations.includes(duration) && !isAlternative(duration))
    .some((duration) => {
      const period = periods.find((candidate) => candidate.duration === duration);
      return period
        ? period.statement.referent !== 'otherDocument'
        : isPlausibleMonthCount(duration.monthCount, category);
    });
}

/** Detects an extension that has a period instead of a date, or a date that OCR could not read. */
function hasUndatedExtension({ labels, links }: ParsedDocument): boolean {
  const linkedLines = [...links.values()].map(({ label }) => label.lastLine);
  return labels
    .filter(({ role, lastLine }) => role === 'extension' && !linkedLines.includes(lastLine))
    .some((label) => /\d|year|month/i.test(getLineSuffix(label)));
}

/** Detects a sentence such as "It lapses unless stamped annually". */
function hasUndatedExpiryClause({ labels, dates, durations }: ParsedDocument): boolean {
  const valueLines = [...dates, ...durations].map(({ firstLine }) => firstLine);
  return labels
    .filter(({ role, lastLine }) => role === 'expiry' && !valueLines.includes(lastLine))
    .some((label) => /^[a-z]/.test(label.text) && /^ [a-z]/.test(getLineSuffix(label)));
}

/** Returns whether the pages state anything else that may supersede `expiryDate`. */
export function mayBeContradicted(
  issueDate: IsoDate | null,
  expiryDate: IsoDate,
  context: ValidityContext,
): boolean {
  const candidates =
    context.category === 'flagEndorsement'
      ? omitRecognizedExpiry(expiryDate, context.candidates)
      : omitSupersededDates(expiryDate, context.candidates);
  return (
    hasUnexplainedDate(issueDate, expiryDate, candidates) ||
    hasLaterYear(expiryDate, context.document) ||
    hasUnexplainedDuration(expiryDate, context) ||
    hasUndatedExtension(context.document) ||
    hasUndatedExpiryClause(context.document) ||
    hasOverridingRemark(context)
  );
}
