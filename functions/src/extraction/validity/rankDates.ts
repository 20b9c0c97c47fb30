import type { DateCandidate } from './listDateCandidates';

export type RoleWeights = Partial<Record<DateCandidate['role'], number>>;

/** Multiplies each score by the weight of its role, and returns the weighted dates, best first. */
export function rankDates(candidates: DateCandidate[], weights: RoleWeights): DateCandidate[] {
  return candidates
    .map((candidate) => ({ ...candidate, score: candidate.score * (weights[candidate.role] ?? 0) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
}
