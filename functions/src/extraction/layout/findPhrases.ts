import { normalizeForSearch } from '../../../../src/lib/text/normalizeText';
import { splitPhrases } from '../../../../src/lib/text/splitPhrases';
import type { TextBlock } from './buildTextBlocks';
import { findApproximateRanges } from './findApproximateRanges';
import { createSpan, getLinePrefix, getLineSuffix, removeOverlaps, type Span } from './span';

interface Phrase<Meaning> {
  key: string;
  meaning: Meaning;
}

export interface PhraseMatch<Meaning> extends Span, Phrase<Meaning> {
  editCount: number;
}

// OCR drops spaces, so a key of this length may start or end inside a word.
const MIN_UNBOUNDED_LENGTH = 10;
const EDIT_PENALTY = 2.5;
// Two characters of one word. A capital after a lower-case letter starts a new word.
const WORD_INTERIOR_PATTERN = /[a-z]{2}|[A-Z][A-Za-z]|\d\d/;

/** Removes case, accents, spaces and punctuation, and merges the characters that OCR confuses. */
export function toPhraseKey(text: string): string {
  return normalizeForSearch(text)
    .replace(/[l1łı]/g, 'i')
    .replace(/[0ø°º]/g, 'o')
    .replace(/[^\p{L}\d#]/gu, '');
}

export function createPhrases<Meaning>(
  texts: readonly string[],
  meaning: Meaning,
): Phrase<Meaning>[] {
  return texts.map((text) => ({ key: toPhraseKey(text), meaning }));
}

/** Converts `splitPhrases` tables, keyed by their meaning, to phrases. */
export function createVocabulary<Meaning extends string>(
  tables: Partial<Record<Meaning, string>>,
): Phrase<Meaning>[] {
  return (Object.entries(tables) as [Meaning, string][]).flatMap(([meaning, table]) =>
    createPhrases(splitPhrases(table), meaning),
  );
}

function isWordBoundary(text: string, index: number): boolean {
  const pair = text.slice(Math.max(0, index - 1), index + 1);
  return !WORD_INTERIOR_PATTERN.test(pair);
}

/** Detects "Application Date" in the heading "Receipt of Application" above the label "Date:". */
function joinsHeadingToLabel(match: Span): boolean {
  return (
    /[a-z] $/i.test(getLinePrefix(match)) &&
    /\n[A-Z]/.test(match.text) &&
    /^ ?[:\d]/.test(getLineSuffix(match))
  );
}

function findBlockPhrases<Meaning>(block: TextBlock, phrases: Phrase<Meaning>[]) {
  const characterKeys = block.text.split('').map(toPhraseKey);
  const textIndexes = characterKeys.flatMap((key, index) => key.split('').map(() => index));
  const blockKey = characterKeys.join('');
  const matches: PhraseMatch<Meaning>[] = [];
  for (const phrase of phrases) {
    for (const { start, end, editCount } of findApproximateRanges(blockKey, phrase.key)) {
      const startIndex = textIndexes[start] ?? 0;
      const endIndex = (textIndexes[end - 1] ?? 0) + 1;
      const isWholeWords =
        isWordBoundary(block.text, startIndex) && isWordBoundary(block.text, endIndex);
      if (isWholeWords || (editCount === 0 && phrase.key.length >= MIN_UNBOUNDED_LENGTH)) {
        matches.push({ ...createSpan(block, startIndex, endIndex), ...phrase, editCount });
      }
    }
  }
  return removeOverlaps(
    matches
      .filter((match) => !joinsHeadingToLabel(match))
      .sort((first, second) => scoreMatch(second) - scoreMatch(first)),
  );
}

/**
 * An edit, a line break and a partial word each make a match less likely than an
 * overlapping one.
 */
function scoreMatch(match: PhraseMatch<unknown>): number {
  const penaltyCount =
    match.editCount +
    Number(match.text.includes('\n')) +
    Number(!isWordBoundary(match.block.text, match.endIndex));
  return match.key.length - EDIT_PENALTY * penaltyCount;
}

/**
 * Finds `phrases` despite OCR errors and line wraps. Of overlapping matches, the longest
 * remains.
 */
export function findPhrases<Meaning>(
  blocks: TextBlock[],
  phrases: Phrase<Meaning>[],
): PhraseMatch<Meaning>[] {
  return blocks.flatMap((block) => findBlockPhrases(block, phrases));
}
