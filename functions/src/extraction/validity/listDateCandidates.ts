import { countDaysBetween } from '../../../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { isRightOf } from '../layout/geometry';
import { getTextBetween, isOnSamePage } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import type { DateValue } from '../values/findDateValues';
import { RANGE_CONNECTOR_PATTERN, type DateRole } from '../vocabulary/dateLabels';
import { resolveDateOrder } from './resolveDateOrder';
import { findSentenceSubject, scoreOwnership } from '../fields/scoreOwnership';

export interface DateCandidate {
  source: DateValue;
  /** The likeliest of `possibleDates`. */
  date: IsoDate;
  possibleDates: IsoDate[];
  role: DateRole | 'unlabelled';
  /** The evidence, 0 to 1, that the label applies to this date and to the scanned document. */
  score: number;
}

const MAX_CONNECTOR_LENGTH = 20;
const VALIDITY_START_ROLES: DateCandidate['role'][] = ['validFrom', 'validity', 'expiry'];
const MAX_COURSE_DAY_COUNT = 300;

function createCandidate(
  source: DateValue,
  document: ParsedDocument,
  category: DocumentCategory,
): DateCandidate {
  const possibleDates = resolveDateOrder(source, document);
  const link = document.links.get(source);
  const candidate = {
    source,
    date: possibleDates[0],
    possibleDates,
  };
  // The MRZ omits the century.
  if (possibleDates[0].slice(2) === document.mrz?.birthDate?.slice(2))
    return { ...candidate, role: 'birth', score: 1 };
  if (link === undefined) {
    const isForeign = findSentenceSubject(source, document.subjects)?.meaning === 'otherDocument';
    return { ...candidate, role: isForeign ? 'unrelated' : 'unlabelled', score: 1 };
  }
  const score = Math.sqrt(link.score) * scoreOwnership(link, document.subjects, category);
  // "Date" with a subject, as in "Date of certificate", is that document's issue date.
  const isSubjectDate = link.label.role === 'unspecified' && link.label.subject !== null;
  return { ...candidate, role: isSubjectDate ? 'weakIssue' : (link.label.role as DateRole), score };
}

function isRange(start: DateCandidate, end: DateCandidate, { links }: ParsedDocument): boolean {
  if (start === end || !isOnSamePage(start.source, end.source) || start.role === 'birth')
    return false;
  const hasSameLabel = links.get(start.source)?.label === links.get(end.source)?.label;
  if (start.role === 'validity' && hasSameLabel) return start.date < end.date;
  // Two cells of a "To" column end different ranges.
  if (end.role === 'rangeEnd' && hasSameLabel) return false;
  if (end.role === 'rangeEnd' && isRightOf(end.source.box, start.source.box)) return true;
  const textBetween = getTextBetween(start.source, end.source);
  if (textBetween === null) return false;
  if (end.role === 'rangeEnd') return textBetween.length <= MAX_CONNECTOR_LENGTH;
  return !links.has(end.source) && RANGE_CONNECTOR_PATTERN.test(textBetween.trim());
}

/**
 * "From A to B" is the validity or the duration of a course; its label or its length tells
 * which.
 */
function assignRangeRoles(
  start: DateCandidate,
  end: DateCandidate,
  { links }: ParsedDocument,
  category: DocumentCategory,
) {
  const isLong = countDaysBetween(start.date, end.date) > MAX_COURSE_DAY_COUNT;
  if (VALIDITY_START_ROLES.includes(start.role) || category === 'visa') {
    // The label "Date of issue / expiry" names both ends of the range.
    const startsAtIssue =
      start.role === 'issue' || /issue/i.test(links.get(start.source)?.label.text ?? '');
    start.role = startsAtIssue ? 'issue' : 'validFrom';
    end.role = 'expiry';
    end.score = start.score;
  } else if (isLong && start.role !== 'course') {
    end.role = 'rangeEnd';
  } else {
    end.role = start.role === 'event' ? 'event' : 'course';
    start.role = 'unrelated';
  }
}

/** Gives each printed date its possible readings and the role that its label implies. */
export function listDateCandidates(
  document: ParsedDocument,
  category: DocumentCategory,
): DateCandidate[] {
  const candidates = document.dates.map((date) => createCandidate(date, document, category));
  for (const end of candidates) {
    const start = candidates.findLast((candidate) => isRange(candidate, end, document));
    if (start) assignRangeRoles(start, end, document, category);
  }
  return candidates.filter(
    ({ role, score }) => score > 0 && role !== 'birth' && role !== 'unrelated',
  );
}
