import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslator } from '../../i18n/TranslatorContext';
import { toDocumentFields } from '../../lib/documents/documentForm';
import type { DocumentContent, VaultDocument } from '../../lib/documents/vaultDocument';
import { Button } from '../../ui/Button';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { UnsavedChangesGuard } from '../forms/UnsavedChangesGuard';
import { ExtractionStatusBanner } from '../scan/ExtractionStatusBanner';
import { ScanPreview } from '../scan/ScanPreview';
import { DescriptionFields } from './DescriptionFields';
import { DocumentFormNotice } from './DocumentFormNotice';
import { DuplicateBanner } from './DuplicateBanner';
import { RenewalNotice } from './RenewalNotice';
import { ScanDifferencesBanner } from './ScanDifferencesBanner';
import { useDocumentForm } from './useDocumentForm';
import { useDocumentSaving } from './useDocumentSaving';
import { useRenewal } from './useRenewal';
import { ValidityFields } from './ValidityFields';

interface DocumentFormProps {
  /** A stored document, or the content of one that Save creates. */
  document: VaultDocument | DocumentContent;
}

export function DocumentForm({ document }: DocumentFormProps) {
  const { t } = useTranslator();
  const formState = useDocumentForm(document);
  const { form, values, defaultWindowDays, hasUnconfirmedDate } = formState;
  const { isDirty, isSubmitted } = form.formState;
  const renewal = useRenewal(document, values);
  const { predecessorId } = renewal;
  const saveDocument = useDocumentSaving(document);
  const [submitForm, isSaving] = useAsyncAction(
    form.handleSubmit((validValues) =>
      saveDocument({ ...toDocumentFields(validValues, defaultWindowDays), predecessorId }),
    ),
    'errors.saveFailed',
  );
  const isStored = 'id' in document;
  // A renewal often keeps its predecessor's number.
  const isSuggestionAccepted = predecessorId !== document.predecessorId;

  const footer = (
    <>
      <RenewalNotice renewal={renewal} />
      <DocumentFormNotice formState={formState} isSubmitted={isSubmitted} />
      <Button
        label={t('common.save')}
        isDisabled={hasUnconfirmedDate}
        isBusy={isSaving}
        onPress={submitForm}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      {isStored && <ScanPreview document={document} minHeight={120} />}
      {isStored && <ExtractionStatusBanner document={document} />}
      <DescriptionFields formState={formState} />
      <ScanDifferencesBanner
        formState={formState}
        fieldNames={['name', 'category', 'number', 'issuer']}
      />
      {!isSaving && !isSuggestionAccepted && (
        <DuplicateBanner
          documentNumber={values.number ?? ''}
          versionId={isStored ? document.id : document.predecessorId}
        />
      )}
      <ValidityFields formState={formState} />
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isSaving} />
    </ScreenLayout>
  );
}
