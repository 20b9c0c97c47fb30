export interface FieldReading<Value> {
  value: Value;
  confidence: number;
}

/** Confidence levels. Review highlights `low` and `minimal`, which are below 0.6. */
export const CONFIDENCE = {
  /** Two independent sources agree, such as the print and the MRZ. */
  corroborated: 0.97,
  /** One clear source, such as a legible value beside its label. */
  high: 0.85,
  /** The evidence is weak or contradictory. */
  low: 0.5,
  /** No label supports the value, or the value is implausible. */
  minimal: 0.3,
};

export function createReading<Value>(value: Value, isHighConfidence: boolean): FieldReading<Value> {
  return { value, confidence: isHighConfidence ? CONFIDENCE.high : CONFIDENCE.low };
}

export function limitConfidence<Reading extends FieldReading<unknown>>(
  reading: Reading,
  maxConfidence: number,
): Reading {
  return { ...reading, confidence: Math.min(reading.confidence, maxConfidence) };
}
