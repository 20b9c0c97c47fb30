import { TOPIC_CONCEPTS, type Concept } from '../vocabulary/concepts';
import type { DocumentMention } from './findDocumentMentions';
import type { VoyageFilter } from './findVoyageFilter';
import type { TimeExpressions } from './parseTimeExpressions';

export interface ParsedQuestion extends TimeExpressions {
  concepts: readonly Concept[];
  mentions: DocumentMention[];
  voyageFilter: VoyageFilter;
  countries: string[];
  tokenCount: number;
  unknownTokenCount: number;
  /** Whether `voyageFilter` omits a condition, as in "with Maersk" or "excluding cadet time". */
  hasUnknownFilter: boolean;
  /** Whether an unknown word stands where a document's name would, as in "my forklift card". */
  hasUnknownName: boolean;
}

export function hasAnyConcept(
  question: Pick<ParsedQuestion, 'concepts'>,
  ...concepts: Concept[]
): boolean {
  return concepts.some((concept) => question.concepts.includes(concept));
}

export function hasTopic(question: Pick<ParsedQuestion, 'concepts'>): boolean {
  return hasAnyConcept(question, ...TOPIC_CONCEPTS);
}

export function hasTimeExpression({
  periods,
  durations,
  hasUnparsedTime,
}: ParsedQuestion): boolean {
  return periods.length > 0 || durations.length > 0 || hasUnparsedTime;
}

export function hasVoyageFilter({ voyageFilter }: ParsedQuestion): boolean {
  const { ranks, vesselTypes, flags, vesselNames } = voyageFilter;
  return [ranks, vesselTypes, flags, vesselNames].some((values) => values.length > 0);
}

export function addConcepts(question: ParsedQuestion, ...concepts: Concept[]): ParsedQuestion {
  return { ...question, concepts: [...question.concepts, ...concepts] };
}
