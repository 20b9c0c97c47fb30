import { findDates } from '../../../../src/lib/dates/findDates';
import type { TextLine } from '../textLine';
import { getColumnGap, hasSimilarHeight, isOnSameRow } from './geometry';
import { joinFragments } from './joinFragments';

const MAX_FRAGMENT_GAP = 0.7;
// Forms print the day, month and year of a date in separate boxes.
const MAX_DATE_PART_GAP = 3.5;
// Matches "27", "27 01" and "Expiry: 27 JAN".
const DATE_START_PATTERN = /(?:^|: ?)\d\d(?: \d\d)?[A-Z /.-]{0,11}$/;
const DATE_PART_PATTERN = /^(?:\d{2,4}|[A-Z]{3})$/;

function isContinuation(line: TextLine, fragment: TextLine): boolean {
  const continuesDate =
    DATE_START_PATTERN.test(line.text) &&
    DATE_PART_PATTERN.test(fragment.text) &&
    findDates(line.text).length === 0;
  const maxGap = continuesDate ? MAX_DATE_PART_GAP : MAX_FRAGMENT_GAP;
  return (
    Math.abs(getColumnGap(line.box, fragment.box)) < maxGap &&
    isOnSameRow(line.box, fragment.box) &&
    hasSimilarHeight(line.box, fragment.box)
  );
}

/** Joins the fragments into which the detector split one line or one date at a wide space. */
export function mergeRowFragments(fragments: TextLine[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const fragment of [...fragments].sort((first, second) => first.box.left - second.box.left)) {
    const precedingLine = lines.find((line) => isContinuation(line, fragment));
    if (precedingLine) lines[lines.indexOf(precedingLine)] = joinFragments(precedingLine, fragment);
    else lines.push(fragment);
  }
  return lines;
}
