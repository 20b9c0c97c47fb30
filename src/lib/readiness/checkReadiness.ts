import { compareDates } from '../dates/isoDate';
import { isConfirmedDocument } from '../documents/documentStatus';
import type { RequirementOverrides } from '../profile/profile';
import { classifyDocuments } from './classifyDocuments';
import { resolveDocumentLinks } from './documentLinks';
import { createDocumentItem, listAdditionalItems } from './listAdditionalItems';
import { matchRequirements } from './matchRequirements';
import {
  isDismissible,
  READINESS_STATUSES,
  type ReadinessContract,
  type ReadinessDocument,
  type ReadinessItem,
  type ReadinessReport,
  type ReadinessStatus,
  type ReadinessVerdict,
} from './readiness';

const BLOCKING_STATUSES: ReadinessStatus[] = ['renewBeforeSignOn', 'expiresOnBoard', 'missing'];
const WARNING_STATUSES: ReadinessStatus[] = ['withinMargin', 'unreviewed'];

/** Retains one item per status for a document that meets several requirements. */
function removeDuplicateItems<Item extends ReadinessItem>(items: readonly Item[]): Item[] {
  return items.filter(
    (item) =>
      item.document === null ||
      item ===
        items.find(({ document, status }) => document === item.document && status === item.status),
  );
}

function compareItems(first: ReadinessItem, second: ReadinessItem): number {
  return (
    READINESS_STATUSES.indexOf(first.status) - READINESS_STATUSES.indexOf(second.status) ||
    compareDates(first.document?.expiryDate ?? '', second.document?.expiryDate ?? '')
  );
}

function getVerdict(blockingCount: number, warningCount: number): ReadinessVerdict {
  if (blockingCount > 0) return 'notReady';
  return warningCount > 0 ? 'needsAttention' : 'ready';
}

/** Compares `documents` with what `contract` requires. Archived documents are ignored. */
export function checkReadiness<Document extends ReadinessDocument>(
  documents: readonly Document[],
  contract: ReadinessContract,
  { dismissedRequirementIds = [], linkedDocumentIds = {} }: Partial<RequirementOverrides> = {},
): ReadinessReport<Document> {
  const dismissedIds = new Set(dismissedRequirementIds);
  function applyDismissal(item: ReadinessItem<Document>): ReadinessItem<Document> {
    return dismissedIds.has(item.id) && isDismissible(item)
      ? { ...item, status: 'dismissed' }
      : item;
  }

  const currentDocuments = documents.filter((document) => !document.archivedAt);
  const classifiedDocuments = classifyDocuments(currentDocuments.filter(isConfirmedDocument));
  const input = {
    classifiedDocuments,
    contract,
    linkedDocumentIds: resolveDocumentLinks(documents, linkedDocumentIds),
  };
  const matches = matchRequirements(input);

  const items = [
    ...removeDuplicateItems(matches.map(({ item }) => applyDismissal(item))),
    ...listAdditionalItems(input, matches).map(applyDismissal),
    ...currentDocuments
      .filter((document) => !isConfirmedDocument(document))
      .map((document) => createDocumentItem(document, contract)),
  ].sort(compareItems);

  const blockingCount = items.filter(({ status }) => BLOCKING_STATUSES.includes(status)).length;
  const warningCount = items.filter(({ status }) => WARNING_STATUSES.includes(status)).length;
  return { verdict: getVerdict(blockingCount, warningCount), blockingCount, warningCount, items };
}
