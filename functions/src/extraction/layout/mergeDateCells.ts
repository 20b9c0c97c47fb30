import { parseMonthName } from '../../../../src/lib/dates/monthNames';
import type { TextLine } from '../textLine';
import { getColumnGap, isOnSameRow } from './geometry';
import { joinFragments } from './joinFragments';

const MAX_DATE_CELL_GAP = 12;
// A date has one cell per part or one cell per digit.
const DATE_CELL_COUNTS = [3, 8];
// Matches "27 01 2028", "2028 01 27" and "2 7 0 1 2 0 2 8".
const DATE_CELLS_PATTERN =
  /^(?:[0-3]?\d [0-3]?\d (?:19|20)\d\d|(?:19|20)\d\d [01]?\d [0-3]?\d|\d(?: \d){7})$/;

function isDate(cells: TextLine[]): boolean {
  const isContiguous = cells.every(
    ({ box }, index) => getColumnGap(cells[index - 1]?.box ?? box, box) < MAX_DATE_CELL_GAP,
  );
  const parts = cells.map(({ text }) => parseMonthName(text) ?? text);
  // The first cell may start with the label.
  return isContiguous && DATE_CELLS_PATTERN.test(parts.join(' ').replace(/^\D+: ?/, ''));
}

/** Joins the table cells that hold the parts of one date. `lines` are sorted from left to right. */
export function mergeDateCells(lines: TextLine[]): TextLine[] {
  const mergedCells = new Set<TextLine>();
  return lines.flatMap((line, index) => {
    if (mergedCells.has(line)) return [];
    const rowCells = lines.slice(index).filter(({ box }) => isOnSameRow(line.box, box));
    const dateCells = DATE_CELL_COUNTS.map((count) => rowCells.slice(0, count)).find(isDate);
    if (dateCells === undefined) return line;
    for (const cell of dateCells) mergedCells.add(cell);
    return dateCells.reduce(joinFragments);
  });
}
