import type { TextBlock } from '../layout/buildTextBlocks';
import {
  createVocabulary,
  findPhrases,
  toPhraseKey,
  type PhraseMatch,
} from '../layout/findPhrases';
import { getLinePrefix, type Span } from '../layout/span';
import { UNLIMITED_TERMS } from '../vocabulary/validityTerms';

export interface UnlimitedValue extends PhraseMatch<keyof typeof UNLIMITED_TERMS> {
  kind: 'unlimited';
}

const PHRASES = createVocabulary(UNLIMITED_TERMS);
// Two edits turn a shorter phrase into another one, as "valid for life" into "valid for five".
const MIN_MULTIPLE_EDIT_LENGTH = 18;
const ABBREVIATED_NUMBER_PATTERN = /^no[.:\n]/i;
// Any preceding word, except those that introduce the value "No Expiry".
const NUMBER_SUBJECT_PATTERN = /(?<!has|date|expiry|validity|until)(?<=[a-z.]) +$/i;

/** Detects "No Expiry" in the adjacent column headers "Certificate No" and "Expiry Date". */
function startsWithNumberMarker(span: Span): boolean {
  return (
    ABBREVIATED_NUMBER_PATTERN.test(span.text) ||
    (/^N[oO]\b/.test(span.text) && NUMBER_SUBJECT_PATTERN.test(getLinePrefix(span)))
  );
}

/** Finds the phrases that may declare a document valid without limit. */
export function findUnlimitedValues(blocks: TextBlock[]): UnlimitedValue[] {
  return (
    findPhrases(blocks, PHRASES)
      // The first letters carry the negation, as in "unlimited", so they must match exactly.
      .filter(
        (match) =>
          !startsWithNumberMarker(match) &&
          (match.editCount <= 1 || match.key.length >= MIN_MULTIPLE_EDIT_LENGTH) &&
          toPhraseKey(match.text).startsWith(match.key.slice(0, 2)),
      )
      .map((match) => ({ ...match, kind: 'unlimited' }))
  );
}
