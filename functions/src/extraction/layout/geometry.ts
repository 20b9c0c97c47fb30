import type { Box } from '../textLine';

// Distances are in line heights, so that they do not depend on the resolution.
const MAX_HEIGHT_DIFFERENCE = 0.6;
const MAX_SAME_ROW_OFFSET = 0.3;
// Neighbouring cells may overlap slightly and may be aligned differently in their row.
const MAX_CELL_OVERLAP = 1;
const MAX_CELL_ROW_OFFSET = 0.7;
const MIN_LOWER_ROW_OFFSET = 0.45;

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function mergeBoxes(first: Box, second: Box): Box {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

function getLineHeight(first: Box, second: Box): number {
  return (getHeight(first) + getHeight(second)) / 2;
}

/** Returns the distance between the vertical centres; positive if `second` is lower. */
export function getRowOffset(first: Box, second: Box): number {
  return (second.top + second.bottom - first.top - first.bottom) / 2 / getLineHeight(first, second);
}

/** Returns the horizontal distance between the boxes; negative if they share a column. */
export function getColumnGap(first: Box, second: Box): number {
  const gap = Math.max(first.left, second.left) - Math.min(first.right, second.right);
  return gap / getLineHeight(first, second);
}

export function hasSimilarHeight(first: Box, second: Box): boolean {
  return (
    Math.abs(getHeight(first) - getHeight(second)) <
    MAX_HEIGHT_DIFFERENCE * getLineHeight(first, second)
  );
}

export function isOnSameRow(first: Box, second: Box): boolean {
  return Math.abs(getRowOffset(first, second)) < MAX_SAME_ROW_OFFSET;
}

export function isRightOf(box: Box, reference: Box): boolean {
  return (
    box.left > reference.left &&
    getColumnGap(reference, box) > -MAX_CELL_OVERLAP &&
    Math.abs(getRowOffset(reference, box)) < MAX_CELL_ROW_OFFSET
  );
}

export function isInLowerRow(box: Box, reference: Box): boolean {
  return getRowOffset(reference, box) > MIN_LOWER_ROW_OFFSET;
}

export function isBelow(box: Box, reference: Box): boolean {
  return getColumnGap(reference, box) < 0 && isInLowerRow(box, reference);
}
