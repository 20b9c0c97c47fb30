import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { CONFIDENCE } from '../fields/fieldReading';
import { scoreOwnership } from '../fields/scoreOwnership';
import { EXPIRY_ROLES } from '../labels/findLabels';
import type { Span } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import { hasCondition, mayDescribeOtherItem, parseStatement } from '../statements/parseStatement';
import type { UnlimitedValue } from '../values/findUnlimitedValues';

const HIGH_CONFIDENCE_LINK_SCORE = 0.6;
const MAX_EDIT_COUNT = 1;
const VALIDITY_WORD_PATTERN = /valid|expir|vaccinated|有效/i;
// "Up to unlimited" may describe the tonnage.
const RANGE_LABEL_PATTERN = /^(?:up )?to$/i;

function calculateValueConfidence(
  value: UnlimitedValue,
  document: ParsedDocument,
  category: DocumentCategory,
): number {
  function calculateStatementConfidence(label: Span, isAmbiguous: boolean): number {
    const statement = parseStatement(label, value, document, category);
    return isAmbiguous ||
      mayDescribeOtherItem(statement) ||
      hasCondition(statement, document, category)
      ? CONFIDENCE.low
      : CONFIDENCE.high;
  }

  const link = document.links.get(value);
  if (link && EXPIRY_ROLES.includes(link.label.role)) {
    const score = link.score * scoreOwnership(link, document.subjects, category);
    if (score === 0) return 0;
    return calculateStatementConfidence(
      link.label,
      score < HIGH_CONFIDENCE_LINK_SCORE ||
        value.meaning === 'placeholder' ||
        RANGE_LABEL_PATTERN.test(link.label.text),
    );
  }
  if (value.meaning !== 'statement') return 0;
  const namesValidity = VALIDITY_WORD_PATTERN.test(`${value.firstLine.text} ${value.text}`);
  return calculateStatementConfidence(value, !namesValidity || value.editCount > MAX_EDIT_COUNT);
}

/** Returns the confidence that the scanned document does not expire, or 0 if nothing says so. */
export function calculateUnlimitedConfidence(
  document: ParsedDocument,
  category: DocumentCategory,
): number {
  return Math.max(
    0,
    ...document.unlimitedValues.map((value) => calculateValueConfidence(value, document, category)),
  );
}
