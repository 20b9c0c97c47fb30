import { addMonthsToDate } from '../dates/dateArithmetic';
import type { IsoDate } from '../dates/isoDate';
import { findCatalogueEntry } from './findCatalogueEntry';

/** Returns the date on which the course `name` is due for a refresher, or `null` if it has none. */
export function suggestRefresherDate(name: string, issueDate: IsoDate): IsoDate | null {
  const refresherYears = findCatalogueEntry(name)?.refresherYears;
  return refresherYears === undefined ? null : addMonthsToDate(issueDate, refresherYears * 12);
}
