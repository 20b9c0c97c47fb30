/** Built-in ranks by department, senior first. */
export const RANKS_BY_DEPARTMENT = {
  deck: [
    'master',
    'chiefOfficer',
    'secondOfficer',
    'thirdOfficer',
    'deckCadet',
    'bosun',
    'pumpman',
    'ableSeafarer',
    'ordinarySeafarer',
  ],
  engine: [
    'chiefEngineer',
    'secondEngineer',
    'thirdEngineer',
    'fourthEngineer',
    'engineCadet',
    'fitter',
    'motorman',
    'oiler',
    'wiper',
  ],
  electroTechnical: ['electroTechnicalOfficer', 'electroTechnicalRating', 'electroTechnicalCadet'],
  catering: ['chiefCook', 'secondCook', 'steward', 'messman'],
} as const;

type Department = keyof typeof RANKS_BY_DEPARTMENT;

export type RankCode = (typeof RANKS_BY_DEPARTMENT)[Department][number];

/** A `RankCode`, or any other rank as the user typed it. */
export type Rank = string;

export const MAX_RANK_LENGTH = 60;

export const RANK_CODES: readonly RankCode[] = Object.values(RANKS_BY_DEPARTMENT).flat();

const RANK_CODE_SET: ReadonlySet<string> = new Set(RANK_CODES);

export function isRankCode(rank: Rank): rank is RankCode {
  return RANK_CODE_SET.has(rank);
}
