import { isProse } from '../layout/buildTextBlocks';
import { getColumnGap, getRowOffset, isBelow, isRightOf } from '../layout/geometry';
import {
  countAlphanumerics,
  getLinePrefix,
  getLineSuffix,
  getSentenceTextBetween,
  getTextBetween,
  type Span,
} from '../layout/span';
import type { Box } from '../textLine';
import { EXPIRY_ROLES, type Label } from './findLabels';

/**
 * Scores, 0 to 1, one arrangement. `obstacles` are the page's other values and unrelated
 * labels.
 */
type ScoreArrangement = (label: Label, value: Span, obstacles: Span[]) => number;

// These roles have common words as labels, so the value must follow immediately.
const ADJACENT_ROLES: Label['role'][] = [
  'rangeStart',
  'rangeEnd',
  'unspecified',
  'impliedNumber',
  'numberMarker',
];
const MAX_ADJACENT_GAP_LENGTH = 2;
const MAX_INLINE_GAP_LENGTH = 45;
const MAX_TRANSLATION_ROW_OFFSET = 1.2;
const MAX_ROW_OFFSET_BELOW_LABEL = 4;
const MAX_ROW_OFFSET_ABOVE_CAPTION = 2.2;
const MIN_WRAP_ROW_OFFSET = 0.6;
const MAX_WRAP_ROW_OFFSET = 2.2;
const MIN_LINE_PITCH = 0.9;
// "Issued in" introduces a city, so it is not the caption of a date above it.
const PLACE_LABEL_PATTERN = / (?:in|at|te|en|[aà])$/i;

const BASE_SCORES = { inline: 1, beside: 0.96, wrapped: 0.75, stacked: 0.6 };
const STACKED_PROXIMITY_BONUS = 0.3;
const PENALTIES = {
  perGapCharacter: 0.005,
  perRowOffset: 0.2,
  perColumnGap: 0.006,
  prefix: 0.35,
  caption: 0.05,
  misalignment: 0.02,
};

/** Counts the characters of `text` that are not a format hint or a translation of the label. */
function measureGap(text: string): number {
  return countAlphanumerics(text.replace(/\([^)]*\)|^[ .]*\/\D*/g, ''));
}

function isInSentence(label: Label): boolean {
  const hasOtherWords = measureGap(getLineSuffix(label)) > 0;
  return (
    hasOtherWords &&
    /^[a-z]/.test(label.text) &&
    (isProse(label.lastLine.text) || ADJACENT_ROLES.includes(label.role))
  );
}

/** Widens the label's box over its translation, up to the neighbouring labels of the line. */
function getCellBox(label: Label, obstacles: Span[]): Box {
  const neighbours = obstacles.filter(({ lastLine }) => lastLine === label.lastLine);
  const hasPredecessor = neighbours.some(({ startIndex }) => startIndex < label.startIndex);
  const successorEdges = neighbours
    .filter(({ startIndex }) => startIndex >= label.endIndex)
    .map(({ box }) => box.left);
  return {
    ...label.box,
    left: hasPredecessor ? label.box.left : label.lastLine.box.left,
    right: Math.min(label.lastLine.box.right, ...successorEdges),
  };
}

/**
 * Words before a value are probably a label of its own, unless they end in a comma (a city) or a
 * slash (a translation of the value).
 */
function getPrefixPenalty(value: Span): number {
  const prefix = getLinePrefix(value).trimEnd();
  return /[a-z]{3}[^\d,]*$/.test(prefix) && !prefix.endsWith('/') ? PENALTIES.prefix : 0;
}

const scoreInline: ScoreArrangement = (label, value, obstacles) => {
  const textBetween = getSentenceTextBetween(label, value);
  if (textBetween === null) return 0;
  const gapLength = measureGap(textBetween);
  const isFormField =
    /:\s*$/.test(textBetween) && label.role !== 'impliedNumber' && label.role !== 'unspecified';
  const maxGapLength =
    ADJACENT_ROLES.includes(label.role) && !isFormField
      ? MAX_ADJACENT_GAP_LENGTH
      : MAX_INLINE_GAP_LENGTH;
  const isObstructed = obstacles.some(
    (obstacle) =>
      getTextBetween(label, obstacle) !== null && getTextBetween(obstacle, value) !== null,
  );
  if (gapLength > maxGapLength || (isObstructed && gapLength > 0)) return 0;
  if (!EXPIRY_ROLES.includes(label.role) && /\b(?:until|till)\b/i.test(textBetween)) return 0;
  return BASE_SCORES.inline - PENALTIES.perGapCharacter * gapLength;
};

/** Returns the neighbouring lines that may hold the label in a language that was not recognized. */
function listTranslationBoxes(label: Label, obstacles: Span[]): Box[] {
  return label.block.lines
    .filter((line) => Math.abs(getRowOffset(line.box, label.box)) < MAX_TRANSLATION_ROW_OFFSET)
    .filter((line) => !obstacles.some(({ lastLine }) => lastLine === line))
    .map(({ box }) => box);
}

const scoreBeside: ScoreArrangement = (label, value, obstacles) => {
  if (label.lastLine === value.lastLine || isInSentence(label)) return 0;
  const rowBox = [label.box, label.firstLine.box, ...listTranslationBoxes(label, obstacles)].find(
    (box) => isRightOf(value.box, box),
  );
  if (rowBox === undefined) return 0;
  if (obstacles.some(({ box }) => isRightOf(box, rowBox) && isRightOf(value.box, box))) return 0;
  const distancePenalty =
    PENALTIES.perRowOffset * Math.abs(getRowOffset(label.box, value.box)) +
    PENALTIES.perColumnGap * getColumnGap(label.lastLine.box, value.box);
  return BASE_SCORES.beside - distancePenalty - getPrefixPenalty(value);
};

function scoreStacked(upperBox: Box, lowerBox: Box, maxRowOffset: number, obstacles: Span[]) {
  const rowOffset = getRowOffset(upperBox, lowerBox);
  if (!isBelow(lowerBox, upperBox) || rowOffset > maxRowOffset) return 0;
  if (obstacles.some(({ box }) => isBelow(box, upperBox) && isBelow(lowerBox, box))) return 0;
  return BASE_SCORES.stacked + STACKED_PROXIMITY_BONUS / Math.max(MIN_LINE_PITCH, rowOffset);
}

const scoreColumn: ScoreArrangement = (label, value, obstacles) => {
  if (isInSentence(label) || label.role === 'impliedNumber') return 0;
  const cellBox = getCellBox(label, obstacles);
  const headerScore = scoreStacked(cellBox, value.box, MAX_ROW_OFFSET_BELOW_LABEL, obstacles);
  const isCaption = !getLineSuffix(label).includes(':') && !PLACE_LABEL_PATTERN.test(label.text);
  const captionScore = isCaption
    ? scoreStacked(value.box, cellBox, MAX_ROW_OFFSET_ABOVE_CAPTION, obstacles) - PENALTIES.caption
    : 0;
  const alignmentPenalty = getColumnGap(label.box, value.box) < 0 ? 0 : PENALTIES.misalignment;
  return Math.max(headerScore, captionScore) - alignmentPenalty - getPrefixPenalty(value);
};

/** A sentence that ends one row with the label and starts the next row with the value. */
const scoreWrapped: ScoreArrangement = (label, value) => {
  const rowOffset = getRowOffset(label.box, value.box);
  const isAdjacent = measureGap(getLineSuffix(label) + getLinePrefix(value)) === 0;
  const isNextRow =
    rowOffset > MIN_WRAP_ROW_OFFSET &&
    rowOffset < MAX_WRAP_ROW_OFFSET &&
    value.box.left < label.box.right;
  const followsWord = /(?:^| )[a-z]{2,} ?$/.test(getLinePrefix(label));
  return isAdjacent && isNextRow && followsWord ? BASE_SCORES.wrapped : 0;
};

/** Scores, 0 to 1, how well the position of `value` fits `label`. */
export function scorePlacement(label: Label, value: Span, obstacles: Span[]): number {
  // Words such as "Seafarer" and "Class" are as often a value as a label.
  if (
    label.role === 'impliedNumber' &&
    (label.subject === 'foreign' || label.subject === 'otherRecord')
  )
    return scoreInline(label, value, obstacles);
  const arrangements = [scoreInline, scoreBeside, scoreColumn, scoreWrapped];
  return Math.max(
    ...arrangements.map((scoreArrangement) => scoreArrangement(label, value, obstacles)),
  );
}
