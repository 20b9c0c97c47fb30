import { useTranslator } from '../../i18n/TranslatorContext';
import { documentFormSchema } from '../../lib/documents/documentForm';
import { listDifferingFields } from '../../lib/documents/extractionReview';
import { AppText } from '../../ui/AppText';
import { InvalidFormNotice } from '../forms/InvalidFormNotice';
import type { DocumentFormState } from './useDocumentForm';

interface DocumentFormNoticeProps {
  formState: DocumentFormState;
  isSubmitted: boolean;
}

const EXPIRY_FIELDS = ['expiryDate', 'noExpiry'] as const;

function isExpiryUncertain({ values, result, getWarning }: DocumentFormState): boolean {
  const differingFields = result ? listDifferingFields(values, result) : [];
  return EXPIRY_FIELDS.some(
    (name) => getWarning(name) !== undefined || differingFields.includes(name),
  );
}

/** Shown beside Save, because the field concerned can be scrolled out of view. */
export function DocumentFormNotice({ formState, isSubmitted }: DocumentFormNoticeProps) {
  const { t } = useTranslator();
  const { values, hasUnconfirmedDate } = formState;
  if (isSubmitted && !documentFormSchema.isValidSync(values)) return <InvalidFormNotice />;
  if (!hasUnconfirmedDate && !isExpiryUncertain(formState)) return null;
  return (
    <AppText variant="caption" color="warning">
      {t(hasUnconfirmedDate ? 'review.confirmDates' : 'review.checkExpiry')}
    </AppText>
  );
}
