import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import { CONFIDENCE, type FieldReading } from '../fields/fieldReading';
import type { DateCandidate } from './listDateCandidates';

export interface DateReading extends FieldReading<IsoDate> {
  /** More than one element means that the order of day and month is unknown. */
  possibleDates: IsoDate[];
  rawText: string;
}

export function toDateReading(
  { date, possibleDates, source }: DateCandidate,
  confidence: number,
): DateReading {
  const isUncertain = possibleDates.length > 1 || source.isMonthOnly;
  return {
    value: date,
    confidence: isUncertain ? Math.min(confidence, CONFIDENCE.low) : confidence,
    possibleDates,
    rawText: source.text,
  };
}
