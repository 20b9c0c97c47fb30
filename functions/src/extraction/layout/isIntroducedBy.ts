import { getRowOffset, isBelow, isRightOf } from './geometry';
import { countAlphanumerics, getLineSuffix, getTextBetween, isOnSamePage, type Span } from './span';

const MAX_GAP_LENGTH = 40;
const MAX_CUE_ROW_OFFSET = 2;
const WORD_BEFORE_LINE_BREAK_PATTERN = /\w.*\n/;

/** Returns whether `span` follows `cue` in its sentence, in the next cell or in the next row. */
export function isIntroducedBy(span: Span, cue: Span): boolean {
  const textBetween = getTextBetween(cue, span);
  if (
    textBetween !== null &&
    textBetween.length < MAX_GAP_LENGTH &&
    !WORD_BEFORE_LINE_BREAK_PATTERN.test(textBetween)
  ) {
    return true;
  }
  if (!isOnSamePage(span, cue) || countAlphanumerics(getLineSuffix(cue)) > 0) return false;
  const { box } = span.firstLine;
  return (
    isRightOf(box, cue.box) ||
    (isBelow(box, cue.lastLine.box) && getRowOffset(cue.box, box) < MAX_CUE_ROW_OFFSET)
  );
}
