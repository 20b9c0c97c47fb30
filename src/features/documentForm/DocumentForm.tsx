import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslator } from '../../i18n/TranslatorContext';
import { documentFormSchema, toDocumentFields } from '../../lib/documents/documentForm';
import type { DocumentContent, VaultDocument } from '../../lib/documents/vaultDocument';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { UnsavedChangesGuard } from '../forms/UnsavedChangesGuard';
import { ExtractionStatusBanner } from '../scan/ExtractionStatusBanner';
import { ScanPreview } from '../scan/ScanPreview';
import { DescriptionFields } from './DescriptionFields';
import { DuplicateBanner } from './DuplicateBanner';
import { ScanDifferencesBanner } from './ScanDifferencesBanner';
import { useDocumentForm } from './useDocumentForm';
import { useDocumentSaving } from './useDocumentSaving';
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
  const saveDocument = useDocumentSaving(document);
  const [submitForm, isSaving] = useAsyncAction(
    form.handleSubmit((validValues) =>
      saveDocument(toDocumentFields(validValues, defaultWindowDays)),
    ),
    'errors.saveFailed',
  );
  const isStored = 'id' in document;

  // On a small screen the field that prevents the save can be scrolled out of view.
  const footer = (
    <>
      {hasUnconfirmedDate && (
        <AppText variant="caption" color="warning">
          {t('review.confirmDates')}
        </AppText>
      )}
      {isSubmitted && !documentFormSchema.isValidSync(values) && (
        <AppText variant="caption" color="danger">
          {t('documentForm.fixFields')}
        </AppText>
      )}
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
      {!isSaving && (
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
