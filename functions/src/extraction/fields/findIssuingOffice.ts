import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { createVocabulary, findPhrases } from '../layout/findPhrases';
import { isIntroducedBy } from '../layout/isIntroducedBy';
import { getLinePrefix, getLineSuffix, isOverlapping, type Span } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import { OFFICE_LABELS } from '../vocabulary/issuers';
import { formatHeading } from './formatHeading';

const LABELS = createVocabulary(OFFICE_LABELS);
// Travel documents print their values in capitals.
const OFFICE_NAME_PATTERN = /^\p{Lu}[\p{Lu} .,'-]{2,}$/u;

/** Excludes "Authority" in "Maritime Authority", but not in "9. Behörde/Authority". */
function startsCell(span: Span): boolean {
  return !/[a-z] ?$/i.test(getLinePrefix(span));
}

/** Reads the "Authority" field of a passport or the "Issued at" field of a visa. */
export function findIssuingOffice(
  { blocks, lines, labels }: ParsedDocument,
  category: DocumentCategory,
): string | null {
  const valueLines = lines.filter((line) => !labels.some((label) => isOverlapping(label, line)));
  const name = findPhrases(blocks, LABELS)
    .filter((label) => label.meaning === category && startsCell(label))
    .flatMap((label) => [
      /^ ?: ?(.*)/.exec(getLineSuffix(label))?.[1] ?? '',
      ...valueLines.filter((line) => isIntroducedBy(line, label)).map(({ text }) => text),
    ])
    .find((text) => OFFICE_NAME_PATTERN.test(text));
  return name === undefined ? null : formatHeading(name);
}
