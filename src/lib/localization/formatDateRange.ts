import type { IsoDate } from '../dates/isoDate';
import type { Translator } from './createTranslator';

export function formatDateRange(
  startDate: IsoDate,
  endDate: IsoDate | null,
  { t, formatDate }: Translator,
): string {
  const start = formatDate(startDate);
  if (endDate === null) return t('seaService.fromDate', { date: start });
  return endDate === startDate ? start : t('common.dateRange', { start, end: formatDate(endDate) });
}
