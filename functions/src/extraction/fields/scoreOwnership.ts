import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { findMaximum } from '../collections';
import type { SubjectMatch } from '../labels/findLabels';
import type { Link } from '../labels/linkLabels';
import { isProse } from '../layout/buildTextBlocks';
import { getColumnGap, getRowOffset } from '../layout/geometry';
import { getSentenceTextBetween, isOnSamePage, isOverlapping, type Span } from '../layout/span';
import { getOwnership } from '../vocabulary/subjects';

const MAX_SENTENCE_DISTANCE = 130;
const MAX_SECTION_ROW_OFFSET = 9;

/** Finds "Passport" in "Passport No. P123 issued at Manila and valid until …". */
export function findSentenceSubject(span: Span, subjects: SubjectMatch[]): SubjectMatch | null {
  const precedingSubjects = subjects.filter(
    (subject) =>
      (getSentenceTextBetween(subject, span)?.length ?? Infinity) < MAX_SENTENCE_DISTANCE,
  );
  return findMaximum(precedingSubjects, ({ endIndex }) => endIndex);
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
      -getRowOffset(box, value.box) - 0.15 * Math.max(0, getColumnGap(lastLine.box, value.box)),
  );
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
  if (sentenceSubject) return 0.5 + 0.5 * getOwnership(sentenceSubject.meaning, category) ** 2;
  const sectionSubject = findSectionSubject(link, subjects);
  return sectionSubject ? 0.8 + 0.2 * getOwnership(sectionSubject.meaning, category) ** 2 : 0.95;
}

/** Like `scoreContextOwnership`, but a subject in the label itself is decisive. */
export function scoreOwnership(
  link: Link,
  subjects: SubjectMatch[],
  category: DocumentCategory,
): number {
  const { subject } = link.label;
  return subject === null
    ? scoreContextOwnership(link, subjects, category)
    : getOwnership(subject, category);
}
