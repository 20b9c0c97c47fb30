import type { Box } from '../textLine';
import type { BlockLine, TextBlock } from './buildTextBlocks';

/** A range of a block's text. */
export interface Span {
  block: TextBlock;
  startIndex: number;
  endIndex: number;
  text: string;
  firstLine: BlockLine;
  lastLine: BlockLine;
  /** The position of the part that is on `lastLine`. */
  box: Box;
}

// The full stop after a short word, such as "No.", marks an abbreviation.
const SENTENCE_END_PATTERN = /\n|[a-z\d]{5}\. [A-Z]|\d\. /;

function findLineAt(block: TextBlock, index: number): BlockLine {
  return block.lines.findLast(({ startIndex }) => startIndex <= index) ?? block.lines[0];
}

function getCharacterX({ box, characters, startIndex }: BlockLine, index: number): number {
  return box.left + (characters[index - startIndex]?.offset ?? 0) * (box.right - box.left);
}

export function createSpan(block: TextBlock, startIndex: number, endIndex: number): Span {
  const lastLine = findLineAt(block, endIndex - 1);
  return {
    block,
    startIndex,
    endIndex,
    text: block.text.slice(startIndex, endIndex),
    firstLine: findLineAt(block, startIndex),
    lastLine,
    box: {
      ...lastLine.box,
      left: getCharacterX(lastLine, startIndex),
      right: getCharacterX(lastLine, endIndex - 1),
    },
  };
}

/** Returns one span per match of `pattern`, which must have the global flag. */
export function findPatternSpans(blocks: TextBlock[], pattern: RegExp): Span[] {
  return blocks.flatMap((block) =>
    [...block.text.matchAll(pattern)].map(({ 0: text, index }) =>
      createSpan(block, index, index + text.length),
    ),
  );
}

/** Returns one span per line, from the top of the first page to the bottom of the last. */
export function listLineSpans(blocks: TextBlock[]): Span[] {
  return blocks
    .flatMap((block) =>
      block.lines.map(({ startIndex, text }) =>
        createSpan(block, startIndex, startIndex + text.length),
      ),
    )
    .sort(compareVerticalPositions);
}

export function compareVerticalPositions(first: Span, second: Span): number {
  return first.block.pageIndex - second.block.pageIndex || first.box.top - second.box.top;
}

export function isOverlapping(first: Span, second: Span): boolean {
  return (
    first.block === second.block &&
    first.startIndex < second.endIndex &&
    second.startIndex < first.endIndex
  );
}

export function isOnSamePage(first: Span, second: Span): boolean {
  return first.block.pageIndex === second.block.pageIndex;
}

/** Keeps each span that overlaps no earlier element of `spans` that was kept. */
export function removeOverlaps<Item extends Span>(spans: Item[]): Item[] {
  const keptSpans: Item[] = [];
  for (const span of spans) {
    if (!keptSpans.some((keptSpan) => isOverlapping(keptSpan, span))) keptSpans.push(span);
  }
  return keptSpans;
}

/** Returns the text between two spans, or `null` unless `second` follows `first` in one block. */
export function getTextBetween(first: Span, second: Span): string | null {
  if (first.block !== second.block || second.startIndex < first.endIndex) return null;
  return first.block.text.slice(first.endIndex, second.startIndex);
}

/** Like `getTextBetween`, but also `null` if a sentence or a form row ends between the spans. */
export function getSentenceTextBetween(first: Span, second: Span): string | null {
  const text = getTextBetween(first, second);
  return text === null || SENTENCE_END_PATTERN.test(text) ? null : text;
}

export function getLinePrefix({ firstLine, startIndex }: Span): string {
  return firstLine.text.slice(0, startIndex - firstLine.startIndex);
}

export function getLineSuffix({ lastLine, endIndex }: Span): string {
  return lastLine.text.slice(endIndex - lastLine.startIndex);
}

export function countAlphanumerics(text: string): number {
  return text.match(/[\p{L}\d]/gu)?.length ?? 0;
}

/** Returns the lowest OCR probability among the characters of `span` that match `pattern`. */
export function getMinimumProbability({ block, startIndex, text }: Span, pattern: RegExp): number {
  const probabilities = [...text.matchAll(pattern)].map(({ index }) => {
    const line = findLineAt(block, startIndex + index);
    return line.characters[startIndex + index - line.startIndex]?.probability ?? 1;
  });
  return Math.min(1, ...probabilities);
}
