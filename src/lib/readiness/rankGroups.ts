import { RANKS_BY_DEPARTMENT, type RankCode } from '../seaService/ranks';

type RankGroup = readonly RankCode[];

export const SENIOR_DECK_OFFICERS: RankGroup = ['master', 'chiefOfficer'];
export const DECK_OFFICERS: RankGroup = [...SENIOR_DECK_OFFICERS, 'secondOfficer', 'thirdOfficer'];

const SENIOR_ENGINEERS: RankGroup = ['chiefEngineer', 'secondEngineer'];
export const ENGINEERS: RankGroup = [...SENIOR_ENGINEERS, 'thirdEngineer', 'fourthEngineer'];

export const SENIOR_OFFICERS: RankGroup = [...SENIOR_DECK_OFFICERS, ...SENIOR_ENGINEERS];
export const OFFICERS: RankGroup = [...DECK_OFFICERS, ...ENGINEERS, 'electroTechnicalOfficer'];

export const NON_CATERING_RANKS: RankGroup = [
  ...RANKS_BY_DEPARTMENT.deck,
  ...RANKS_BY_DEPARTMENT.engine,
  ...RANKS_BY_DEPARTMENT.electroTechnical,
];
