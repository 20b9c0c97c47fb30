import { addMonthsToDate, countDaysBetween } from '../dates/dateArithmetic';
import type { IsoDate } from '../dates/isoDate';
import { getDocumentTitle } from '../documents/getDocumentTitle';
import type { Translate, Translator } from '../localization/createTranslator';
import { getCountryName } from '../localization/displayNames';
import type { ReadinessContract, ReadinessItem } from './readiness';

/** Returns the requirement's name, or the document's name for an item that has no requirement. */
export function getRequirementTitle(
  item: ReadinessItem,
  { flag }: ReadinessContract,
  t: Translate,
): string {
  if (item.requirementId === null) return getDocumentTitle(item.document, t);
  return t(`readiness.requirements.${item.requirementId}`, { flag: getCountryName(flag ?? '', t) });
}

/** Returns the document's name, or the requirement's name for a missing or dismissed item. */
export function getItemTitle(
  item: ReadinessItem,
  contract: ReadinessContract,
  t: Translate,
): string {
  return item.document && item.status !== 'dismissed'
    ? getDocumentTitle(item.document, t)
    : getRequirementTitle(item, contract, t);
}

/** Returns the reason for the status of `item`. */
export function describeItem(
  { status, document, marginMonths }: ReadinessItem,
  { signOff }: ReadinessContract,
  currentDate: IsoDate,
  { t, formatDate }: Translator,
): string {
  if (status === 'missing' || status === 'unreviewed' || status === 'dismissed') {
    return t(`readiness.reasons.${status}`);
  }
  if (!document?.expiryDate || document.noExpiry) return t('readiness.reasons.noExpiry');

  const date = formatDate(document.expiryDate);
  if (status === 'expiresOnBoard') {
    const count = countDaysBetween(document.expiryDate, signOff);
    return t('readiness.reasons.expiresOnBoard', { date, count });
  }
  if (status === 'withinMargin') {
    const marginEnd = formatDate(addMonthsToDate(signOff, marginMonths));
    return t('readiness.reasons.withinMargin', { date, marginEnd });
  }
  const isExpired = document.expiryDate < currentDate;
  return t(isExpired ? 'readiness.reasons.expired' : 'readiness.reasons.expires', { date });
}
