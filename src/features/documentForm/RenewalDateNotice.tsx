import { useDocument } from '../../hooks/useDocuments';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { DocumentFormValues } from '../../lib/documents/documentForm';
import { AppText } from '../../ui/AppText';

interface RenewalDateNoticeProps {
  predecessorId: string;
  values: DocumentFormValues;
}

/** Warns of a renewal that does not extend the validity of its predecessor. */
export function RenewalDateNotice({ predecessorId, values }: RenewalDateNoticeProps) {
  const { t, formatDate } = useTranslator();
  const oldExpiryDate = useDocument(predecessorId)?.expiryDate;
  const newExpiryDate = values.noExpiry ? null : values.expiryDate;
  if (!oldExpiryDate || !newExpiryDate || newExpiryDate > oldExpiryDate) return null;
  return (
    <AppText variant="caption" color="warning">
      {t('documentForm.renewalNotLater', { date: formatDate(oldExpiryDate) })}
    </AppText>
  );
}
