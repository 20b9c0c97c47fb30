import { getLineSuffix, getTextBetween, type Span } from '../layout/span';
import type { SubjectMatch } from './findLabels';

/** An abbreviation up to this length may be either a label or the start of the number. */
export const MAX_NUMBER_PREFIX_LENGTH = 3;
const NUMBER_MARKER_PATTERN = /^n(?:o|r|umber)$/i;
// The text between the words of "Doctor's No." or "Cert. No.".
const QUALIFIER_GAP_PATTERN = /^(?:['’]s)?[ .,)]{0,3}$/;
// The text between "Expiry" and "visa" in "Expiry of the visa" or "Expiry (visa)".
const COMPLEMENT_GAP_PATTERN = /^\.? ?(?:(?:of|de|du|del|di) ?(?:the |la )?|\()?$/i;

/** Detects "COC" in "No. COC 0041877". */
function isNumberPrefix(subject: Span): boolean {
  return subject.text.length <= MAX_NUMBER_PREFIX_LENGTH && /^ ?\d/.test(getLineSuffix(subject));
}

function isQualifiedBy(span: Span, subject: Span): boolean {
  const textBetween = getTextBetween(subject, span);
  if (textBetween === null) return false;
  // A wrapped label has its subject at the end of the previous line.
  if (textBetween === '\n') return NUMBER_MARKER_PATTERN.test(span.text);
  return QUALIFIER_GAP_PATTERN.test(textBetween);
}

/** Detects "Date of expiry of passport", "Número de pasaporte" and "Expiry (CoC)". */
function isFollowedBy(label: Span, subject: Span): boolean {
  const textBetween = getTextBetween(label, subject);
  return (
    textBetween !== null && COMPLEMENT_GAP_PATTERN.test(textBetween) && !isNumberPrefix(subject)
  );
}

/** Returns the subject directly before or after `label`, as in "Passport No.". */
export function findLabelSubject(label: Span, subjects: SubjectMatch[]): SubjectMatch | null {
  const subject =
    subjects.find((candidate) => isQualifiedBy(label, candidate)) ??
    subjects.find((candidate) => isFollowedBy(label, candidate));
  if (subject === undefined) return null;
  // In "Doctor's registration No.", the first subject determines whose number it is.
  const owner = subjects.find(
    (other) =>
      isQualifiedBy(subject, other) &&
      (other.meaning === 'otherDocument' ||
        (other.meaning === 'otherRecord' && subject.meaning !== 'certificate')),
  );
  return owner ? { ...subject, meaning: owner.meaning } : subject;
}
