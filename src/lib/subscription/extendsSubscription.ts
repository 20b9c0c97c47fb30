import type { Subscription } from './entitlement';

/** Returns whether `candidate` expires later than `current`, or `current` is absent. */
export function extendsSubscription(
  candidate: Subscription | null,
  current: Subscription | null,
): boolean {
  if (!candidate) return false;
  if (!current) return true;
  if (current.expiresAt === null) return false;
  return candidate.expiresAt === null || candidate.expiresAt > current.expiresAt;
}
