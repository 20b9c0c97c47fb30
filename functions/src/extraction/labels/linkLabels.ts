import { findMaximum } from '../collections';
import { getRowOffset, isBelow, isRightOf } from '../layout/geometry';
import {
  compareVerticalPositions,
  countAlphanumerics,
  getLinePrefix,
  isOnSamePage,
  isOverlapping,
  type Span,
} from '../layout/span';
import type { DateValue } from '../values/findDateValues';
import type { IdentifierValue } from '../values/findIdentifiers';
import type { UnlimitedValue } from '../values/findUnlimitedValues';
import { DATE_LABELS } from '../vocabulary/dateLabels';
import { EXPIRY_ROLES, type Label } from './findLabels';
import { scorePlacement } from './scorePlacement';

export type Value = DateValue | IdentifierValue | UnlimitedValue;

export interface Link {
  label: Label;
  value: Value;
  /** The strength of the positional evidence, 0 to 1. */
  score: number;
}

interface Assignment {
  links: Map<Value, Link>;
  labelValues: Map<Label, Value>;
}

const MIN_LINK_SCORE = 0.45;
const MAX_LINK_ROW_OFFSET = 4.5;
const MAX_TABLE_ROW_PITCH = 3;
const TABLE_CELL_SCORE_FACTOR = 0.95;
const UNLIMITED_VALUE_PENALTY = 0.05;

/** A value goes to a specific label even if a generic one, such as "on" or "Date", is closer. */
const GENERIC_ROLE_PENALTIES: Partial<Record<Label['role'], number>> = {
  unspecified: 0.26,
  rangeStart: 0.2,
  rangeEnd: 0.2,
  impliedNumber: 0.22,
};

function isCompatible({ role }: Label, { kind }: Value): boolean {
  if (kind === 'identifier') return role === 'numberMarker' || role === 'impliedNumber';
  if (kind === 'unlimited') return role === 'otherField' || EXPIRY_ROLES.includes(role);
  return role in DATE_LABELS;
}

function getPriority({ label, value, score }: Link): number {
  // Where a date and a word such as "None" both fit an expiry label, the date is its value.
  const valuePenalty = value.kind === 'unlimited' ? UNLIMITED_VALUE_PENALTY : 0;
  return score - (GENERIC_ROLE_PENALTIES[label.role] ?? 0) - valuePenalty;
}

function listPossibleLinks(label: Label, labels: Label[], values: Value[]): Link[] {
  const isInRowRange = (span: Span) =>
    isOnSamePage(label, span) && Math.abs(getRowOffset(label.box, span.box)) < MAX_LINK_ROW_OFFSET;
  const valuesInRange = values.filter(
    (value) => isInRowRange(value) && !isOverlapping(label, value),
  );
  const unrelatedLabels = labels.filter(
    (other) =>
      isInRowRange(other) &&
      !(other.role in GENERIC_ROLE_PENALTIES) &&
      !isTranslation(label, other),
  );
  const otherSpans = [...unrelatedLabels, ...valuesInRange];
  return valuesInRange
    .filter((value) => isCompatible(label, value))
    .map((value) => ({ label, value, score: scorePlacement(label, value, otherSpans) }))
    .filter(({ score }) => score >= MIN_LINK_SCORE);
}

function isTranslation(label: Label, other: Label): boolean {
  return (
    label.role === other.role &&
    (label.subject === other.subject || label.subject === null || other.subject === null)
  );
}

/** Returns the link of the previous cell if `value` continues a table's column or row. */
function findPreviousCell(value: Value, links: Link[]): Link | null {
  if (value.kind === 'identifier' || countAlphanumerics(getLinePrefix(value)) > 0) return null;
  const previousCells = links.filter(({ label, value: cell }) => {
    if (!isOnSamePage(cell, value) || !isCompatible(label, value)) return false;
    return isRightOf(cell.box, label.box)
      ? isRightOf(value.box, cell.box)
      : cell.box.top > label.box.top &&
          isBelow(value.box, cell.box) &&
          getRowOffset(cell.box, value.box) < MAX_TABLE_ROW_PITCH;
  });
  return findMaximum(previousCells, ({ score }) => score);
}

function assignBestLinks(possibleLinks: Link[]): Assignment {
  const assignment: Assignment = { links: new Map(), labelValues: new Map() };
  for (const link of possibleLinks) {
    const existingLink = assignment.links.get(link.value) ?? link;
    if (assignment.labelValues.has(link.label) || !isTranslation(existingLink.label, link.label)) {
      continue;
    }
    // Both languages of a bilingual label are assigned; the one that names a subject is kept.
    const label =
      existingLink.label.subject === null && link.label.subject !== null
        ? link.label
        : existingLink.label;
    assignment.labelValues.set(link.label, link.value);
    assignment.links.set(link.value, { ...existingLink, label });
  }
  return assignment;
}

/**
 * In a column of values with captions, each caption is also above the next value. If the captions
 * were taken for headers, the first value and the last caption stay unassigned; this follows that
 * augmenting path and moves each caption to the value above it.
 */
function assignCaption(value: Value, possibleLinks: Link[], assignment: Assignment): boolean {
  const link = possibleLinks.find(
    (candidate) =>
      candidate.value === value &&
      !(candidate.label.role in GENERIC_ROLE_PENALTIES) &&
      isBelow(candidate.label.box, value.box),
  );
  if (link === undefined) return false;
  const displacedValue = assignment.labelValues.get(link.label);
  if (
    displacedValue &&
    !(
      isBelow(displacedValue.box, link.label.box) &&
      assignCaption(displacedValue, possibleLinks, assignment)
    )
  ) {
    return false;
  }
  assignment.links.set(value, link);
  assignment.labelValues.set(link.label, value);
  return true;
}

/** Gives each value at most one label, best placements first. */
export function linkLabels(labels: Label[], values: Value[]): Map<Value, Link> {
  const possibleLinks = labels
    .flatMap((label) => listPossibleLinks(label, labels, values))
    .sort((first, second) => getPriority(second) - getPriority(first));
  const assignment = assignBestLinks(possibleLinks);
  const { links } = assignment;
  for (const value of values
    .filter((candidate) => !links.has(candidate))
    .sort(compareVerticalPositions)) {
    if (assignCaption(value, possibleLinks, assignment)) continue;
    const cell = findPreviousCell(value, [...links.values()]);
    if (cell) links.set(value, { ...cell, value, score: cell.score * TABLE_CELL_SCORE_FACTOR });
  }
  return links;
}
