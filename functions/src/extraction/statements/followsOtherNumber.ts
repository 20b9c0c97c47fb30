import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import type { Label } from '../labels/findLabels';
import { getRowOffset, isBelow, isRightOf } from '../layout/geometry';
import { isOnSamePage, type Span } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import { getOwnership } from '../vocabulary/subjects';

const MAX_FIELD_ROW_OFFSET = 2;
const START_ROLES: Label['role'][] = ['issue', 'weakIssue', 'event', 'validFrom', 'course'];

function isPrecededBy(field: Span, label: Label): boolean {
  if (!isOnSamePage(field, label)) return false;
  return (
    isRightOf(field.box, label.box) ||
    (isBelow(field.firstLine.box, label.box) &&
      getRowOffset(label.box, field.box) < MAX_FIELD_ROW_OFFSET)
  );
}

/** Detects a `field` that directly follows the number of another record, and no start date. */
export function followsOtherNumber(
  field: Span,
  { links }: ParsedDocument,
  category: DocumentCategory,
): boolean {
  const precedingLinks = [...links.values()].filter(({ label }) => isPrecededBy(field, label));
  return (
    precedingLinks.some(
      ({ label: { subject }, value }) =>
        value.kind === 'identifier' && subject !== null && getOwnership(subject, category) === 0,
    ) && !precedingLinks.some(({ label }) => START_ROLES.includes(label.role))
  );
}
