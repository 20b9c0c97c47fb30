import { findOverlappingVoyages } from '../../../../src/lib/seaService/overlaps';
import { sortVoyagesNewestFirst } from '../../../../src/lib/seaService/voyageDates';
import { buildVoyageList } from './describeVoyage';
import type { AnswerContext, Reply } from './reply';

export function answerOverlaps(context: AnswerContext): Reply {
  const { vault, currentDate, t } = context;
  const voyages = sortVoyagesNewestFirst([...findOverlappingVoyages(vault.voyages, currentDate)]);
  if (voyages.length === 0) return [t('answers.voyages.noOverlaps')];
  return [buildVoyageList('overlaps', voyages, context), t('answers.voyages.overlapNote')];
}
