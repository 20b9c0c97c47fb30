import { isConfirmedDocument } from '../documents/documentStatus';
import type { RequirementOverrides } from '../profile/profile';
import type { ReadinessDocument } from './readiness';

export type DocumentLinks = RequirementOverrides['linkedDocumentIds'];

/**
 * Redirects each link to the latest renewal of its document. Omits a link whose document was
 * deleted, is unreviewed, or was archived without a successor.
 */
export function resolveDocumentLinks(
  documents: readonly ReadinessDocument[],
  links: DocumentLinks,
): Record<string, string> {
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  const successorsById = new Map(documents.map((document) => [document.predecessorId, document]));

  function findLatestRenewal(documentId: string): ReadinessDocument | undefined {
    const visitedDocuments = new Set<ReadinessDocument>();
    let document = documentsById.get(documentId) ?? successorsById.get(documentId);
    while (document?.archivedAt) {
      if (visitedDocuments.has(document)) return undefined;
      visitedDocuments.add(document);
      document = successorsById.get(document.id);
    }
    return document;
  }

  const resolvedLinks: Record<string, string> = {};
  for (const [itemId, documentId] of Object.entries(links)) {
    const document = documentId ? findLatestRenewal(documentId) : undefined;
    if (document?.id && isConfirmedDocument(document)) resolvedLinks[itemId] = document.id;
  }
  return resolvedLinks;
}
