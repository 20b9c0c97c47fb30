import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { findMaximum } from '../collections';
import type { Label, SubjectMatch } from '../labels/findLabels';
import type { Link } from '../labels/linkLabels';
import { isProse } from '../layout/buildTextBlocks';
import { getColumnGap, getRowOffset } from '../layout/geometry';
import { getSentenceTextBetween, isOnSamePage, isOverlapping, type Span } from '../layout/span';
import { getOwnership } from '../vocabulary/subjects';

const MAX_SENTENCE_DISTANCE = 130;
const MIN_SECTION_ROW_OFFSET = -0.5;
const MAX_SECTION_ROW_OFFSET = 9;
const COLUMN_GAP_WEIGHT = 0.15;
const MIN_SENTENCE_OWNERSHIP = 0.5;
const MIN_SECTION_OWNERSHIP = 0.8;
const NO_SUBJECT_OWNERSHIP = 0.95;

// "… and is valid until" continues the main clause, whose subject is not the nearest one.
const MAIN_CLAUSE_PATTERN = /and (?:is|remains|shall|will)[a-z ]{0,12}$|\bhas (?!been issued)\w+/;
// Matches " No. 118 of the Administration, " between "Approval" and "valid until".
const NUMBER_GAP_PATTERN = /^(?:.{0,25}\d\w?(?: of [\w ]+)?)?[ ,(]*$/;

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
  const followsNumber = NUMBER_GAP_PATTERN.test(getSentenceTextBetween(subject, label) ?? '');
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
    ) {
      return false;
    }
    const rowOffset = getRowOffset(subject.box, value.box);
    return (
      rowOffset > MIN_SECTION_ROW_OFFSET &&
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

/** Like `scoreContextOwnership`, but a subject in the label itself is decisive. */
export function scoreOwnership(
  link: Link,
  subjects: SubjectMatch[],
  category: DocumentCategory,
): number {
  const { subject, role } = link.label;
  if (subject !== null) return getOwnership(subject, category);
  // Another document is not examined or attended, so the context does not apply to these roles.
  if (role === 'event' || role === 'course') return 1;
  return scoreContextOwnership(link, subjects, category);
}
