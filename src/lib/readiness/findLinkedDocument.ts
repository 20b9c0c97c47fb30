import { isConfirmedDocument } from '../documents/documentStatus';
import type { ReadinessDocument } from './readiness';

/**
 * Returns the document `documentId`, or its latest renewal. Returns `null` when that document was
 * deleted, is unreviewed, or was archived without a successor.
 */
export function findLinkedDocument<Document extends ReadinessDocument>(
  documents: readonly Document[],
  documentId: string,
): Document | null {
  const successors = new Map(documents.map((document) => [document.predecessorId, document]));
  let document = documents.find(({ id }) => id === documentId) ?? successors.get(documentId);
  while (document?.archivedAt) {
    const { id } = document;
    document = successors.get(id);
    // Deleting the visited entry terminates the loop on a cyclic history.
    successors.delete(id);
  }
  return document && isConfirmedDocument(document) ? document : null;
}
