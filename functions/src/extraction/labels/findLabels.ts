import type { TextBlock } from '../layout/buildTextBlocks';
import { createVocabulary, findPhrases, type PhraseMatch } from '../layout/findPhrases';
import { createSpan, getLinePrefix, getLineSuffix, isOverlapping, type Span } from '../layout/span';
import { DATE_LABELS, type DateRole } from '../vocabulary/dateLabels';
import { FIELD_LABELS } from '../vocabulary/fieldLabels';
import { isDocumentSubject, SUBJECTS, type Subject } from '../vocabulary/subjects';
import { findLabelSubject } from './findLabelSubject';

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

const CITATION_PREFIX_PATTERNS = [
  // "holder of Certificate No. 55210"
  /(?:holder of|holding|holds|in recognition of) (?:an? )?$/i,
  // "accredited by the Register, Certificate No. 118"
  /(?:accredited|certified) by [^.:]{1,50}[,(] ?$/i,
];
// `toPhraseKey` merges look-alike characters, so "1D" matches the label "ID".
const MISREAD_DIGITS_PATTERN = /^\d\W?\w$/;
const SHORT_CODE_PATTERN = /^[A-Z\d_]{1,4}$/;
const IDENTIFIER_END_PATTERN = /^[/-](?:[A-Z]+[/-]?)*\d/;
const IDENTIFIER_START_PATTERN = /\d[/-]?$/;
const PERIOD_START_PREFIX_PATTERN = /[a-z)] ?(?:from|after|since) ?(?:the |its )?$/;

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
  if (MISREAD_DIGITS_PATTERN.test(span.text)) return true;
  if (!SHORT_CODE_PATTERN.test(span.text)) return false;
  return (
    IDENTIFIER_END_PATTERN.test(getLineSuffix(span)) ||
    IDENTIFIER_START_PATTERN.test(getLinePrefix(span))
  );
}

/** Detects "date of issue" in "valid for two years from the date of issue". */
function isPeriodStart(span: Span): boolean {
  return /date/i.test(span.text) && PERIOD_START_PREFIX_PATTERN.test(getLinePrefix(span));
}

/** Detects "not valid until", which introduces the start of validity. */
function isNegated(span: Span): boolean {
  return /^valid ?(?:until|till|before)/i.test(span.text) && /\bnot $/i.test(getLinePrefix(span));
}

/** Marks a document as `otherDocument` if the preceding words say that it is not the scanned one. */
function markCitedDocument(subject: SubjectMatch): SubjectMatch {
  const isCited =
    subject.meaning !== 'self' &&
    CITATION_PREFIX_PATTERNS.some((pattern) => pattern.test(getLinePrefix(subject)));
  return isCited ? { ...subject, meaning: 'otherDocument' } : subject;
}

/** "Course No." and "Course Date" are labels, but the "on" of "the course on 4 May" stands alone. */
function acceptsAnySubject({ meaning, key }: PhraseMatch<Label['role']>): boolean {
  return meaning === 'numberMarker' || (meaning === 'unspecified' && key !== 'on');
}

function createLabel(match: PhraseMatch<Label['role']>, subjects: SubjectMatch[]): Label {
  const subject = findLabelSubject(match, subjects);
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
