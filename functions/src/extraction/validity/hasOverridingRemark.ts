import { splitPhrases } from '../../../../src/lib/text/splitPhrases';
import { getSentencePrefix, getSentenceSuffix } from '../layout/sentences';
import { findPatternSpans, type Span } from '../layout/span';
import { classifyWords } from '../statements/classifyWords';
import { CONDITION_WORDS, HYPOTHETICAL_WORDS, OVERRIDE_WORDS } from '../vocabulary/remarkWords';
import type { ValidityContext } from './validityContext';

function createWordPattern(table: string, flags: string): RegExp {
  return new RegExp(`\\b(?:${splitPhrases(table).join('|')})\\b`, flags);
}

const OVERRIDE_PATTERN = createWordPattern(OVERRIDE_WORDS, 'gi');
const CONDITION_PATTERN = createWordPattern(CONDITION_WORDS, 'i');
const HYPOTHETICAL_PATTERN = createWordPattern(HYPOTHETICAL_WORDS, 'i');

/** Returns whether the sentence around `span` has a word such as "if" or "unless". */
export function isConditional(span: Span): boolean {
  return CONDITION_PATTERN.test(getSentencePrefix(span).text + getSentenceSuffix(span).text);
}

function isHypothetical(word: Span): boolean {
  return HYPOTHETICAL_PATTERN.test(getSentencePrefix(word).text) || isConditional(word);
}

/** Detects "CANCELLED", but neither "may be cancelled if …" nor "previous passport cancelled". */
export function hasOverridingRemark({ document, category }: ValidityContext): boolean {
  return findPatternSpans(document.blocks, OVERRIDE_PATTERN).some(
    (word) =>
      !isHypothetical(word) &&
      !classifyWords(getSentencePrefix(word), document, category).includes('otherDocument'),
  );
}
