import type { IsoDate } from '../dates/isoDate';
import type { Language } from '../localization/languages';
import { loadMessages } from '../localization/messages';
import type { VoyageDates } from '../seaService/voyageDates';
import { toLookupKey } from '../text/lookupKey';
import { parseDateCell, type DateOrder } from './dateCells';
import type { VoyageRow } from './parseVoyageTable';
import { InvalidRowError } from './rowIssue';

// Matches lookup keys such as "present", "tilldate" and "stillonboard".
const OPEN_END_PATTERN =
  /^(?:till?|until|upto|to|at|still|currently)?(?:present|date|now|today|current|onboard|aboard|ongoing|sailing|serving|tb[acd])$/;

function isOpenEnd(cell: string, language: Language): boolean {
  if (/\d/.test(cell)) return false;
  const key = toLookupKey(cell);
  return (
    OPEN_END_PATTERN.test(key) || key === toLookupKey(loadMessages(language).voyageStatus.onBoard)
  );
}

/** `dateOrder` is `null` only when no date in the file is ambiguous. Throws `InvalidRowError`. */
export function parseRowDates(
  row: VoyageRow,
  dateOrder: DateOrder | null,
  language: Language,
): VoyageDates {
  function parseDate(column: keyof VoyageDates): IsoDate {
    const cell = row.cells[column];
    if (cell === undefined) throw new InvalidRowError(row, 'missingValue', column);
    const readings = parseDateCell(cell);
    if (!readings) throw new InvalidRowError(row, 'invalidDate', column);
    const date = dateOrder ? readings[dateOrder] : (readings.dayFirst ?? readings.monthFirst);
    if (!date) throw new InvalidRowError(row, 'oppositeDateOrder', column);
    return date;
  }

  function parseEndDate(column: 'signOff' | 'plannedSignOff'): IsoDate | null {
    const cell = row.cells[column];
    return cell === undefined || isOpenEnd(cell, language) ? null : parseDate(column);
  }

  const signOn = parseDate('signOn');
  const signOff = parseEndDate('signOff');
  const plannedSignOff = parseEndDate('plannedSignOff');
  if ((signOff ?? plannedSignOff ?? signOn) < signOn) {
    throw new InvalidRowError(row, 'endBeforeSignOn');
  }
  return { signOn, signOff, plannedSignOff };
}
