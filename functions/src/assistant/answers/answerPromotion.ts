import { getRankName } from '../../../../src/lib/localization/displayNames';
import { calculatePromotionProgress } from '../../../../src/lib/seaService/promotion';
import { isTargetRank } from '../../../../src/lib/seaService/rankRequirements';
import type { Rank } from '../../../../src/lib/seaService/ranks';
import { selectCurrentRank, selectTargetRank } from '../../../../src/lib/seaService/rankSelection';
import { listNamedRanks } from './listNamedRanks';
import { joinSentences, type AnswerContext, type Reply } from './reply';

/** In "from 2/O to C/O", the rank that the user already holds is not the target. */
function resolveTargetRank(context: AnswerContext): Rank | null {
  const { vault, currentDate } = context;
  const currentRank = selectCurrentRank(vault, vault.voyages, currentDate);
  const defaultRank = selectTargetRank(vault, vault.voyages, currentDate);
  const namedRanks = listNamedRanks(context).filter((rank) => rank !== currentRank);
  return namedRanks.find((rank) => rank === defaultRank) ?? namedRanks.at(-1) ?? defaultRank;
}

export function answerPromotion(context: AnswerContext): Reply {
  const { vault, currentDate, t, formatDate } = context;
  const targetRank = resolveTargetRank(context);
  if (targetRank === null) return [t('answers.promotion.noTarget')];
  const rank = getRankName(targetRank, t);
  if (!isTargetRank(targetRank)) return [t('answers.promotion.noRequirement', { rank })];

  const { regulation, nearestRoute } = calculatePromotionProgress(
    targetRank,
    vault.voyages,
    currentDate,
  );
  const { countedDays, requiredDays, remainingDays, projectedDays, completionDate } = nearestRoute;
  const completion = projectedDays === requiredDays ? 'reachedOnContract' : 'reachedIfExtended';
  return [
    joinSentences(
      t('answers.promotion.progress', { rank, days: countedDays, required: requiredDays }),
      remainingDays === 0
        ? t('promotion.complete')
        : t('answers.promotion.remaining', { count: remainingDays }),
      completionDate && t(`promotion.${completion}`, { date: formatDate(completionDate) }),
    ),
    regulation ? t('promotion.regulationNote', { regulation }) : t('promotion.companyNote'),
  ];
}
