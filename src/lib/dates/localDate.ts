import { millisecondsInMinute } from 'date-fns/constants';

import { toUtcIsoDate, type IsoDate } from './isoDate';

/** A wall time is a local date and time in milliseconds, counted as if it were in UTC. */
interface LocalTimeZone {
  /** Returns the wall time minus UTC at `epochMs`. */
  getOffsetMs: (epochMs: number) => number;
  toWallTimeMs: (instant: Date) => number;
  toInstant: (wallTimeMs: number) => Date;
}

/**
 * Reads the device's current time zone through `Intl`. On Hermes, the local-time methods of `Date`
 * keep the zone in which the process started.
 */
export function readLocalTimeZone(): LocalTimeZone {
  // Example: 28/01/2027, 21:00
  const format = new Intl.DateTimeFormat('en-GB', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });

  function getOffsetMs(epochMs: number): number {
    const wholeMinuteMs = epochMs - (epochMs % millisecondsInMinute);
    const numbers = format.format(wholeMinuteMs).split(/\D+/).map(Number);
    const [day, month = NaN, year = NaN, hour, minute] = numbers;
    return Date.UTC(year, month - 1, day, hour, minute) - wholeMinuteMs;
  }

  return {
    getOffsetMs,
    toWallTimeMs: (instant) => instant.getTime() + getOffsetMs(instant.getTime()),
    toInstant: (wallTimeMs) => {
      // The offset is read twice because a daylight-saving change can lie within the first one.
      const estimatedEpochMs = wallTimeMs - getOffsetMs(wallTimeMs);
      return new Date(wallTimeMs - getOffsetMs(estimatedEpochMs));
    },
  };
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalIsoDate(instant: Date): IsoDate {
  return toUtcIsoDate(new Date(readLocalTimeZone().toWallTimeMs(instant)));
}
