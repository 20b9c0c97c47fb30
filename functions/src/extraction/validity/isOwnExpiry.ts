import { countDaysBetween } from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import { isInLowerRow } from '../layout/geometry';
import { isOnSamePage, type Span } from '../layout/span';
import {
  isSelfReference,
  mayDescribeOtherItem,
  type Statement,
} from '../statements/parseStatement';
import type { DateReading } from './dateReading';
import type { DateCandidate } from './listDateCandidates';
import { isTypicalPeriod, MAX_START_OFFSET_DAY_COUNT } from './typicalPeriods';
import type { ValidityContext } from './validityContext';

const PAIR_START_ROLES: DateCandidate['role'][] = ['issue', 'weakIssue', 'validFrom'];

function listBoxes({ label, value }: Statement) {
  return [label.firstLine.box, label.box, value.box];
}

function isBetween({ box }: Span, upper: Statement, lower: Statement): boolean {
  return (
    listBoxes(upper).every((upperBox) => isInLowerRow(box, upperBox)) &&
    listBoxes(lower).every((lowerBox) => isInLowerRow(lowerBox, box))
  );
}

function isAdjacent(first: Statement, second: Statement, lines: Span[]): boolean {
  return (
    isOnSamePage(first.value, second.value) &&
    !lines
      .filter((line) => isOnSamePage(line, first.value))
      .some((line) => isBetween(line, first, second) || isBetween(line, second, first))
  );
}

/** Detects the labels and the order of "Date of issue … Date of expiry …". */
function isLabelPair(start: DateCandidate, end: DateCandidate): boolean {
  return (
    PAIR_START_ROLES.includes(start.role) &&
    end.role !== 'renewal' &&
    !isInLowerRow(start.source.box, end.source.box)
  );
}

/** No single sign is sufficient, because the expiry of another item can have any one of them. */
function isOwnPeriod(
  start: DateCandidate,
  end: DateCandidate,
  { document, category }: ValidityContext,
): boolean {
  const namesDocument = end.statement.referent === 'scannedDocument';
  const isTypical = isTypicalPeriod(start.date, end.date, category);
  return isAdjacent(start.statement, end.statement, document.lines)
    ? namesDocument || isTypical || isLabelPair(start, end)
    : namesDocument && isTypical;
}

/** Returns whether there is evidence that an expiry belongs to the scanned document. */
export function isOwnExpiry(
  { value, statement }: DateReading,
  issueDate: IsoDate | null,
  context: ValidityContext,
): boolean {
  const { category, candidates } = context;
  // These certificates have no MRZ, so it is that of an attached passport copy.
  if (statement === null) return category !== 'stcw' && category !== 'medical';
  if (isSelfReference(statement)) return true;
  if (issueDate === null || mayDescribeOtherItem(statement)) return false;
  const starts = candidates.filter(
    ({ date }) => date < value && countDaysBetween(date, issueDate) <= MAX_START_OFFSET_DAY_COUNT,
  );
  // A bilingual page prints the expiry twice.
  const ends = candidates.filter(({ date }) => date === value);
  return starts.some((start) => ends.some((end) => isOwnPeriod(start, end, context)));
}
