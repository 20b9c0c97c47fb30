import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import { CONFIDENCE, type FieldReading } from './fieldReading';
import type { DateCandidate } from './listDateCandidates';

export interface DateReading extends FieldReading<IsoDate> {
  /** More than one element means that the order of day and month is unknown. */
  readings: IsoDate[];
  rawText: string;
}

export type RoleWeights = Partial<Record<DateCandidate['role'], number>>;

/** Multiplies each score by the weight of its role, and returns the weighted dates, best first. */
export function rankDates(candidates: DateCandidate[], weights: RoleWeights): DateCandidate[] {
  return candidates
    .map((candidate) => ({ ...candidate, score: candidate.score * (weights[candidate.role] ?? 0) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
}

export function toDateReading(
  { date, readings, source }: DateCandidate,
  confidence: number,
): DateReading {
  const isUncertain = readings.length > 1 || source.isMonthOnly;
  return {
    value: date,
    confidence: isUncertain ? Math.min(confidence, CONFIDENCE.low) : confidence,
    readings,
    rawText: source.text,
  };
}
