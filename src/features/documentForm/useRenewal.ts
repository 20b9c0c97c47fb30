import { useDeferredValue, useMemo, useState } from 'react';

import { useDocuments } from '../../hooks/useDocuments';
import type { DocumentFormValues } from '../../lib/documents/documentForm';
import { isConfirmedDocument } from '../../lib/documents/documentStatus';
import { suggestPredecessor } from '../../lib/documents/suggestPredecessor';
import type { DocumentContent } from '../../lib/documents/vaultDocument';

/** Determines which document the form's first save replaces, if any. */
export function useRenewal(document: DocumentContent, values: DocumentFormValues) {
  const documents = useDocuments();
  const [acceptedId, setAcceptedId] = useState<string | null>(null);
  const name = useDeferredValue(values.name);
  const newExpiryDate = isConfirmedDocument(document) || values.noExpiry ? null : values.expiryDate;
  const hasPredecessor = document.predecessorId !== null;

  const suggestion = useMemo(
    () =>
      newExpiryDate && !hasPredecessor
        ? suggestPredecessor(documents, name, newExpiryDate)
        : undefined,
    [documents, hasPredecessor, name, newExpiryDate],
  );
  const predecessorId = suggestion?.id === acceptedId ? acceptedId : document.predecessorId;
  const predecessor = documents.find(({ id }) => id === predecessorId);

  return { predecessorId, predecessor, newExpiryDate, suggestion, setAcceptedId };
}

export type Renewal = ReturnType<typeof useRenewal>;
