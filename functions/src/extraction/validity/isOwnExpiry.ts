import { countDaysBetween } from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import type { Label } from '../labels/findLabels';
import { getRowOffset, isBelow, isInLowerRow } from '../layout/geometry';
import { isOnSamePage } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import {
  isSelfReference,
  mayDescribeOtherItem,
  type Statement,
} from '../statements/parseStatement';
import type { Box } from '../textLine';
import type { DateReading } from './dateReading';
import type { DateCandidate } from './listDateCandidates';
import { isTypicalPeriod, MAX_START_OFFSET_DAY_COUNT } from './typicalPeriods';
import type { ValidityContext } from './validityContext';

const PAIR_START_ROLES: DateCandidate['role'][] = ['issue', 'weakIssue', 'validFrom'];
const MAX_TRANSLATION_ROW_OFFSET = 2;

/** Returns the boxes of a field, including a translation of its label in the next row. */
function listFieldBoxes({ label, value }: Statement, labels: Label[]): Box[] {
  const role = labels.find((other) => other === label)?.role;
  const translations = labels.filter(
    (other) =>
      other.role === role &&
      isOnSamePage(other, label) &&
      isBelow(other.box, label.box) &&
      getRowOffset(label.box, other.box) < MAX_TRANSLATION_ROW_OFFSET &&
      other.text === other.lastLine.text,
  );
  return [label.firstLine, label, value, ...translations].map(({ box }) => box);
}

function isBetween(box: Box, upperBoxes: Box[], lowerBoxes: Box[]): boolean {
  return (
    upperBoxes.every((upperBox) => isInLowerRow(box, upperBox)) &&
    lowerBoxes.every((lowerBox) => isInLowerRow(lowerBox, box))
  );
}

function isAdjacent(
  first: Statement,
  second: Statement,
  { lines, labels }: ParsedDocument,
): boolean {
  const firstBoxes = listFieldBoxes(first, labels);
  const secondBoxes = listFieldBoxes(second, labels);
  return (
    isOnSamePage(first.value, second.value) &&
    !lines
      .filter((line) => isOnSamePage(line, first.value))
      .some(
        ({ box }) =>
          isBetween(box, firstBoxes, secondBoxes) || isBetween(box, secondBoxes, firstBoxes),
      )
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
  return isAdjacent(start.statement, end.statement, document)
    ? namesDocument || isTypical || isLabelPair(start, end)
    : namesDocument && isTypical;
}

/** Returns whether there is evidence that an expiry belongs to the scanned document. */
export function isOwnExpiry(
  { value, statement }: DateReading,
  issueDate: IsoDate | null,
  context: ValidityContext,
): boolean {
  const { document, category, candidates, periods } = context;
  // These certificates have no MRZ, so it is that of an attached passport copy.
  if (statement === null) return category !== 'stcw' && category !== 'medical';
  if (isSelfReference(statement)) return true;
  if (issueDate === null || mayDescribeOtherItem(statement)) return false;
  const starts = candidates.filter(
    ({ date }) => date < value && countDaysBetween(date, issueDate) <= MAX_START_OFFSET_DAY_COUNT,
  );
  const isCalculated = periods.some((period) => period.statement === statement);
  if (isCalculated) return starts.some((start) => isAdjacent(start.statement, statement, document));
  // A bilingual page prints the expiry twice.
  const ends = candidates.filter(({ date }) => date === value);
  return starts.some((start) => ends.some((end) => isOwnPeriod(start, end, context)));
}
