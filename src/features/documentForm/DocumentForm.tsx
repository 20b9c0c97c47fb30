import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDocuments } from '../../hooks/useDocuments';
import { useTranslator } from '../../i18n/TranslatorContext';
import { toDocumentFields, type DocumentFormValues } from '../../lib/documents/documentForm';
import { isConfirmedDocument } from '../../lib/documents/documentStatus';
import { suggestPredecessor } from '../../lib/documents/suggestPredecessor';
import type { DocumentContent, VaultDocument } from '../../lib/documents/vaultDocument';
import { Button } from '../../ui/Button';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { UnsavedChangesGuard } from '../forms/UnsavedChangesGuard';
import { ExtractionStatusBanner } from '../scan/ExtractionStatusBanner';
import { ScanPreview } from '../scan/ScanPreview';
import { DescriptionFields } from './DescriptionFields';
import { DocumentFormNotice } from './DocumentFormNotice';
import { DuplicateBanner } from './DuplicateBanner';
import { RenewalDateNotice } from './RenewalDateNotice';
import { RenewalSheet } from './RenewalSheet';
import { ScanDifferencesBanner } from './ScanDifferencesBanner';
import { useDocumentForm } from './useDocumentForm';
import { useDocumentSaving } from './useDocumentSaving';
import { ValidityFields } from './ValidityFields';

interface DocumentFormProps {
  /** A stored document, or the content of one that Save creates. */
  document: VaultDocument | DocumentContent;
}

type PredecessorSelection = Pick<DocumentContent, 'predecessorId'>;

export function DocumentForm({ document }: DocumentFormProps) {
  const { t } = useTranslator();
  const formState = useDocumentForm(document);
  const { form, values, defaultWindowDays, hasUnconfirmedDate } = formState;
  const { isDirty, isSubmitted } = form.formState;
  const saveDocument = useDocumentSaving(document);
  const documents = useDocuments();
  const [olderDocument, setOlderDocument] = useState<VaultDocument>();
  const isStored = 'id' in document;
  const isFirstSave = !isConfirmedDocument(document);

  /** `selection` is the result of the renewal sheet, once that has been shown. */
  async function saveValues(validValues: DocumentFormValues, selection?: PredecessorSelection) {
    const fields = toDocumentFields(validValues, defaultWindowDays);
    const { predecessorId } = selection ?? document;
    const canSuggest = isFirstSave && !selection && predecessorId === null;
    const suggestion = canSuggest ? suggestPredecessor(documents, fields) : undefined;
    setOlderDocument(suggestion);
    if (!suggestion) await saveDocument({ ...fields, predecessorId });
  }

  const [submitForm, isSaving] = useAsyncAction(
    (selection?: PredecessorSelection) =>
      form.handleSubmit((validValues) => saveValues(validValues, selection))(),
    'errors.saveFailed',
  );

  const footer = (
    <>
      {isFirstSave && document.predecessorId !== null && (
        <RenewalDateNotice predecessorId={document.predecessorId} values={values} />
      )}
      <DocumentFormNotice formState={formState} isSubmitted={isSubmitted} />
      <Button
        label={t('common.save')}
        isDisabled={hasUnconfirmedDate}
        isBusy={isSaving}
        onPress={() => submitForm()}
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
      {olderDocument && (
        <RenewalSheet
          olderDocument={olderDocument}
          onSelect={(predecessorId) => submitForm({ predecessorId })}
          onClose={() => setOlderDocument(undefined)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isSaving} />
    </ScreenLayout>
  );
}
