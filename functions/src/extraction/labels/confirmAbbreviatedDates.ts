import { getTextBetween, isOverlapping, removeOverlaps } from '../layout/span';
import type { DateValue } from '../values/findDateValues';
import { RANGE_CONNECTOR_PATTERN } from '../vocabulary/dateLabels';
import { EXPIRY_ROLES, type Label } from './findLabels';
import { linkLabels, type Link, type Value } from './linkLabels';

/** A bare "to" is excluded, because it also ends a course, as in "January to March 2024". */
function describesValidity({ role, text }: Label): boolean {
  return role === 'validFrom' || (EXPIRY_ROLES.includes(role) && !/^to$/i.test(text));
}

function hasDateLabel(date: DateValue, links: Map<Value, Link>): boolean {
  const link = links.get(date);
  if (link === undefined || (date.isMonthOnly && !describesValidity(link.label))) return false;
  return ![...links.values()].some(
    ({ value, score }) =>
      value.kind === 'identifier' && isOverlapping(value, date) && score >= link.score,
  );
}

function endsValidityRange(date: DateValue, links: Map<Value, Link>): boolean {
  return [...links.values()].some(
    ({ label, value }) =>
      value.kind === 'date' &&
      describesValidity(label) &&
      RANGE_CONNECTOR_PATTERN.test(getTextBetween(value, date)?.trim() ?? ''),
  );
}

/**
 * Returns the `abbreviatedDates` that a date label fits better than a number label does. A date
 * without a day needs a label that describes the validity.
 */
export function confirmAbbreviatedDates(
  abbreviatedDates: DateValue[],
  labels: Label[],
  values: Value[],
): DateValue[] {
  const dates = removeOverlaps(abbreviatedDates).filter(
    (date) => !values.some((value) => value.kind === 'date' && isOverlapping(value, date)),
  );
  if (dates.length === 0) return [];
  const links = linkLabels(labels, [...values, ...dates]);
  return dates.filter((date) => hasDateLabel(date, links) || endsValidityRange(date, links));
}
