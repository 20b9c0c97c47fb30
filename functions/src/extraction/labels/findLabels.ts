import type { TextBlock } from '../layout/buildTextBlocks';
import { createVocabulary, findPhrases, type PhraseMatch } from '../layout/findPhrases';
import {
  createSpan,
  getLinePrefix,
  getLineSuffix,
  getTextBetween,
  isOverlapping,
  type Span,
} from '../layout/span';
import { DATE_LABELS, type DateRole } from '../vocabulary/dateLabels';
import { FIELD_LABELS } from '../vocabulary/fieldLabels';
import { isDocumentSubject, SUBJECTS, type Subject } from '../vocabulary/subjects';
import { UNLIMITED_TERMS } from '../vocabulary/validityTerms';

export interface Label extends Span {
  /** `impliedNumber` is a subject without a number marker, as in "Passport: P1234567". */
  role: DateRole | keyof typeof FIELD_LABELS | 'impliedNumber';
  /** The subject that the label itself names, as in "Passport No." or "Visa expiry date". */
  subject: Subject | null;
}

export interface UnlimitedValue extends PhraseMatch<keyof typeof UNLIMITED_TERMS> {
  kind: 'unlimited';
}

export type SubjectMatch = PhraseMatch<Subject>;

// One search over all tables lets "no expiry" displace both "no" and "expiry".
const VOCABULARY = createVocabulary({
  ...DATE_LABELS,
  ...FIELD_LABELS,
  ...SUBJECTS,
  ...UNLIMITED_TERMS,
});

function filterByTable<Meaning extends string>(
  matches: PhraseMatch<string>[],
  table: Record<Meaning, string>,
) {
  return matches.filter((match): match is PhraseMatch<Meaning> => match.meaning in table);
}

/** Detects a phrase that is part of a number, such as "NO" in "NO-2231" or "12/REV/7". */
function isInsideIdentifier(span: Span): boolean {
  if (/[a-z ]/.test(span.text) || !/^\w{1,4}$/.test(span.text)) return false;
  return (
    /^[/-](?:[A-Z]+[/-]?)*\d/.test(getLineSuffix(span)) || /\d[/-]?$/.test(getLinePrefix(span))
  );
}

function isQualifiedBy(label: Span, subject: Span): boolean {
  const textBetween = getTextBetween(subject, label);
  if (textBetween === null) return false;
  // A wrapped label has its subject at the end of the previous line.
  if (textBetween === '\n') return /^n\w*$/i.test(label.text);
  return /^(?:'s)?[ .)]{0,3}$/.test(textBetween);
}

function findSubject(label: Span, subjects: SubjectMatch[]): SubjectMatch | null {
  const subject =
    subjects.find((candidate) => isQualifiedBy(label, candidate)) ??
    subjects.find((candidate) =>
      /^\.? ?(?:(?:of|de|du|del|di) ?(?:the |la )?|\()?$/i.test(
        getTextBetween(label, candidate) ?? '\n',
      ),
    );
  if (subject === undefined) return null;
  // In "Doctor's registration No.", the first subject determines whose number it is.
  const isForeign = subjects.some(
    (other) =>
      other.meaning === 'foreign' &&
      /^(?:'s)?[ .,]{0,3}$/.test(getTextBetween(other, subject) ?? '\n'),
  );
  return isForeign ? { ...subject, meaning: 'foreign' } : subject;
}

function createLabel(match: PhraseMatch<Label['role']>, subjects: SubjectMatch[]): Label {
  const subject = findSubject(match, subjects);
  const span = subject
    ? createSpan(
        match.block,
        Math.min(match.startIndex, subject.startIndex),
        Math.max(match.endIndex, subject.endIndex),
      )
    : match;
  return { ...span, role: match.meaning, subject: subject?.meaning ?? null };
}

export function findLabels(blocks: TextBlock[], dates: Span[]) {
  const matches = findPhrases(blocks, VOCABULARY).filter(
    (match) =>
      !isInsideIdentifier(match) &&
      (match.editCount > 0 || !dates.some((date) => isOverlapping(date, match))),
  );
  const subjects = filterByTable(matches, SUBJECTS);
  const documentSubjects = subjects.filter(({ meaning }) => isDocumentSubject(meaning));
  const explicitLabels = filterByTable(matches, { ...DATE_LABELS, ...FIELD_LABELS }).map((match) =>
    createLabel(
      match,
      ['numberMarker', 'unspecified'].includes(match.meaning) ? subjects : documentSubjects,
    ),
  );
  const impliedLabels = subjects
    .filter(
      (subject) =>
        !explicitLabels.some((label) => isOverlapping(label, subject)) &&
        !/^\w/.test(getLineSuffix(subject)),
    )
    .map((subject): Label => ({ ...subject, role: 'impliedNumber', subject: subject.meaning }));
  const unlimitedValues = filterByTable(matches, UNLIMITED_TERMS).map((match): UnlimitedValue => ({
    ...match,
    kind: 'unlimited',
  }));
  return {
    labels: [...explicitLabels, ...impliedLabels],
    subjects: documentSubjects,
    unlimitedValues,
  };
}
