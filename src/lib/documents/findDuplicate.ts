import { listOtherVersions } from './renewalHistory';
import { toComparableText } from './searchDocuments';
import type { VaultDocument } from './vaultDocument';

/**
 * Returns a document that has `documentNumber`. A renewal often keeps its number, so the document
 * `versionId` and its other versions are excluded.
 */
export function findDuplicate(
  documents: readonly VaultDocument[],
  documentNumber: string,
  versionId: string | null,
): VaultDocument | undefined {
  const comparableNumber = toComparableText(documentNumber);
  if (comparableNumber === '') return undefined;
  const version = documents.find(({ id }) => id === versionId);
  const versions = new Set(version && [version, ...listOtherVersions(documents, version)]);
  return documents.find(
    (document) =>
      !versions.has(document) && toComparableText(document.number ?? '') === comparableNumber,
  );
}
