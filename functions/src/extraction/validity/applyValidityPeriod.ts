import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
} from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import { EXPIRY_ROLES } from '../labels/findLabels';
import { isBelow, isRightOf } from '../layout/geometry';
import { getLineSuffix, isOnSamePage } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import { findValidityPeriod } from '../values/findValidityPeriod';
import { CONFIDENCE, limitConfidence } from '../fields/fieldReading';
import type { DateCandidate } from './listDateCandidates';
import type { DateReading } from './dateReading';

// The period may start at an examination shortly before the issue date.
const MAX_AGREEMENT_DAY_COUNT = 45;
const EVENT_ROLES: DateCandidate['role'][] = ['event', 'course'];

/** Joins each validity label with the cells beside and below it, as in "Validity 5 years". */
function listFormFieldTexts({ labels, lines }: ParsedDocument): string[] {
  return labels
    .filter(
      (label) =>
        (EXPIRY_ROLES.includes(label.role) || /valid/i.test(label.text)) &&
        getLineSuffix(label).length < 3,
    )
    .flatMap((label) =>
      [isRightOf, isBelow].map((isAdjacent) => {
        const cell = lines.find(
          (line) => isOnSamePage(line, label) && isAdjacent(line.box, label.lastLine.box),
        );
        return `${label.lastLine.text} ${cell?.text ?? ''}`;
      }),
    );
}

function calculateExpiry(
  document: ParsedDocument,
  issueDate: DateReading,
  candidates: DateCandidate[],
): DateReading | null {
  const period = findValidityPeriod(
    [...document.blocks.map(({ text }) => text), ...listFormFieldTexts(document)].join('.'),
  );
  if (period === null) return null;
  const addPeriod = (date: IsoDate) =>
    addDaysToDate(addMonthsToDate(date, period.monthCount), period.dayCount);
  const hasOtherStart = candidates.some(
    ({ role, date }) =>
      date !== issueDate.value &&
      (date > issueDate.value ||
        role === 'validFrom' ||
        (period.startsAtEvent && EVENT_ROLES.includes(role))),
  );
  const isEventDateMissing =
    period.startsAtEvent && !candidates.some(({ role }) => EVENT_ROLES.includes(role));
  const isUncertain = period.isConditional || hasOtherStart || isEventDateMissing;
  return {
    value: addPeriod(issueDate.value),
    possibleDates: issueDate.possibleDates.map(addPeriod),
    rawText: issueDate.rawText,
    confidence: Math.min(issueDate.confidence, isUncertain ? CONFIDENCE.low : CONFIDENCE.high),
  };
}

/**
 * Uses a statement such as "valid for five years" to supply the expiry or to check the
 * printed one.
 */
export function applyValidityPeriod(
  document: ParsedDocument,
  candidates: DateCandidate[],
  issueDate: DateReading | null,
  printedExpiry: DateReading | null,
): DateReading | null {
  const otherDates = candidates.filter(({ date }) => date !== printedExpiry?.value);
  const calculatedExpiry = issueDate && calculateExpiry(document, issueDate, otherDates);
  if (printedExpiry === null || calculatedExpiry === null) return printedExpiry ?? calculatedExpiry;
  const isContradicted =
    calculatedExpiry.confidence >= CONFIDENCE.high &&
    Math.abs(countDaysBetween(calculatedExpiry.value, printedExpiry.value)) >
      MAX_AGREEMENT_DAY_COUNT;
  return isContradicted ? limitConfidence(printedExpiry, CONFIDENCE.low) : printedExpiry;
}
