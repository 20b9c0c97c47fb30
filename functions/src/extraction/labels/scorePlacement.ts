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
 * Scores, 0 to 1, one arrangement. `otherSpans` are the page's other values and unrelated
 * labels.
 */
type ScoreArrangement = (label: Label, value: Span, otherSpans: Span[]) => number;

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
const LOCATION_LABEL_PATTERN = / (?:in|at|te|en|[aà])$/i;
// Matches "(dd/mm/yyyy)" and " / Fecha de emisión".
const HINT_OR_TRANSLATION_PATTERN = /\([^)]*\)|^[ .]*\/\D*/g;
const TRAILING_WORDS_PATTERN = /[a-z]{3}[^\d,]*$/;
const LOWER_CASE_LAST_WORD_PATTERN = /(?:^| )[a-z]{2,} ?$/;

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
function countGapCharacters(text: string): number {
  return countAlphanumerics(text.replace(HINT_OR_TRANSLATION_PATTERN, ''));
}

function isInSentence(label: Label): boolean {
  const hasOtherWords = countGapCharacters(getLineSuffix(label)) > 0;
  return (
    hasOtherWords &&
    /^[a-z]/.test(label.text) &&
    (isProse(label.lastLine.text) || ADJACENT_ROLES.includes(label.role))
  );
}

/** Widens the label's box over its translation, up to the neighbouring labels of the line. */
function getCellBox(label: Label, otherSpans: Span[]): Box {
  const neighbours = otherSpans.filter(({ lastLine }) => lastLine === label.lastLine);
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
  return TRAILING_WORDS_PATTERN.test(prefix) && !prefix.endsWith('/') ? PENALTIES.prefix : 0;
}

const scoreInline: ScoreArrangement = (label, value, otherSpans) => {
  const textBetween = getSentenceTextBetween(label, value);
  if (textBetween === null) return 0;
  const gapLength = countGapCharacters(textBetween);
  const isFormField =
    /:\s*$/.test(textBetween) && label.role !== 'impliedNumber' && label.role !== 'unspecified';
  const maxGapLength =
    ADJACENT_ROLES.includes(label.role) && !isFormField
      ? MAX_ADJACENT_GAP_LENGTH
      : MAX_INLINE_GAP_LENGTH;
  const hasSpanBetween = otherSpans.some(
    (otherSpan) =>
      getTextBetween(label, otherSpan) !== null && getTextBetween(otherSpan, value) !== null,
  );
  if (gapLength > maxGapLength || (hasSpanBetween && gapLength > 0)) return 0;
  if (!EXPIRY_ROLES.includes(label.role) && /\b(?:until|till)\b/i.test(textBetween)) return 0;
  return BASE_SCORES.inline - PENALTIES.perGapCharacter * gapLength;
};

/** Returns the neighbouring lines that may hold the label in a language that was not recognized. */
function listTranslationBoxes(label: Label, otherSpans: Span[]): Box[] {
  return label.block.lines
    .filter((line) => Math.abs(getRowOffset(line.box, label.box)) < MAX_TRANSLATION_ROW_OFFSET)
    .filter((line) => !otherSpans.some(({ lastLine }) => lastLine === line))
    .map(({ box }) => box);
}

const scoreBeside: ScoreArrangement = (label, value, otherSpans) => {
  if (label.lastLine === value.lastLine || isInSentence(label)) return 0;
  const rowBox = [label.box, label.firstLine.box, ...listTranslationBoxes(label, otherSpans)].find(
    (box) => isRightOf(value.box, box),
  );
  if (rowBox === undefined) return 0;
  if (otherSpans.some(({ box }) => isRightOf(box, rowBox) && isRightOf(value.box, box))) return 0;
  const distancePenalty =
    PENALTIES.perRowOffset * Math.abs(getRowOffset(label.box, value.box)) +
    PENALTIES.perColumnGap * getColumnGap(label.lastLine.box, value.box);
  return BASE_SCORES.beside - distancePenalty - getPrefixPenalty(value);
};

function scoreStacked(upperBox: Box, lowerBox: Box, maxRowOffset: number, otherSpans: Span[]) {
  const rowOffset = getRowOffset(upperBox, lowerBox);
  if (!isBelow(lowerBox, upperBox) || rowOffset > maxRowOffset) return 0;
  if (otherSpans.some(({ box }) => isBelow(box, upperBox) && isBelow(lowerBox, box))) return 0;
  return BASE_SCORES.stacked + STACKED_PROXIMITY_BONUS / Math.max(MIN_LINE_PITCH, rowOffset);
}

const scoreColumn: ScoreArrangement = (label, value, otherSpans) => {
  if (isInSentence(label) || label.role === 'impliedNumber') return 0;
  const cellBox = getCellBox(label, otherSpans);
  const headerScore = scoreStacked(cellBox, value.box, MAX_ROW_OFFSET_BELOW_LABEL, otherSpans);
  const isCaption = !getLineSuffix(label).includes(':') && !LOCATION_LABEL_PATTERN.test(label.text);
  const captionScore = isCaption
    ? scoreStacked(value.box, cellBox, MAX_ROW_OFFSET_ABOVE_CAPTION, otherSpans) - PENALTIES.caption
    : 0;
  const alignmentPenalty = getColumnGap(label.box, value.box) < 0 ? 0 : PENALTIES.misalignment;
  return Math.max(headerScore, captionScore) - alignmentPenalty - getPrefixPenalty(value);
};

/** A sentence that ends one row with the label and starts the next row with the value. */
const scoreWrapped: ScoreArrangement = (label, value) => {
  const rowOffset = getRowOffset(label.box, value.box);
  const isAdjacent = countGapCharacters(getLineSuffix(label) + getLinePrefix(value)) === 0;
  const isNextRow =
    rowOffset > MIN_WRAP_ROW_OFFSET &&
    rowOffset < MAX_WRAP_ROW_OFFSET &&
    value.box.left < label.box.right;
  const followsWord = LOWER_CASE_LAST_WORD_PATTERN.test(getLinePrefix(label));
  return isAdjacent && isNextRow && followsWord ? BASE_SCORES.wrapped : 0;
};

/** Scores, 0 to 1, how well the position of `value` fits `label`. */
export function scorePlacement(label: Label, value: Span, otherSpans: Span[]): number {
  // Words such as "Seafarer" and "Class" are as often a value as a label.
  if (
    label.role === 'impliedNumber' &&
    (label.subject === 'otherDocument' || label.subject === 'otherRecord')
  ) {
    return scoreInline(label, value, otherSpans);
  }
  const arrangements = [scoreInline, scoreBeside, scoreColumn, scoreWrapped];
  return Math.max(
    ...arrangements.map((scoreArrangement) => scoreArrangement(label, value, otherSpans)),
  );
}
