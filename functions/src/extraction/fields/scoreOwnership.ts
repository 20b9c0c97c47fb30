import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { splitPhrases } from '../../../../src/lib/text/splitPhrases';
import { findMaximum } from '../collections';
import { EXPIRY_ROLES, type Label, type SubjectMatch } from '../labels/findLabels';
import type { Link } from '../labels/linkLabels';
import { isProse } from '../layout/buildTextBlocks';
import { getColumnGap, getRowOffset } from '../layout/geometry';
import {
  getLineSuffix,
  getSentenceTextBetween,
  isOnSamePage,
  isOverlapping,
  type Span,
} from '../layout/span';
import { getOwnership, OWN_SUBJECT_WORDS } from '../vocabulary/subjects';

const MAX_SENTENCE_DISTANCE = 130;
const MAX_SECTION_ROW_OFFSET = 9;
const COLUMN_GAP_WEIGHT = 0.15;
const MIN_SENTENCE_OWNERSHIP = 0.5;
const MIN_SECTION_OWNERSHIP = 0.8;
const NO_SUBJECT_OWNERSHIP = 0.95;
const UNKNOWN_SUBJECT_OWNERSHIP = 0.4;

// Matches the end of "Expiry date of the vaccine".
const UNKNOWN_SUBJECT_PATTERN =
  /^ of (?!this|(?:the )?(?:cert|document|card|booklet|report|validity))/i;
// Matches the start of "Union membership expires": a clause without punctuation or a translation.
const LEADING_CLAUSE_PATTERN = /(?:^|\n|\. )([A-Z][A-Za-z]+(?: [A-Za-z]+){0,5}) $/;
const OWN_CLAUSE_PATTERN = /\b(?:this|there|it|its|and|fit|valid|validity)\b|^remains$/i;
const OWN_SUBJECT_PATTERN = new RegExp(
  `\\b(?:${splitPhrases(OWN_SUBJECT_WORDS).join('|')})(?: is| are| remains?)?$`,
  'i',
);

// "… and is valid until" continues the main clause, whose subject is not the nearest one.
const MAIN_CLAUSE_PATTERN = /and (?:is|remains|shall|will)[a-z ]{0,12}$|\bhas (?!been issued)\w+/;

/** Finds "Passport" in "Passport No. P123 issued at Manila and valid until …". */
export function findSentenceSubject(span: Span, subjects: SubjectMatch[]): SubjectMatch | null {
  const precedingSubjects = subjects.filter((subject) => {
    const textBetween = getSentenceTextBetween(subject, span);
    return (
      textBetween !== null &&
      textBetween.length < MAX_SENTENCE_DISTANCE &&
      !MAIN_CLAUSE_PATTERN.test(textBetween)
    );
  });
  return findMaximum(precedingSubjects, ({ endIndex }) => endIndex);
}

/**
 * Detects "Passport No. P123, valid until …" in a sentence that is not about the scanned
 * document.
 */
function isAttributeOf(label: Label, subject: SubjectMatch, subjects: SubjectMatch[]): boolean {
  const ownSubjects = subjects.filter(({ meaning }) => meaning === 'self');
  const followsNumber = /^(?:.{0,25}\d\w?(?: of [\w ]+)?)?[ ,(]*$/.test(
    getSentenceTextBetween(subject, label) ?? '',
  );
  return (
    followsNumber && /^[a-z]/.test(label.text) && findSentenceSubject(label, ownSubjects) === null
  );
}

/** Finds the nearest subject in a section heading, a column header or an earlier form field. */
function findSectionSubject({ label, value }: Link, subjects: SubjectMatch[]): SubjectMatch | null {
  const precedingSubjects = subjects.filter((subject) => {
    if (
      !isOnSamePage(subject, value) ||
      isOverlapping(subject, label) ||
      isProse(subject.lastLine.text)
    )
      return false;
    const rowOffset = getRowOffset(subject.box, value.box);
    return (
      rowOffset > -0.5 &&
      rowOffset < MAX_SECTION_ROW_OFFSET &&
      subject.lastLine.box.left < value.box.right
    );
  });
  return findMaximum(
    precedingSubjects,
    ({ box, lastLine }) =>
      -getRowOffset(box, value.box) -
      COLUMN_GAP_WEIGHT * Math.max(0, getColumnGap(lastLine.box, value.box)),
  );
}

/** Maps `ownership` quadratically to the range from `minimum` to 1. */
function scaleOwnership(ownership: number, minimum: number): number {
  return minimum + (1 - minimum) * ownership ** 2;
}

/**
 * Scores, 0 to 1, whether the text around a labelled value describes the scanned document and not
 * another one. The further away the subject is, the less it can lower the score.
 */
export function scoreContextOwnership(
  link: Link,
  subjects: SubjectMatch[],
  category: DocumentCategory,
): number {
  const sentenceSubject = findSentenceSubject(link.label, subjects);
  if (sentenceSubject) {
    const ownership = getOwnership(sentenceSubject.meaning, category);
    return ownership === 0 && isAttributeOf(link.label, sentenceSubject, subjects)
      ? 0
      : scaleOwnership(ownership, MIN_SENTENCE_OWNERSHIP);
  }
  const sectionSubject = findSectionSubject(link, subjects);
  if (sectionSubject === null) return NO_SUBJECT_OWNERSHIP;
  return scaleOwnership(getOwnership(sectionSubject.meaning, category), MIN_SECTION_OWNERSHIP);
}

/** Detects a `span` whose sentence is about something that `SUBJECTS` does not list. */
export function followsUnknownSubject(span: Span, subjects: SubjectMatch[]): boolean {
  if (findSentenceSubject(span, subjects) !== null) return false;
  const clause = LEADING_CLAUSE_PATTERN.exec(span.block.text.slice(0, span.startIndex))?.[1];
  return (
    clause !== undefined && !OWN_CLAUSE_PATTERN.test(clause) && !OWN_SUBJECT_PATTERN.test(clause)
  );
}

/** Like `scoreContextOwnership`, but a subject in the label itself is decisive. */
export function scoreOwnership(
  link: Link,
  subjects: SubjectMatch[],
  category: DocumentCategory,
): number {
  const { subject, role } = link.label;
  if (subject !== null) return getOwnership(subject, category);
  // Another document is not examined or attended, so only the label itself can disown these roles.
  if (role === 'event' || role === 'course') return 1;
  const ownership = scoreContextOwnership(link, subjects, category);
  const hasUnknownSubject =
    UNKNOWN_SUBJECT_PATTERN.test(getLineSuffix(link.label)) ||
    (EXPIRY_ROLES.includes(role) && followsUnknownSubject(link.label, subjects));
  return hasUnknownSubject ? Math.min(ownership, UNKNOWN_SUBJECT_OWNERSHIP) : ownership;
}
