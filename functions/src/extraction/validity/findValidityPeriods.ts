import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { normalizeForSearch } from '../../../../src/lib/text/normalizeText';
import { splitPhrases } from '../../../../src/lib/text/splitPhrases';
import { EXPIRY_ROLES, type Label } from '../labels/findLabels';
import { isBelow, isRightOf } from '../layout/geometry';
import { getLineSuffix, isOnSamePage } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import { parseStatement, type Statement } from '../statements/parseStatement';
import type { Duration } from '../values/findDurations';
import { VALIDITY_STEMS } from '../vocabulary/validityTerms';

export interface ValidityPeriod {
  duration: Duration;
  statement: Statement;
}

// A stem earlier in the sentence, with no other number in between.
const LEADING_CUE_PATTERN = new RegExp(
  `(?:${splitPhrases(VALIDITY_STEMS).join('|')})[^.\\d]{0,55}$`,
);
const TRAILING_CUE_PATTERN = /^ ?(?:of )?valid/i;
const MAX_LABEL_SUFFIX_LENGTH = 2;

/** Finds the label "Validity" in the cell to the left of `duration` or above it. */
function findFieldLabel(duration: Duration, { labels, lines }: ParsedDocument): Label | undefined {
  const precedesDuration = (label: Label) =>
    [isRightOf, isBelow].some((isAdjacent) => {
      const nextCell = lines.find(
        (line) => isOnSamePage(line, label) && isAdjacent(line.box, label.lastLine.box),
      );
      return nextCell?.firstLine === duration.firstLine;
    });
  return labels
    .filter(({ role, text }) => EXPIRY_ROLES.includes(role) || /valid/i.test(text))
    .filter((label) => getLineSuffix(label).length <= MAX_LABEL_SUFFIX_LENGTH)
    .find(precedesDuration);
}

function hasValidityCue(duration: Duration): boolean {
  const precedingText = normalizeForSearch(duration.block.text.slice(0, duration.startIndex));
  return (
    LEADING_CUE_PATTERN.test(precedingText) || TRAILING_CUE_PATTERN.test(getLineSuffix(duration))
  );
}

/** Finds statements such as "valid for five years" and fields such as "Validity: 24 months". */
export function findValidityPeriods(
  document: ParsedDocument,
  category: DocumentCategory,
): ValidityPeriod[] {
  return document.durations.flatMap((duration) => {
    const label = findFieldLabel(duration, document);
    if (label === undefined && !hasValidityCue(duration)) return [];
    return { duration, statement: parseStatement(label ?? duration, duration, document, category) };
  });
}
