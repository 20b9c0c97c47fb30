import { findMaximum } from '../collections';
import { getMeanProbability, type TextLine, type TextPage } from '../textLine';
import { getHeight, getRowOffset, hasSimilarHeight, isBelow } from './geometry';
import { mergeDateCells } from './mergeDateCells';
import { mergeRowFragments } from './mergeRowFragments';

export interface BlockLine extends TextLine {
  /** The index of the line's first character in the block's `text`. */
  startIndex: number;
}

/** Vertically adjacent lines: a paragraph, a wrapped heading or a table column. */
export interface TextBlock {
  /** The lines, joined by a space where a sentence continues and by `\n` elsewhere. */
  text: string;
  lines: [BlockLine, ...BlockLine[]];
  pageIndex: number;
}

const MIN_LINE_PROBABILITY = 0.5;
const MAX_LINE_PITCH = 2;
const MAX_INDENT = 2;
const MIN_PROSE_LENGTH = 40;
const MIN_PROSE_WORD_COUNT = 4;
// A single character other than a digit is usually noise.
const MIN_CONTENT_PATTERN = /\d|\S.*\S/;
const FIELD_OR_SENTENCE_END_PATTERN = /:|(?<!\bNo)\.$/;

export function isProse(text: string): boolean {
  const lowerCaseWordCount = text.match(/(?:^| )[a-z]{2,}/g)?.length ?? 0;
  return text.length >= MIN_PROSE_LENGTH && lowerCaseWordCount >= MIN_PROSE_WORD_COUNT;
}

function isLegible(line: TextLine): boolean {
  return MIN_CONTENT_PATTERN.test(line.text) && getMeanProbability(line) >= MIN_LINE_PROBABILITY;
}

/** The recognition model often returns the full-width form of a punctuation mark. */
function normalizePunctuation(line: TextLine): TextLine {
  return { ...line, text: line.text.replace(/[！-～]/g, (mark) => mark.normalize('NFKC')) };
}

function getLastLine({ lines }: TextBlock): BlockLine {
  return lines.at(-1) ?? lines[0];
}

function continuesSentence(previousLine: TextLine, line: TextLine): boolean {
  const leftIndent = line.box.left - previousLine.box.left;
  const rightIndent = previousLine.box.right - line.box.right;
  const isLeftAlignedOrCentered =
    Math.min(leftIndent, Math.abs(leftIndent - rightIndent)) < MAX_INDENT * getHeight(line.box);
  return (
    isLeftAlignedOrCentered &&
    isProse(previousLine.text) &&
    !FIELD_OR_SENTENCE_END_PATTERN.test(previousLine.text)
  );
}

function appendLine(block: TextBlock, line: TextLine) {
  block.text += continuesSentence(getLastLine(block), line) ? ' ' : '\n';
  block.lines.push({ ...line, startIndex: block.text.length });
  block.text += line.text;
}

export function buildTextBlocks(page: TextPage, pageIndex: number): TextBlock[] {
  const fragments = page.filter(isLegible).map(normalizePunctuation);
  const lines = mergeDateCells(mergeRowFragments(fragments));
  const blocks: TextBlock[] = [];
  for (const line of lines.sort((first, second) => first.box.top - second.box.top)) {
    const adjacentBlocks = blocks.filter((block) => {
      const { box } = getLastLine(block);
      return (
        isBelow(line.box, box) &&
        getRowOffset(box, line.box) < MAX_LINE_PITCH &&
        hasSimilarHeight(box, line.box)
      );
    });
    const block = findMaximum(adjacentBlocks, (candidate) => getLastLine(candidate).box.bottom);
    if (block) appendLine(block, line);
    else blocks.push({ text: line.text, lines: [{ ...line, startIndex: 0 }], pageIndex });
  }
  return blocks;
}
