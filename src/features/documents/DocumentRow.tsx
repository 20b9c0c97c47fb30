import { memo } from 'react';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getDocumentTitle } from '../../lib/documents/getDocumentTitle';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { joinCaptionParts } from '../../lib/localization/displayNames';
import { ListRow } from '../../ui/ListRow';
import { CATEGORY_ICONS } from './categoryIcons';
import { DocumentStatusPill } from './DocumentStatusPill';

interface DocumentRowProps {
  document: VaultDocument;
  /** Defaults to the number, the expiry date and the state of an unreviewed scan. */
  subtitle?: string;
  warning?: string;
}

const NO_BREAK_SPACE = '\u00a0';

/** Opens the document's detail screen. */
export const DocumentRow = memo(function DocumentRow({
  document,
  subtitle,
  warning,
}: DocumentRowProps) {
  const { t, formatDate } = useTranslator();
  const navigation = useRootNavigation();
  const { number, expiryDate, extractionState } = document;
  return (
    <ListRow
      icon={CATEGORY_ICONS[document.category]}
      title={getDocumentTitle(document, t)}
      subtitle={
        subtitle ??
        joinCaptionParts([
          number,
          expiryDate && formatDate(expiryDate).replaceAll(' ', NO_BREAK_SPACE),
          extractionState !== 'none' && t(`documents.extractionState.${extractionState}`),
        ])
      }
      warning={warning}
      badge={<DocumentStatusPill document={document} />}
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
    />
  );
});
