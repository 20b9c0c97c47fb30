import { getRowOffset, isBelow, isRightOf } from './geometry';
import { countAlphanumerics, getLineSuffix, getTextBetween, isOnSamePage, type Span } from './span';

const MAX_CUE_DISTANCE = 40;

/** Returns whether `span` follows `cue` in its sentence, in the next cell or in the next row. */
export function isIntroducedBy(span: Span, cue: Span): boolean {
  const textBetween = getTextBetween(cue, span);
  if (textBetween !== null && textBetween.length < MAX_CUE_DISTANCE && !/\w.*\n/.test(textBetween))
    return true;
  if (!isOnSamePage(span, cue) || countAlphanumerics(getLineSuffix(cue)) > 0) return false;
  const { box } = span.firstLine;
  return (
    isRightOf(box, cue.box) || (isBelow(box, cue.lastLine.box) && getRowOffset(cue.box, box) < 2)
  );
}
