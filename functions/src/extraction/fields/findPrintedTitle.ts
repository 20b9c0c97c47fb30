import { findMaximum, sumBy } from '../collections';
import { isProse } from '../layout/buildTextBlocks';
import { createVocabulary, findPhrases } from '../layout/findPhrases';
import { getRowOffset, isBelow, isRightOf } from '../layout/geometry';
import { getRelativeHeight } from '../layout/getRelativeHeight';
import {
  countAlphanumerics,
  getLineSuffix,
  isOnSamePage,
  isOverlapping,
  type Span,
} from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import { getMeanProbability } from '../textLine';
import { ORGANIZATION_WORDS } from '../vocabulary/issuers';
import { TITLE_CUES } from '../vocabulary/titles';
import { createReading, type FieldReading } from './fieldReading';
import { formatHeading } from './formatHeading';

const CUES = createVocabulary(TITLE_CUES);
const ORGANIZATIONS = createVocabulary(ORGANIZATION_WORDS);
const MIN_TITLE_LENGTH = 6;
const MIN_TITLE_PROBABILITY = 0.85;
const MAX_CUE_ROW_OFFSET = 5;
const MIN_GENERIC_COVERAGE = 0.8;
const DOCUMENT_NOUN_BONUS = 0.5;
// Matches "Safe Mooring" and "Working at Heights".
const CAPITALIZED_WORDS_PATTERN =
  /[A-Z][\w&/'-]+(?: (?:(?:and|of|for|in|on|at|to|the|&) )*[A-Z(][\w&/'()-]+)+/;
// Matches a line with a number, a label or an MRZ filler.
const FORM_FIELD_PATTERN = /\d{3}|:|<|\bno\.$/i;
const DOCUMENT_NOUN_PATTERN = /certificate|card|permit|licen[cs]e|credential|record/i;
// Matches "Houma, Louisiana", but not "Rigging, Slinging and Lifting".
const ADDRESS_PATTERN = /,(?!.* (?:and|&) )[^,]+$/i;
// Matches the end of "Rigger Training (code 9014)".
const TRAILING_CODE_PATTERN = / ?\([^()]*\d{3}[^()]*\)$/;

function isHeading({ text, firstLine }: Span): boolean {
  return (
    /^["“]?[A-Z]/.test(text) &&
    !FORM_FIELD_PATTERN.test(text.replace(TRAILING_CODE_PATTERN, '')) &&
    !isProse(text) &&
    countAlphanumerics(text) >= MIN_TITLE_LENGTH &&
    getMeanProbability(firstLine) >= MIN_TITLE_PROBABILITY
  );
}

/** Omits "Vaccination Certificate", which is a title although it also labels the date below it. */
function listFieldLabelTexts({ links }: ParsedDocument): string[] {
  return [...links.values()]
    .filter(({ label }) => !(label.role === 'event' && label.subject === 'certificate'))
    .map(({ label }) => label.text);
}

function findHeadingAfter(cue: Span, headings: Span[]): Span | undefined {
  const { box } = cue.lastLine;
  return headings.find(
    (heading) =>
      isOnSamePage(cue, heading) &&
      (isRightOf(heading.box, box) ||
        (isBelow(heading.box, box) && getRowOffset(box, heading.box) < MAX_CUE_ROW_OFFSET)),
  );
}

/**
 * Reads a title that is not in the catalogue: the course that was completed, or else the
 * largest heading.
 */
export function findPrintedTitle(document: ParsedDocument): FieldReading<string> | null {
  const { blocks, lines } = document;
  const cues = findPhrases(blocks, CUES);
  const genericTitles = cues.filter(({ meaning }) => meaning === 'genericTitle');
  const isGeneric = (line: Span) =>
    sumBy(genericTitles, (title) => (isOverlapping(title, line) ? title.key.length : 0)) >
    MIN_GENERIC_COVERAGE * countAlphanumerics(line.text);
  const isSignatureCaption = (line: Span) =>
    cues.some((cue) => cue.meaning === 'signature' && isOverlapping(cue, line));
  const labelTexts = listFieldLabelTexts(document);
  const headings = lines.filter(
    (line) =>
      isHeading(line) &&
      !isGeneric(line) &&
      !isSignatureCaption(line) &&
      !labelTexts.includes(line.text),
  );

  for (const cue of cues.filter(({ meaning }) => meaning === 'course')) {
    const courseName =
      CAPITALIZED_WORDS_PATTERN.exec(getLineSuffix(cue))?.[0] ??
      findHeadingAfter(cue, headings)?.text;
    if (courseName !== undefined) return createReading(formatHeading(courseName), true);
  }

  const holderNames = cues
    .filter(({ meaning }) => meaning === 'holder')
    .map((cue) => findHeadingAfter(cue, headings));
  const organizations = findPhrases(blocks, ORGANIZATIONS);
  const isOrganization = (line?: Span) =>
    line !== undefined && organizations.some((word) => isOverlapping(word, line));
  const isAddress = (line: Span) =>
    ADDRESS_PATTERN.test(line.text) &&
    !DOCUMENT_NOUN_PATTERN.test(line.text) &&
    isOrganization(lines[lines.indexOf(line) - 1]);
  const titles = headings.filter(
    (line) => !holderNames.includes(line) && !isOrganization(line) && !isAddress(line),
  );
  // The heading "Training Certificate" is followed by the name of the course.
  const subtitle = titles.find((line) => {
    const previousLine = lines[lines.indexOf(line) - 1];
    return (
      previousLine &&
      isGeneric(previousLine) &&
      /training|course/i.test(previousLine.text) &&
      !cues.some((cue) => isOverlapping(cue, line)) &&
      CAPITALIZED_WORDS_PATTERN.test(line.text)
    );
  });
  if (subtitle) return createReading(formatHeading(subtitle.text), true);

  const title = findMaximum(
    titles,
    (line) =>
      getRelativeHeight(line, lines) +
      (DOCUMENT_NOUN_PATTERN.test(line.text) ? DOCUMENT_NOUN_BONUS : 0),
  );
  return title && createReading(formatHeading(title.text), false);
}
