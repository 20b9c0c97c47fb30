import { RANKS_BY_DEPARTMENT, type Rank } from '../../../../src/lib/seaService/ranks';
import { selectCurrentRank } from '../../../../src/lib/seaService/rankSelection';
import type { AnswerContext } from './reply';

const DEPARTMENT_RANK_LISTS: readonly (readonly Rank[])[] = Object.values(RANKS_BY_DEPARTMENT);

/** "Chief" and "cadet" each name several ranks, of which those in the user's department apply. */
export function listNamedRanks({ question, vault, currentDate }: AnswerContext): Rank[] {
  const { ranks } = question.voyageFilter;
  const currentRank = selectCurrentRank(vault, vault.voyages, currentDate) ?? '';
  const departmentRanks = DEPARTMENT_RANK_LISTS.find((rankList) => rankList.includes(currentRank));
  const matchingRanks = ranks.filter((rank) => departmentRanks?.includes(rank));
  return matchingRanks.length > 0 ? matchingRanks : ranks;
}
