import type { IsoDate } from '../dates/isoDate';
import type { DocumentFields } from '../documents/documentFields';
import type { VaultDocument } from '../documents/vaultDocument';
import type { PlannedContract } from '../profile/profile';
import type { RequirementId } from './requirements';

/** A vault document, or the plain fields that the assistant receives. */
export type ReadinessDocument = DocumentFields &
  Partial<Pick<VaultDocument, 'id' | 'archivedAt' | 'predecessorId'>>;

export interface ReadinessContract extends Omit<PlannedContract, 'contractMonths'> {
  signOff: IsoDate;
}

/** In display order. */
export const READINESS_STATUSES = [
  'renewBeforeSignOn',
  'expiresOnBoard',
  'missing',
  'withinMargin',
  'unreviewed',
  'covered',
  'dismissed',
] as const;

export type ReadinessStatus = (typeof READINESS_STATUSES)[number];

interface ReadinessItemState {
  /** The id under which `RequirementOverrides` dismisses this item or links a document to it. */
  id: string;
  status: ReadinessStatus;
  /** The validity that is expected after sign-off. */
  marginMonths: number;
}

/** A requirement with its best document, or a held document that meets no requirement. */
export type ReadinessItem<Document = ReadinessDocument> = ReadinessItemState &
  (
    | { requirementId: RequirementId; document: Document | null }
    | { requirementId: null; document: Document }
  );

/** `needsAttention`: nothing blocks the sign-on, but an item is `withinMargin` or `unreviewed`. */
export type ReadinessVerdict = 'ready' | 'needsAttention' | 'notReady';

export interface ReadinessReport<Document = ReadinessDocument> {
  verdict: ReadinessVerdict;
  /** The number of `renewBeforeSignOn`, `expiresOnBoard` and `missing` items. */
  blockingCount: number;
  /** The number of `withinMargin` and `unreviewed` items. */
  warningCount: number;
  /** Ordered by `READINESS_STATUSES`, then by expiry date. */
  items: ReadinessItem<Document>[];
}

/** Nobody can join a ship without a medical certificate, so an empty vault is never `ready`. */
export function isDismissible({ requirementId }: ReadinessItem): boolean {
  return requirementId !== 'medical';
}

/** A document is valid through its expiry date. */
export function getValidityStatus(
  { expiryDate, noExpiry }: DocumentFields,
  { signOn, signOff }: ReadinessContract,
  marginEnd: IsoDate = signOff,
): ReadinessStatus {
  if (noExpiry) return 'covered';
  if (expiryDate === null) return 'unreviewed';
  if (expiryDate < signOn) return 'renewBeforeSignOn';
  if (expiryDate < signOff) return 'expiresOnBoard';
  return expiryDate < marginEnd ? 'withinMargin' : 'covered';
}
