import type { SubjectMatch } from '../labels/findLabels';
import type { ParsedDocument } from '../parseDocument';
import { CONFIDENCE, type FieldReading } from './fieldReading';

/**
 * Once the document's number is known, each number with an unspecific label is a subject: in
 * "No. 5719 dated 14.03.2016", the date is the document's own only if 5719 is its number.
 */
export function addNumberSubjects(
  document: ParsedDocument,
  number: FieldReading<string> | null,
): ParsedDocument {
  if (number === null || number.confidence < CONFIDENCE.high) return document;
  const numberSubjects = document.identifiers.flatMap((value): SubjectMatch[] => {
    if (value.identifier.endsWith(number.value)) return [{ ...value, meaning: 'self' }];
    const label = document.links.get(value)?.label;
    const isUnspecific =
      label?.role === 'numberMarker' && [null, 'certificate', 'licence'].includes(label.subject);
    return isUnspecific && !/^code$/i.test(label.text)
      ? [{ ...value, meaning: 'otherDocument' }]
      : [];
  });
  return { ...document, subjects: [...document.subjects, ...numberSubjects] };
}
