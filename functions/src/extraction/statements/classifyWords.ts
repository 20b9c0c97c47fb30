import { distance } from 'fastest-levenshtein';

import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { splitPhrases } from '../../../../src/lib/text/splitPhrases';
import { toPhraseKey } from '../layout/findPhrases';
import { createSpan, isOverlapping, type Span } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import { DATE_LABELS } from '../vocabulary/dateLabels';
import { NEUTRAL_WORDS, SELF_REFERENCE_WORDS } from '../vocabulary/statementWords';
import { getOwnership } from '../vocabulary/subjects';

/** What a word or a statement refers to. `none` means that it names no subject. */
export type Referent = 'scannedDocument' | 'otherDocument' | 'none' | 'unknown';

// Shorter tokens are prepositions, field numbers or OCR noise.
const WORD_PATTERN = /[\p{Script=Latin}\d]{3,}|[A-Z]{2}/gu;
// Matches "certificate" and the hint "day/month/year" with any OCR errors inside them.
const MISREAD_NEUTRAL_WORD_PATTERN = /^(?:cert\w+te|day\w+year)$/i;
const MIN_FUZZY_WORD_LENGTH = 7;
const MIN_OWNERSHIP = 0.75;
const NEUTRAL_KEYS = splitPhrases(NEUTRAL_WORDS).map(toPhraseKey);
const SELF_REFERENCE_KEYS = splitPhrases(SELF_REFERENCE_WORDS).map(toPhraseKey);

function isNeutralWord(text: string): boolean {
  const key = toPhraseKey(text);
  const maxEditCount = key.length < MIN_FUZZY_WORD_LENGTH ? 0 : 1;
  return (
    MISREAD_NEUTRAL_WORD_PATTERN.test(text) ||
    NEUTRAL_KEYS.some((neutralKey) => distance(key, neutralKey) <= maxEditCount)
  );
}

/** Returns the referent of each word of `span`. */
export function classifyWords(
  span: Span,
  { subjects, labels, dates, durations, unlimitedValues }: ParsedDocument,
  category: DocumentCategory,
): Referent[] {
  const dateLabels = labels.filter(({ role }) => role in DATE_LABELS && role !== 'unrelated');
  const neutralSpans = [...dateLabels, ...dates, ...durations, ...unlimitedValues];
  return [...span.text.matchAll(WORD_PATTERN)].map(({ 0: text, index }) => {
    const startIndex = span.startIndex + index;
    const word = createSpan(span.block, startIndex, startIndex + text.length);
    const subject = subjects.find((candidate) => isOverlapping(candidate, word));
    if (subject) {
      const isOwn = getOwnership(subject.meaning, category) >= MIN_OWNERSHIP;
      return isOwn ? 'scannedDocument' : 'otherDocument';
    }
    if (neutralSpans.some((other) => isOverlapping(other, word))) return 'none';
    if (SELF_REFERENCE_KEYS.includes(toPhraseKey(text))) return 'scannedDocument';
    return isNeutralWord(text) ? 'none' : 'unknown';
  });
}
