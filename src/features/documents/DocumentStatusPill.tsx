import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useTranslator } from '../../i18n/TranslatorContext';
import {
  getDocumentStatus,
  isCurrentDocument,
  type DocumentStatus,
} from '../../lib/documents/documentStatus';
import type { DocumentContent } from '../../lib/documents/vaultDocument';
import type { Tone } from '../../theme/palettes';
import { StatusPill } from '../../ui/StatusPill';

interface DocumentStatusPillProps {
  document: DocumentContent;
}

const STATUS_TONES: Record<DocumentStatus, Tone> = {
  pendingExtraction: 'primary',
  valid: 'success',
  expiring: 'warning',
  expired: 'danger',
  noExpiry: 'neutral',
};

export function DocumentStatusPill({ document }: DocumentStatusPillProps) {
  const { t } = useTranslator();
  const status = getDocumentStatus(document, useCurrentDate());
  if (!isCurrentDocument(document)) {
    return <StatusPill label={t('documents.status.archived')} tone="neutral" />;
  }
  return <StatusPill label={t(`documents.status.${status}`)} tone={STATUS_TONES[status]} />;
}
