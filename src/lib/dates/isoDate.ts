/** A calendar date as `YYYY-MM-DD`. Values compare and sort correctly as strings. */
export type IsoDate = string;

/** An ISO 8601 instant in UTC, as returned by `Date.prototype.toISOString`. */
export type IsoInstant = string;

export const MILLISECONDS_PER_DAY = 86_400_000;

/** Sort keys that precede and follow every real date. */
export const MIN_DATE: IsoDate = '0000-01-01';
export const MAX_DATE: IsoDate = '9999-12-31';

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns the number of days since 1970-01-01. The result is independent of the time zone. */
export function toEpochDay(date: IsoDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function toUtcIsoDate(instant: Date): IsoDate {
  return instant.toISOString().slice(0, 10);
}

export function fromEpochDay(epochDay: number): IsoDate {
  return toUtcIsoDate(new Date(epochDay * MILLISECONDS_PER_DAY));
}

/** Returns whether `text` is `YYYY-MM-DD` and names a day that exists. */
export function isIsoDate(text: string): boolean {
  if (!ISO_DATE_PATTERN.test(text)) return false;
  const epochDay = toEpochDay(text);
  return !Number.isNaN(epochDay) && fromEpochDay(epochDay) === text;
}

/** Ascending comparator for `IsoDate` and `IsoInstant` values. */
export function compareDates(firstDate: IsoDate, secondDate: IsoDate): number {
  if (firstDate === secondDate) return 0;
  return firstDate < secondDate ? -1 : 1;
}
