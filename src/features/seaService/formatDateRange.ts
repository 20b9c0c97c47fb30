import type { IsoDate } from '../../lib/dates/isoDate';
import type { Translator } from '../../lib/localization/createTranslator';

export function formatDateRange(
  startDate: IsoDate,
  endDate: IsoDate | null,
  { t, formatDate }: Translator,
): string {
  const start = formatDate(startDate);
  if (endDate === null) return t('seaService.fromDate', { date: start });
  return endDate === startDate ? start : t('common.dateRange', { start, end: formatDate(endDate) });
}
