import { countDaysBetween } from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import { isInLowerRow } from '../layout/geometry';
import { isOnSamePage, type Span } from '../layout/span';
import type { Statement } from '../statements/parseStatement';
import type { DateReading } from './dateReading';
import { isTypicalPeriod, MAX_START_OFFSET_DAY_COUNT } from './typicalPeriods';
import type { ValidityContext } from './validityContext';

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

/**
 * Returns whether there is evidence that `expiry` belongs to the scanned document. A field that
 * names no subject must be next to the start date, or the category's usual period after it.
 */
export function isOwnExpiry(
  { value, statement }: DateReading,
  issueDate: IsoDate | null,
  { document, category, candidates }: ValidityContext,
): boolean {
  // These certificates have no MRZ, so it is that of an attached passport copy.
  if (statement === null) return category !== 'stcw' && category !== 'medical';
  if (statement.referent !== 'none') return statement.referent === 'scannedDocument';
  if (issueDate === null) return false;
  // A bilingual page prints the expiry twice.
  const expiryStatements = [
    statement,
    ...candidates.filter(({ date }) => date === value).map((candidate) => candidate.statement),
  ];
  return candidates
    .filter(
      ({ date }) => date < value && countDaysBetween(date, issueDate) <= MAX_START_OFFSET_DAY_COUNT,
    )
    .some(
      (start) =>
        isTypicalPeriod(start.date, value, category) ||
        expiryStatements.some((expiry) => isAdjacent(start.statement, expiry, document.lines)),
    );
}
