import type { DocumentFields } from '../../../../src/lib/documents/documentFields';
import { hasExpiryDate } from '../../../../src/lib/documents/documentStatus';
import { classifyDocuments } from '../../../../src/lib/readiness/classifyDocuments';
import { getEquivalenceKey } from '../../../../src/lib/readiness/listAdditionalItems';

/** Returns the `documents` that expire before another one of the same type. */
export function findSupersededDocuments(documents: readonly DocumentFields[]): Set<DocumentFields> {
  const latestExpiryDates = new Map<string, string>();
  const supersededDocuments = new Set<DocumentFields>();
  // classifyDocuments returns the latest expiry date first.
  for (const classifiedDocument of classifyDocuments(documents.filter(hasExpiryDate))) {
    const { document } = classifiedDocument;
    const key = getEquivalenceKey(classifiedDocument);
    const latestExpiryDate = latestExpiryDates.get(key) ?? document.expiryDate;
    latestExpiryDates.set(key, latestExpiryDate);
    if (document.expiryDate < latestExpiryDate) supersededDocuments.add(document);
  }
  return supersededDocuments;
}
