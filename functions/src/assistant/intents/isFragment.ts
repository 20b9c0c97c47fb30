import { hasAnyConcept, hasTopic, type ParsedQuestion } from '../parsing/question';
import type { Concept } from '../vocabulary/concepts';
import { classifyIntent } from './classifyIntent';

const VOYAGE_QUERY_CONCEPTS: readonly Concept[] = [
  'which',
  'all',
  'when',
  'howMany',
  'first',
  'last',
  'current',
  'longest',
  'shortest',
  'sail',
  'join',
  'rank',
  'type',
];

/** "Bulk ships only?" asks nothing about those voyages, although on its own it lists them. */
export function namesOnlyVoyages(question: ParsedQuestion): boolean {
  return (
    classifyIntent(question) === 'voyages' && !hasAnyConcept(question, ...VOYAGE_QUERY_CONCEPTS)
  );
}

/** A fragment, such as "And in 2028?", has only known words and asks nothing by itself. */
export function isFragment(question: ParsedQuestion): boolean {
  if (question.mentions.length > 0 || question.unknownTokenCount > 0 || hasTopic(question)) {
    return false;
  }
  return classifyIntent(question) === 'unsupported' || namesOnlyVoyages(question);
}
