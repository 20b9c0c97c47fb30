import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import type { Label } from '../labels/findLabels';
import type { Link } from '../labels/linkLabels';
import { getRowOffset, isBelow, isRightOf } from '../layout/geometry';
import { isOnSamePage } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import type { DateValue } from '../values/findDateValues';
import { getOwnership, isDocumentSubject } from '../vocabulary/subjects';
import { findSentenceSubject } from '../fields/scoreOwnership';

const MAX_FIELD_ROW_OFFSET = 2;
const START_ROLES: Label['role'][] = ['issue', 'weakIssue', 'event', 'validFrom', 'course'];

function isPrecededBy(label: Label, { label: other }: Link): boolean {
  if (!isOnSamePage(label, other)) return false;
  return (
    isRightOf(label.box, other.box) ||
    (isBelow(label.box, other.box) && getRowOffset(other.box, label.box) < MAX_FIELD_ROW_OFFSET)
  );
}

function isForeignNumber({ role, subject, text }: Label, category: DocumentCategory): boolean {
  if (role !== 'numberMarker' || subject === null) return false;
  // The subject of "Doctor's licence No." is the person.
  const namesDocument = isDocumentSubject(subject) || /\blic/i.test(text);
  return namesDocument && getOwnership(subject, category) === 0;
}

/** Detects a `date` field that directly follows another document's number and no start date. */
export function followsForeignNumber(
  date: DateValue,
  { links, subjects }: ParsedDocument,
  category: DocumentCategory,
): boolean {
  const label = links.get(date)?.label;
  if (!label || label.subject !== null || findSentenceSubject(label, subjects)) return false;
  const precedingLabels = [...links.values()]
    .filter((link) => isPrecededBy(label, link))
    .map((link) => link.label);
  return (
    precedingLabels.some((other) => isForeignNumber(other, category)) &&
    !precedingLabels.some(({ role }) => START_ROLES.includes(role))
  );
}
