import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from './isoDate';

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalIsoDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the instant at which `date` starts in the device's time zone. */
export function toLocalMidnight(date: IsoDate): Date {
  return parseISO(date);
}
