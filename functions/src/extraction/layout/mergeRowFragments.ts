import { findDates } from '../../../../src/lib/dates/findDates';
import { parseMonthName } from '../../../../src/lib/dates/monthNames';
import type { Box, TextLine } from '../textLine';
import { getColumnGap, getRowOffset, hasSimilarHeight, mergeBoxes } from './geometry';

const MAX_FRAGMENT_GAP = 0.7;
// Forms print the day, month and year of a date in separate boxes.
const MAX_DATE_PART_GAP = 3.5;
const MAX_FRAGMENT_ROW_OFFSET = 0.3;
const MAX_DATE_CELL_GAP = 12;
// A date has one cell per part or one cell per digit.
const DATE_CELL_COUNTS = [3, 8];
const DATE_CELLS_PATTERN =
  /^(?:[0-3]?\d [0-3]?\d (?:19|20)\d\d|(?:19|20)\d\d [01]?\d [0-3]?\d|\d(?: \d){7})$/;

function rescaleCharacters({ characters, box }: TextLine, target: Box) {
  return characters.map(({ offset, probability }) => ({
    offset:
      (box.left + offset * (box.right - box.left) - target.left) / (target.right - target.left),
    probability,
  }));
}

/** Where two boxes overlap, OCR also reads the first character of `second` at the end of `first`. */
function removeDuplicateCharacter(first: TextLine, second: TextLine): TextLine {
  const suffix = ` ${second.text.charAt(0)}`;
  const lastOffset = first.characters.at(-1)?.offset ?? 0;
  const lastCharacterX = first.box.left + lastOffset * (first.box.right - first.box.left);
  if (lastCharacterX < second.box.left || !first.text.endsWith(suffix)) return first;
  return {
    ...first,
    text: first.text.slice(0, -suffix.length),
    characters: first.characters.slice(0, -suffix.length),
  };
}

function joinFragments(line: TextLine, second: TextLine): TextLine {
  const first = removeDuplicateCharacter(line, second);
  const box = mergeBoxes(first.box, second.box);
  const space = { offset: (first.box.right - box.left) / (box.right - box.left), probability: 1 };
  return {
    text: `${first.text} ${second.text}`,
    box,
    characters: [...rescaleCharacters(first, box), space, ...rescaleCharacters(second, box)],
  };
}

function isContinuation(line: TextLine, fragment: TextLine): boolean {
  const isDatePart =
    /(?:^|: ?)\d\d(?: \d\d)?[A-Z /.-]{0,11}$/.test(line.text) &&
    /^(?:\d{2,4}|[A-Z]{3})$/.test(fragment.text);
  return (
    Math.abs(getColumnGap(line.box, fragment.box)) <
      (isDatePart && findDates(line.text).length === 0 ? MAX_DATE_PART_GAP : MAX_FRAGMENT_GAP) &&
    Math.abs(getRowOffset(line.box, fragment.box)) < MAX_FRAGMENT_ROW_OFFSET &&
    hasSimilarHeight(line.box, fragment.box)
  );
}

function isDate(cells: TextLine[]): boolean {
  const isContiguous = cells.every(
    ({ box }, index) => getColumnGap(cells[index - 1]?.box ?? box, box) < MAX_DATE_CELL_GAP,
  );
  const parts = cells.map(({ text }) => parseMonthName(text) ?? text);
  // The first cell may start with the label.
  return isContiguous && DATE_CELLS_PATTERN.test(parts.join(' ').replace(/^\D+: ?/, ''));
}

/** Joins the table cells that hold the parts of one date. `lines` are sorted from left to right. */
function mergeDateCells(lines: TextLine[]): TextLine[] {
  const mergedCells = new Set<TextLine>();
  return lines.flatMap((line, index) => {
    if (mergedCells.has(line)) return [];
    const rowCells = lines
      .slice(index)
      .filter(({ box }) => Math.abs(getRowOffset(line.box, box)) < MAX_FRAGMENT_ROW_OFFSET);
    const dateCells = DATE_CELL_COUNTS.map((count) => rowCells.slice(0, count)).find(isDate);
    if (dateCells === undefined) return line;
    for (const cell of dateCells) mergedCells.add(cell);
    return dateCells.reduce(joinFragments);
  });
}

/** Joins the fragments into which the detector split one line or one date at a wide space. */
export function mergeRowFragments(fragments: TextLine[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const fragment of [...fragments].sort((first, second) => first.box.left - second.box.left)) {
    const precedingLine = lines.find((line) => isContinuation(line, fragment));
    if (precedingLine) lines[lines.indexOf(precedingLine)] = joinFragments(precedingLine, fragment);
    else lines.push(fragment);
  }
  return mergeDateCells(lines);
}
