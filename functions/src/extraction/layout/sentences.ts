import { createSpan, type Span } from './span';

// A line that starts in lower case continues the previous one.
const SENTENCE_BOUNDARY_PATTERN = /[.;!]\s|\n(?![a-z])/;
// Matches the slash in "Valid until / Válido hasta", but not those of a date.
const TRANSLATION_SEPARATOR_PATTERN = /(?<!\d)\//;

/** Returns the part of `span` after the last match of `separator`. */
export function sliceAfter({ block, endIndex, text }: Span, separator: RegExp): Span {
  return createSpan(block, endIndex - (text.split(separator).at(-1) ?? '').length, endIndex);
}

/** Returns the part of `span` before the first match of `separator`. */
export function sliceBefore({ block, startIndex, text }: Span, separator: RegExp): Span {
  return createSpan(block, startIndex, startIndex + (text.split(separator)[0] ?? '').length);
}

/** Returns the text from the start of the sentence or the form row to `span`. */
export function getSentencePrefix({ block, startIndex }: Span): Span {
  return sliceAfter(createSpan(block, 0, startIndex), SENTENCE_BOUNDARY_PATTERN);
}

/** Returns the text from `span` to the end of the sentence or the form row, or to a translation. */
export function getSentenceSuffix({ block, endIndex }: Span): Span {
  const blockSuffix = createSpan(block, endIndex, block.text.length);
  return sliceBefore(
    sliceBefore(blockSuffix, SENTENCE_BOUNDARY_PATTERN),
    TRANSLATION_SEPARATOR_PATTERN,
  );
}
