import { isConfirmedDocument } from './documentStatus';
import type { VaultDocument } from './vaultDocument';

type FindNext = (document: VaultDocument) => VaultDocument | undefined;

function followLinks(start: VaultDocument, findNext: FindNext, visitedIds: Set<string>) {
  const linkedDocuments: VaultDocument[] = [];
  // Imported records can form a cycle.
  for (let next = findNext(start); next && !visitedIds.has(next.id); next = findNext(next)) {
    visitedIds.add(next.id);
    linkedDocuments.push(next);
  }
  return linkedDocuments;
}

/** Returns the later and earlier versions of `document`, newest first, without `document`. */
export function listOtherVersions(
  documents: readonly VaultDocument[],
  document: VaultDocument,
): VaultDocument[] {
  const documentsById = new Map<string | null, VaultDocument>();
  const successorsById = new Map<string | null, VaultDocument>();
  for (const candidate of documents) {
    documentsById.set(candidate.id, candidate);
    successorsById.set(candidate.predecessorId, candidate);
  }
  const visitedIds = new Set([document.id]);
  return [
    ...followLinks(document, ({ id }) => successorsById.get(id), visitedIds).reverse(),
    ...followLinks(document, ({ predecessorId }) => documentsById.get(predecessorId), visitedIds),
  ];
}

export function findUnconfirmedRenewal(
  documents: readonly VaultDocument[],
  predecessorId: string,
): VaultDocument | undefined {
  return documents.find(
    (document) => document.predecessorId === predecessorId && !isConfirmedDocument(document),
  );
}
