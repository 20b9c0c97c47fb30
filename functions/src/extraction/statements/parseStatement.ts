import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { getSentencePrefix, getSentenceSuffix, sliceAfter, sliceBefore } from '../layout/sentences';
import { createSpan, type Span } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import { classifyWords, type Referent } from './classifyWords';
import { followsOtherNumber } from './followsOtherNumber';

/** A form field or a clause that states a date, a duration or "unlimited". */
export interface Statement {
  /** The label of `value`, or `value` itself if it has no label. */
  label: Span;
  value: Span;
  referent: Referent;
}

const CLAUSE_START_PATTERN = /,|\b(?=and\b)/i;
// An alternative, as in "or on the holder's 18th birthday", is part of the clause.
const CLAUSE_END_PATTERN = /,(?! ?or\b)|\b(?:and|unless|provided|subject to)\b/i;
// Matches the label of the next field in the same row, as in "… 2029 Place of issue:".
const NEXT_FIELD_PATTERN = /(?<=^|\d) +[A-Z][A-Za-z .]+:/;
// Matches "and is valid until" and ", shall expire on". By contrast, ", valid until" and
// "which expires on" describe the nearest noun.
const MAIN_PREDICATE_PATTERN = /^ ?(?:and|is|that is|shall|will|cannot|remains|expires)\b/i;
// The certificate forms of STCW section A-I/2 end a long sentence with this label and the expiry.
const STCW_FORM_LABEL_PATTERN = /indicated\s?until/i;
// The first of these that any word has is the referent of the whole clause.
const REFERENT_PRECEDENCE: Referent[] = ['otherDocument', 'unknown', 'scannedDocument'];

function combineReferents(referents: Referent[]): Referent {
  return REFERENT_PRECEDENCE.find((referent) => referents.includes(referent)) ?? 'none';
}

/** Detects a label after its translation, or a capitalized one after the value of another field. */
function startsField(label: Span): boolean {
  const prefix = getSentencePrefix(label).text.trimEnd();
  return prefix.endsWith('/') || (/\d$/.test(prefix) && /^[A-Z]/.test(label.text));
}

function getClauseSuffix(span: Span): Span {
  return sliceBefore(sliceBefore(getSentenceSuffix(span), CLAUSE_END_PATTERN), NEXT_FIELD_PATTERN);
}

function findReferent(
  label: Span,
  value: Span,
  document: ParsedDocument,
  category: DocumentCategory,
): Referent {
  if (STCW_FORM_LABEL_PATTERN.test(label.text)) return 'scannedDocument';
  const classifySpan = (span: Span) => classifyWords(span, document, category);
  const { startIndex } = startsField(label) ? label : getSentencePrefix(label);
  const sentence = createSpan(label.block, startIndex, label.startIndex);
  const clause = sliceAfter(sentence, CLAUSE_START_PATTERN);
  const sentenceSubject = classifySpan(sentence).find((referent) => referent !== 'none');
  // The main predicate of "This certificate …" does not depend on the clauses in between.
  const isOwnPredicate =
    sentenceSubject === 'scannedDocument' && MAIN_PREDICATE_PATTERN.test(clause.text + label.text);
  const spans = [
    isOwnPredicate ? clause : sentence,
    label,
    getClauseSuffix(label),
    getClauseSuffix(value),
  ];
  return combineReferents([sentenceSubject ?? 'none', ...spans.flatMap(classifySpan)]);
}

/** Determines what the words around `label` and `value` describe. */
export function parseStatement(
  label: Span,
  value: Span,
  document: ParsedDocument,
  category: DocumentCategory,
): Statement {
  const referent = findReferent(label, value, document, category);
  const isOtherField = referent === 'none' && followsOtherNumber(label, document, category);
  return { label, value, referent: isOtherField ? 'otherDocument' : referent };
}

/** Returns whether `statement` names another document or contains an unknown word. */
export function mayDescribeOtherItem({ referent }: Statement): boolean {
  return referent === 'otherDocument' || referent === 'unknown';
}

/** Detects "This certificate is valid until". "Certificate valid until" may describe another one. */
export function isSelfReference({ label, referent }: Statement): boolean {
  const text = getSentencePrefix(label).text + label.text;
  return (
    referent === 'scannedDocument' && (/\bthis/i.test(text) || STCW_FORM_LABEL_PATTERN.test(text))
  );
}

/** Detects a number or an unknown word after the value, as in "for five years, unless …". */
export function hasCondition(
  { value }: Statement,
  document: ParsedDocument,
  category: DocumentCategory,
): boolean {
  const suffix = getSentenceSuffix(value);
  return /\d/.test(suffix.text) || classifyWords(suffix, document, category).includes('unknown');
}
