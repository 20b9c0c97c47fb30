import { addDaysToDate } from '../dates/dateArithmetic';
import type { IsoDate } from '../dates/isoDate';
import { calculateContractCountdown } from './contractCountdown';
import {
  RANK_REQUIREMENTS,
  type PromotionRoute,
  type RankRequirement,
  type ServiceCondition,
  type TargetRank,
} from './rankRequirements';
import { calculateSeaTime, DAYS_PER_MONTH } from './seaTime';
import type { VoyageSummary } from './voyage';
import { findActiveVoyage, getVoyageStatus } from './voyageDates';

interface ConditionProgress extends ServiceCondition {
  requiredDays: number;
  /** May exceed `requiredDays`. */
  servedDays: number;
}

export interface RouteProgress {
  conditions: ConditionProgress[];
  requiredDays: number;
  /** `requiredDays` minus `remainingDays`. */
  countedDays: number;
  /** The fewest further days that satisfy every condition. */
  remainingDays: number;
  /** `countedDays` at the active voyage's planned sign-off. */
  projectedDays: number;
  /**
   * The date on which staying on board completes the route, which may be after the planned
   * sign-off. `null` when the route is complete or the active voyage cannot complete it.
   */
  completionDate: IsoDate | null;
}

export interface PromotionProgress {
  targetRank: TargetRank;
  regulation: string | null;
  nearestRoute: RouteProgress;
  otherRoutes: RouteProgress[];
}

function isQualifyingVoyage(voyage: VoyageSummary | null, { ranks }: ServiceCondition): boolean {
  return ranks.some((rank) => rank === voyage?.rank);
}

/** Returns the days that remain after `additionalDays` more on `currentVoyage`. */
function countRemainingDays(
  conditions: readonly ConditionProgress[],
  currentVoyage: VoyageSummary | null,
  additionalDays: number,
): number {
  const remainingDayCounts = conditions.map((condition) => {
    const qualifyingDays = isQualifyingVoyage(currentVoyage, condition) ? additionalDays : 0;
    return condition.requiredDays - condition.servedDays - qualifyingDays;
  });
  return Math.max(0, ...remainingDayCounts);
}

function calculateRouteProgress(
  route: PromotionRoute,
  voyages: readonly VoyageSummary[],
  currentDate: IsoDate,
): RouteProgress {
  const conditions = route.map((condition) => {
    const qualifyingVoyages = voyages.filter((voyage) => isQualifyingVoyage(voyage, condition));
    const { servedDays } = calculateSeaTime(qualifyingVoyages, currentDate);
    return { ...condition, requiredDays: condition.months * DAYS_PER_MONTH, servedDays };
  });
  const activeVoyage = findActiveVoyage(voyages, currentDate);
  // An overdue voyage may have ended, so it supports no projection.
  const currentVoyage =
    activeVoyage && getVoyageStatus(activeVoyage, currentDate) === 'onBoard' ? activeVoyage : null;
  const countdown = currentVoyage && calculateContractCountdown(currentVoyage, currentDate);
  const contractDays = countdown?.remainingDays ?? 0;

  const requiredDays = route[0].months * DAYS_PER_MONTH;
  const remainingDays = countRemainingDays(conditions, currentVoyage, 0);
  const isCompletableOnBoard =
    remainingDays > 0 && countRemainingDays(conditions, currentVoyage, remainingDays) === 0;
  return {
    conditions,
    requiredDays,
    countedDays: requiredDays - remainingDays,
    remainingDays,
    projectedDays: requiredDays - countRemainingDays(conditions, currentVoyage, contractDays),
    completionDate: isCompletableOnBoard ? addDaysToDate(currentDate, remainingDays) : null,
  };
}

function isRouteStarted({ conditions }: RouteProgress): boolean {
  return conditions.every((condition) => condition.servedDays > 0);
}

// A started route takes precedence: the cadet route is short, but it is not open to a rating.
function selectNearerRoute(firstRoute: RouteProgress, secondRoute: RouteProgress): RouteProgress {
  if (!isRouteStarted(secondRoute)) return firstRoute;
  if (!isRouteStarted(firstRoute)) return secondRoute;
  return secondRoute.remainingDays < firstRoute.remainingDays ? secondRoute : firstRoute;
}

/** Counts served days only. */
export function calculatePromotionProgress(
  targetRank: TargetRank,
  voyages: readonly VoyageSummary[],
  currentDate: IsoDate,
): PromotionProgress {
  const requirement: RankRequirement = RANK_REQUIREMENTS[targetRank];
  const routes = requirement.routes.map((route) =>
    calculateRouteProgress(route, voyages, currentDate),
  );
  const nearestRoute = routes.reduce(selectNearerRoute);
  const otherRoutes = routes.filter((route) => route !== nearestRoute);
  return { targetRank, regulation: requirement.regulation, nearestRoute, otherRoutes };
}
