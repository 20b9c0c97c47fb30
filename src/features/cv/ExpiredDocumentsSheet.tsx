import { useTranslator } from '../../i18n/TranslatorContext';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { DocumentWarningList } from '../sharing/DocumentWarningList';

interface ExpiredDocumentsSheetProps {
  documents: readonly VaultDocument[];
  onInclude: () => void;
  onOmit: () => void;
  onClose: () => void;
}

export function ExpiredDocumentsSheet({
  documents,
  onInclude,
  onOmit,
  onClose,
}: ExpiredDocumentsSheetProps) {
  const { t, formatDate } = useTranslator();
  return (
    <Sheet title={t('cv.expired.title', { count: documents.length })} onClose={onClose}>
      <AppText color="muted">{t('cv.expired.message')}</AppText>
      <DocumentWarningList
        documents={documents}
        getWarning={({ expiryDate }) =>
          expiryDate ? t('readiness.reasons.expired', { date: formatDate(expiryDate) }) : ''
        }
      />
      <Button label={t('cv.expired.omit')} onPress={onOmit} />
      <Button label={t('cv.expired.include')} variant="secondary" onPress={onInclude} />
    </Sheet>
  );
}
