import { useLayoutEffect } from 'react';

import { useDocument } from '../../hooks/useDocuments';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { ScanTarget } from '../../store/scanDraftStore';

/** Names the renewed or rescanned document in the header. */
export function useScanTitle(target: ScanTarget): void {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const title = useDocument(target?.documentId)?.name || t('screenTitles.scan');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
