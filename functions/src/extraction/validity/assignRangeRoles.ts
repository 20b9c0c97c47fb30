import { countDaysBetween } from '../../../../src/lib/dates/dateArithmetic';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { isRightOf } from '../layout/geometry';
import { getTextBetween, isOnSamePage } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import { mayDescribeOtherItem } from '../statements/parseStatement';
import { RANGE_CONNECTOR_PATTERN } from '../vocabulary/dateLabels';
import type { DateCandidate } from './listDateCandidates';

const MAX_CONNECTOR_LENGTH = 20;
const VALIDITY_START_ROLES: DateCandidate['role'][] = ['validFrom', 'validity', 'expiry'];
const MAX_COURSE_DAY_COUNT = 300;

function isRange(start: DateCandidate, end: DateCandidate, { links }: ParsedDocument): boolean {
  if (start === end || !isOnSamePage(start.source, end.source) || start.role === 'birth') {
    return false;
  }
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
function assignRoles(
  start: DateCandidate,
  end: DateCandidate,
  { links }: ParsedDocument,
  category: DocumentCategory,
) {
  // The words before the range describe both of its dates.
  if (!mayDescribeOtherItem(end.statement)) {
    end.statement = { ...start.statement, value: end.source };
  }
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

/** Finds the pairs of `candidates` that form a range, and mutates their roles. */
export function assignRangeRoles(
  candidates: DateCandidate[],
  document: ParsedDocument,
  category: DocumentCategory,
) {
  for (const end of candidates) {
    const start = candidates.findLast((candidate) => isRange(candidate, end, document));
    if (start) assignRoles(start, end, document, category);
  }
}
