import type { DocumentFields } from './documentFields';
import { partitionByExpiry } from './documentLists';
import { toComparableText } from './searchDocuments';
import type { VaultDocument } from './vaultDocument';

/** Returns the current document with `name` that expires last before `expiryDate`. */
export function suggestPredecessor(
  documents: readonly VaultDocument[],
  { name, expiryDate }: Pick<DocumentFields, 'name' | 'expiryDate'>,
): VaultDocument | undefined {
  if (expiryDate === null) return undefined;
  const comparableName = toComparableText(name);
  const matchingDocuments = documents.filter(
    (document) => toComparableText(document.name) === comparableName,
  );
  return partitionByExpiry(matchingDocuments, expiryDate).expiredDocuments.at(-1);
}
