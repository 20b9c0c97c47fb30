import { isRankCode, RANKS_BY_DEPARTMENT, type Rank, type RankCode } from './ranks';

/** `months` of service in any combination of `ranks`. */
export interface ServiceCondition {
  ranks: readonly RankCode[];
  months: number;
}

/** The first condition is the total service; any other is a part of that total. */
export type PromotionRoute = readonly [ServiceCondition, ...ServiceCondition[]];

export interface RankRequirement {
  /** The STCW regulation, or `null` for a promotion that the company alone decides. */
  regulation: string | null;
  /** The first route is the usual one. */
  routes: readonly [PromotionRoute, ...PromotionRoute[]];
}

const DECK_WATCH_OFFICERS = ['thirdOfficer', 'secondOfficer', 'chiefOfficer'] as const;
const WATCH_ENGINEERS = ['fourthEngineer', 'thirdEngineer', 'secondEngineer'] as const;
const DECK_RANKS = RANKS_BY_DEPARTMENT.deck;
const ENGINE_RANKS = RANKS_BY_DEPARTMENT.engine;
const ENGINE_ROOM_RANKS = [...ENGINE_RANKS, ...RANKS_BY_DEPARTMENT.electroTechnical];

export const RANK_REQUIREMENTS = {
  master: {
    regulation: 'II/2',
    routes: [
      [{ ranks: DECK_WATCH_OFFICERS, months: 36 }],
      [
        { ranks: DECK_WATCH_OFFICERS, months: 24 },
        { ranks: ['chiefOfficer'], months: 12 },
      ],
    ],
  },
  chiefOfficer: { regulation: 'II/2', routes: [[{ ranks: DECK_WATCH_OFFICERS, months: 12 }]] },
  secondOfficer: { regulation: null, routes: [[{ ranks: DECK_WATCH_OFFICERS, months: 12 }]] },
  thirdOfficer: {
    regulation: 'II/1',
    routes: [[{ ranks: ['deckCadet'], months: 12 }], [{ ranks: DECK_RANKS, months: 36 }]],
  },
  ableSeafarer: { regulation: 'II/5', routes: [[{ ranks: DECK_RANKS, months: 18 }]] },
  chiefEngineer: {
    regulation: 'III/2',
    routes: [
      [{ ranks: WATCH_ENGINEERS, months: 36 }],
      [
        { ranks: WATCH_ENGINEERS, months: 24 },
        { ranks: ['secondEngineer'], months: 12 },
      ],
    ],
  },
  secondEngineer: { regulation: 'III/2', routes: [[{ ranks: WATCH_ENGINEERS, months: 12 }]] },
  thirdEngineer: { regulation: null, routes: [[{ ranks: WATCH_ENGINEERS, months: 12 }]] },
  fourthEngineer: {
    regulation: 'III/1',
    routes: [[{ ranks: ['engineCadet'], months: 12 }], [{ ranks: ENGINE_RANKS, months: 36 }]],
  },
  motorman: { regulation: 'III/5', routes: [[{ ranks: ENGINE_RANKS, months: 12 }]] },
  oiler: { regulation: 'III/4', routes: [[{ ranks: ENGINE_RANKS, months: 6 }]] },
  electroTechnicalOfficer: {
    regulation: 'III/6',
    routes: [
      [{ ranks: ['electroTechnicalCadet'], months: 12 }],
      [{ ranks: ENGINE_ROOM_RANKS, months: 36 }],
    ],
  },
  electroTechnicalRating: {
    regulation: 'III/7',
    routes: [[{ ranks: ENGINE_ROOM_RANKS, months: 12 }]],
  },
} satisfies Partial<Record<RankCode, RankRequirement>>;

export type TargetRank = keyof typeof RANK_REQUIREMENTS;

export const TARGET_RANKS = Object.keys(RANK_REQUIREMENTS) as readonly TargetRank[];

const NEXT_RANKS: Partial<Record<RankCode, TargetRank>> = {
  chiefOfficer: 'master',
  secondOfficer: 'chiefOfficer',
  thirdOfficer: 'secondOfficer',
  deckCadet: 'thirdOfficer',
  bosun: 'thirdOfficer',
  pumpman: 'thirdOfficer',
  ableSeafarer: 'thirdOfficer',
  ordinarySeafarer: 'ableSeafarer',
  secondEngineer: 'chiefEngineer',
  thirdEngineer: 'secondEngineer',
  fourthEngineer: 'thirdEngineer',
  engineCadet: 'fourthEngineer',
  fitter: 'fourthEngineer',
  motorman: 'fourthEngineer',
  oiler: 'motorman',
  wiper: 'oiler',
  electroTechnicalRating: 'electroTechnicalOfficer',
  electroTechnicalCadet: 'electroTechnicalOfficer',
};

export function isTargetRank(rank: Rank | null): rank is TargetRank {
  return TARGET_RANKS.some((targetRank) => targetRank === rank);
}

/** Returns `null` for the top rank of a department, a catering rank or a typed rank. */
export function getNextRank(rank: Rank | null): TargetRank | null {
  return rank !== null && isRankCode(rank) ? (NEXT_RANKS[rank] ?? null) : null;
}
