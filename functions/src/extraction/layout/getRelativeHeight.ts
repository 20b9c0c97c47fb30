import { calculateMedian } from '../collections';
import { getHeight } from './geometry';
import { isOnSamePage, type Span } from './span';

/** Returns the text height of `span` as a multiple of the median among `lines` on its page. */
export function getRelativeHeight(span: Span, lines: Span[]): number {
  const heights = lines.filter((line) => isOnSamePage(line, span)).map(({ box }) => getHeight(box));
  return getHeight(span.firstLine.box) / calculateMedian(heights);
}
