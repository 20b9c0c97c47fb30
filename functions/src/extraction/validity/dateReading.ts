import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import { CONFIDENCE, type FieldReading } from '../fields/fieldReading';
import type { Statement } from '../statements/parseStatement';
import type { DateCandidate } from './listDateCandidates';

export interface DateReading extends FieldReading<IsoDate> {
  /** More than one element means that the order of day and month is unknown. */
  possibleDates: IsoDate[];
  rawText: string;
  /** `null` for a date from the MRZ. */
  statement: Statement | null;
}

export function toDateReading(
  { date, possibleDates, source, statement }: DateCandidate,
  confidence: number,
): DateReading {
  const isUncertain = possibleDates.length > 1 || source.isMonthOnly;
  return {
    value: date,
    confidence: isUncertain ? Math.min(confidence, CONFIDENCE.low) : confidence,
    possibleDates,
    rawText: source.text,
    statement,
  };
}
