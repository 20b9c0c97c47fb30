import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { findSentenceSubject, scoreOwnership } from '../fields/scoreOwnership';
import { EXPIRY_ROLES } from '../labels/findLabels';
import type { ParsedDocument } from '../parseDocument';
import { parseStatement, type Statement } from '../statements/parseStatement';
import type { DateValue } from '../values/findDateValues';
import type { DateRole } from '../vocabulary/dateLabels';
import { assignRangeRoles } from './assignRangeRoles';
import { resolveDateOrder } from './resolveDateOrder';

export interface DateCandidate {
  source: DateValue;
  /** The likeliest of `possibleDates`. */
  date: IsoDate;
  possibleDates: IsoDate[];
  role: DateRole | 'unlabelled';
  statement: Statement;
  /** The evidence, 0 to 1, that the label applies to this date and to the scanned document. */
  score: number;
}

// Ranks "Expiry" above "Union membership expires".
const UNKNOWN_REFERENT_WEIGHT = 0.7;

function createCandidate(
  source: DateValue,
  document: ParsedDocument,
  category: DocumentCategory,
): DateCandidate {
  const possibleDates = resolveDateOrder(source, document);
  const link = document.links.get(source);
  const statement = parseStatement(link?.label ?? source, source, document, category);
  const candidate = { source, date: possibleDates[0], possibleDates, statement };
  // The MRZ omits the century.
  if (candidate.date.slice(2) === document.mrz?.birthDate?.slice(2)) {
    return { ...candidate, role: 'birth', score: 1 };
  }
  if (link === undefined) {
    const isUnrelated = findSentenceSubject(source, document.subjects)?.meaning === 'otherDocument';
    return { ...candidate, role: isUnrelated ? 'unrelated' : 'unlabelled', score: 1 };
  }
  const { role, subject } = link.label;
  const weight =
    EXPIRY_ROLES.includes(role) && statement.referent === 'unknown' ? UNKNOWN_REFERENT_WEIGHT : 1;
  // The square root makes the wording of a label count for more than its distance.
  const score = weight * Math.sqrt(link.score) * scoreOwnership(link, document.subjects, category);
  // "Date" with a subject, as in "Date of certificate", is that document's issue date.
  const isSubjectDate = role === 'unspecified' && subject !== null;
  return { ...candidate, role: isSubjectDate ? 'weakIssue' : (role as DateRole), score };
}

/** Gives each printed date its possible readings and the role that its label implies. */
export function listDateCandidates(
  document: ParsedDocument,
  category: DocumentCategory,
): DateCandidate[] {
  const candidates = document.dates.map((date) => createCandidate(date, document, category));
  assignRangeRoles(candidates, document, category);
  return candidates.filter(
    ({ role, score }) => score > 0 && role !== 'birth' && role !== 'unrelated',
  );
}
