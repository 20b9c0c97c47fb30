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

export interface Label extends Span {
  /** `impliedNumber` is a subject without a number marker, as in "Passport: P1234567". */
  role: DateRole | keyof typeof FIELD_LABELS | 'impliedNumber';
  /** The subject that the label itself names, as in "Passport No." or "Visa expiry date". */
  subject: Subject | null;
}

export const EXPIRY_ROLES: Label['role'][] = [
  'expiry',
  'renewal',
  'extension',
  'validity',
  'rangeEnd',
];

export interface SubjectMatch extends Span {
  meaning: Subject;
}

/** An abbreviation up to this length may be either a label or the start of the number. */
export const MAX_NUMBER_PREFIX_LENGTH = 3;

const CITATION_PREFIX_PATTERNS = [
  // "holder of Certificate No. 55210"
  /(?:holder of|holding|holds) (?:an? )?$/i,
  // "accredited by the Register, Certificate No. 118"
  /(?:accredited|certified) by [^.:]{1,50}[,(] ?$/i,
];

// One search over all tables lets "place of issue" displace "issue".
const VOCABULARY = createVocabulary({ ...DATE_LABELS, ...FIELD_LABELS, ...SUBJECTS });

function filterByTable<Meaning extends string>(
  matches: PhraseMatch<string>[],
  table: Record<Meaning, string>,
) {
  return matches.filter((match): match is PhraseMatch<Meaning> => match.meaning in table);
}

/** Detects a phrase that is part of a number, such as "NO" in "NO-2231" or "12/REV/7". */
function isInsideIdentifier(span: Span): boolean {
  if (/^\d\W?\w$/.test(span.text)) return true;
  if (/[a-z ]/.test(span.text) || !/^\w{1,4}$/.test(span.text)) return false;
  return (
    /^[/-](?:[A-Z]+[/-]?)*\d/.test(getLineSuffix(span)) || /\d[/-]?$/.test(getLinePrefix(span))
  );
}

/** Detects "date of issue" in "valid for two years from the date of issue". */
function isPeriodStart(span: Span): boolean {
  return (
    /date/i.test(span.text) &&
    /[a-z)] ?(?:from|after|since) ?(?:the |its )?$/.test(getLinePrefix(span))
  );
}

/** Detects "not valid until", which introduces the start of validity. */
function isNegated(span: Span): boolean {
  return /^valid ?(?:until|till|before)/i.test(span.text) && /\bnot $/i.test(getLinePrefix(span));
}

/** Detects "COC" in "No. COC 0041877". */
function isNumberPrefix(subject: Span): boolean {
  return subject.text.length <= MAX_NUMBER_PREFIX_LENGTH && /^ ?\d/.test(getLineSuffix(subject));
}

function isQualifiedBy(span: Span, subject: Span): boolean {
  const textBetween = getTextBetween(subject, span);
  if (textBetween === null) return false;
  // A wrapped label has its subject at the end of the previous line.
  if (textBetween === '\n') return /^n(?:o|r|umber)$/i.test(span.text);
  return /^(?:['’]s)?[ .,)]{0,3}$/.test(textBetween);
}

/** Detects "Date of expiry of passport", "Número de pasaporte" and "Expiry (CoC)". */
function isFollowedBy(label: Span, subject: Span): boolean {
  const textBetween = getTextBetween(label, subject);
  return (
    textBetween !== null &&
    /^\.? ?(?:(?:of|de|du|del|di) ?(?:the |la )?|\()?$/i.test(textBetween) &&
    !isNumberPrefix(subject)
  );
}

function findSubject(label: Span, subjects: SubjectMatch[]): SubjectMatch | null {
  const subject =
    subjects.find((candidate) => isQualifiedBy(label, candidate)) ??
    subjects.find((candidate) => isFollowedBy(label, candidate));
  if (subject === undefined) return null;
  // In "Doctor's registration No.", the first subject determines whose number it is.
  const owner = subjects.find(
    (other) =>
      isQualifiedBy(subject, other) &&
      (other.meaning === 'foreign' ||
        (other.meaning === 'otherRecord' && subject.meaning !== 'certificate')),
  );
  return owner ? { ...subject, meaning: owner.meaning } : subject;
}

/** Marks a document as `foreign` if the preceding words say that it is not the scanned one. */
function markCitedDocument(subject: SubjectMatch): SubjectMatch {
  const isCited =
    subject.meaning !== 'self' &&
    CITATION_PREFIX_PATTERNS.some((pattern) => pattern.test(getLinePrefix(subject)));
  return isCited ? { ...subject, meaning: 'foreign' } : subject;
}

/** "Course No." and "Course Date" are labels, but the "on" of "the course on 4 May" stands alone. */
function acceptsAnySubject({ meaning, key }: PhraseMatch<Label['role']>): boolean {
  return meaning === 'numberMarker' || (meaning === 'unspecified' && key !== 'on');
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

/** Finds the labels outside `values`, and every mention of a document. */
export function findLabels(blocks: TextBlock[], values: Span[]) {
  const matches = findPhrases(blocks, VOCABULARY).filter(
    (match) =>
      !isInsideIdentifier(match) &&
      !isPeriodStart(match) &&
      !isNegated(match) &&
      !values.some((value) => isOverlapping(value, match)),
  );
  const subjects = filterByTable(matches, SUBJECTS).map(markCitedDocument);
  const documentSubjects = subjects.filter(({ meaning }) => isDocumentSubject(meaning));
  const explicitLabels = filterByTable(matches, { ...DATE_LABELS, ...FIELD_LABELS }).map((match) =>
    createLabel(match, acceptsAnySubject(match) ? subjects : documentSubjects),
  );
  const impliedLabels = subjects
    .filter(
      (subject) =>
        !explicitLabels.some((label) => isOverlapping(label, subject)) &&
        !/^\w/.test(getLineSuffix(subject)),
    )
    .map((subject): Label => ({ ...subject, role: 'impliedNumber', subject: subject.meaning }));
  return { labels: [...explicitLabels, ...impliedLabels], subjects: documentSubjects };
}
