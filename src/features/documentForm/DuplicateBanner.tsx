import { useDeferredValue, useMemo } from 'react';

import { useDocuments } from '../../hooks/useDocuments';
import { useTranslator } from '../../i18n/TranslatorContext';
import { findDuplicate } from '../../lib/documents/findDuplicate';
import { Banner } from '../../ui/Banner';

interface DuplicateBannerProps {
  documentNumber: string;
  /** The edited document, or the one that an unsaved renewal replaces. */
  versionId: string | null;
}

export function DuplicateBanner({ documentNumber, versionId }: DuplicateBannerProps) {
  const { t } = useTranslator();
  const documents = useDocuments();
  const deferredNumber = useDeferredValue(documentNumber);
  const duplicate = useMemo(
    () => findDuplicate(documents, deferredNumber, versionId),
    [documents, deferredNumber, versionId],
  );
  if (!duplicate) return null;
  return (
    <Banner
      tone="warning"
      icon="content-copy"
      message={t('documentForm.duplicate', { name: duplicate.name })}
    />
  );
}
