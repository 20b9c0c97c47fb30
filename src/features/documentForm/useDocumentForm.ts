import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { IsoDate } from '../../lib/dates/isoDate';
import {
  documentFormSchema,
  toDocumentFields,
  toDocumentFormValues,
  type DocumentFormValues,
} from '../../lib/documents/documentForm';
import {
  fillBlankFields,
  hasUncertainValue,
  type DateFieldName,
  type ExtractedFieldName,
} from '../../lib/documents/extractionReview';
import { getScanKey, type DocumentContent } from '../../lib/documents/vaultDocument';

/** The form's state. An extraction result fills the blank fields whenever it arrives. */
export function useDocumentForm(document: DocumentContent) {
  const { t } = useTranslator();
  const { extractionResult: result, issueDate, expiryDate } = document;
  const defaultWindowDays = useVaultStore(
    'records',
    (state) => state.profile.defaultAlertWindowDays,
  );
  const storedValues = toDocumentFormValues(document, defaultWindowDays);
  const form = useForm({
    resolver: yupResolver(documentFormSchema),
    defaultValues: result ? fillBlankFields(storedValues, result.fields) : storedValues,
  });
  const { control, formState } = form;
  const values = useWatch({ control, compute: (allValues: DocumentFormValues) => allValues });
  // The dates that the user saved earlier or selected here, as opposed to prefilled ones.
  const [selectedDates, setSelectedDates] = useState({ issueDate, expiryDate });
  const changeOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  const prefillFields = useEffectEvent(() => {
    if (!result) return;
    const filledValues = fillBlankFields(form.getValues(), result.fields);
    form.reset(filledValues, { keepDefaultValues: formState.isDirty, keepFieldsRef: true });
  });
  // A sync replaces `result` with an equal object, which must not refill a cleared field.
  const extractedScanKey = result && getScanKey(document);
  useEffect(() => prefillFields(), [extractedScanKey]);

  function selectDate(fieldName: DateFieldName, date: IsoDate | null) {
    setSelectedDates({ ...selectedDates, [fieldName]: date });
    form.setValue(fieldName, date, changeOptions);
    if (formState.isSubmitted) void form.trigger('expiryDate');
  }

  /** An accepted date that is ambiguous still needs `selectDate`. */
  function acceptExtractedValue(fieldName: ExtractedFieldName) {
    if (!result) return;
    if (fieldName === 'expiryDate') form.setValue('noExpiry', false, changeOptions);
    form.setValue(fieldName, result.fields[fieldName], changeOptions);
  }

  function getWarning(fieldName: ExtractedFieldName): string | undefined {
    if (!result) return undefined;
    if (fieldName === 'expiryDate' && values.expiryDate === null) return t('review.expiryNotFound');
    const isDate = fieldName === 'issueDate' || fieldName === 'expiryDate';
    if (isDate && values[fieldName] === selectedDates[fieldName]) return undefined;
    return hasUncertainValue(values, result, fieldName) ? t('review.checkValue') : undefined;
  }

  const ambiguousDates = (result?.ambiguousFields ?? []).filter(
    ({ field }) => field === 'issueDate' || !values.noExpiry,
  );

  return {
    form,
    values,
    result,
    defaultWindowDays,
    alertWindowDays: toDocumentFields(values, defaultWindowDays).alertWindowDays,
    selectedDates,
    ambiguousDates,
    hasUnconfirmedDate: ambiguousDates.some(({ field }) => values[field] !== selectedDates[field]),
    selectDate,
    acceptExtractedValue,
    getWarning,
  };
}

export type DocumentFormState = ReturnType<typeof useDocumentForm>;
