import type { Translate } from '../../../../src/lib/localization/createTranslator';
import {
  getCountryName,
  getRankName,
  joinCaptionParts,
} from '../../../../src/lib/localization/displayNames';
import { formatDateRange } from '../../../../src/lib/localization/formatDateRange';
import type { PlannedContract } from '../../../../src/lib/profile/profile';
import { calculateSeaTime } from '../../../../src/lib/seaService/seaTime';
import type { VoyageSummary } from '../../../../src/lib/seaService/voyage';
import { getVoyageStatus } from '../../../../src/lib/seaService/voyageDates';
import type { AnswerContext, ReplyList } from './reply';

/** Example: "Second Officer · Tanker · Liberia". */
export function describePosition(
  { rank, vesselType, flag }: Pick<PlannedContract, 'rank' | 'vesselType' | 'flag'>,
  t: Translate,
): string {
  return joinCaptionParts([
    rank && getRankName(rank, t),
    vesselType && t(`vesselTypes.${vesselType}`),
    flag && getCountryName(flag, t),
  ]);
}

/** Example: "1 Jan 2025 – 30 Jun 2025 · 181 days". */
export function describeVoyageDates(voyage: VoyageSummary, context: AnswerContext): string {
  const { currentDate, t } = context;
  const { totalDays, servedDays } = calculateSeaTime([voyage], currentDate);
  const status = getVoyageStatus(voyage, currentDate);
  return joinCaptionParts([
    formatDateRange(voyage.signOn, voyage.signOff ?? voyage.plannedSignOff, context),
    status !== 'completed' && t(`voyageStatus.${status}`),
    servedDays < totalDays
      ? t('seaTime.daysOfTotal', { days: servedDays, count: totalDays })
      : t('common.days', { count: totalDays }),
  ]);
}

export function buildVoyageList(
  listName: 'list' | 'byLength' | 'overlaps',
  voyages: readonly VoyageSummary[],
  context: AnswerContext,
): ReplyList {
  const { t } = context;
  return {
    heading: t(`answers.voyages.${listName}`, { count: voyages.length }),
    items: voyages.map((voyage) =>
      t('answers.listItem', {
        name: voyage.vesselName,
        detail: describeVoyageDates(voyage, context),
      }),
    ),
  };
}
