import {
  CONFIDENCE_THRESHOLD,
  type AmbiguousField,
  type ExtractedFields,
  type ExtractionFailureReason,
  type ExtractionResult,
} from '../callables/extractDocument';
import { normalizeForSearch } from '../text/normalizeText';
import type { DocumentFormValues } from './documentForm';
import type { DocumentContent } from './vaultDocument';

export type ExtractedFieldName = keyof ExtractedFields;

export type DateFieldName = AmbiguousField['field'];

const VALUE_FIELDS = ['name', 'category', 'number', 'issuer', 'issueDate', 'expiryDate'] as const;

function isBlank(text: string | null): boolean {
  return text === null || text.trim() === '';
}

/** An extracted value never replaces an entered one. `expiryDate` and `noExpiry` count as one. */
export function fillBlankFields(
  values: DocumentFormValues,
  extracted: ExtractedFields,
): DocumentFormValues {
  const hasValidity = values.noExpiry || values.expiryDate !== null;
  return {
    ...values,
    name: isBlank(values.name) ? (extracted.name ?? '') : values.name,
    category: values.category ?? extracted.category,
    number: isBlank(values.number) ? extracted.number : values.number,
    issuer: isBlank(values.issuer) ? extracted.issuer : values.issuer,
    issueDate: values.issueDate ?? extracted.issueDate,
    expiryDate: hasValidity ? values.expiryDate : extracted.expiryDate,
    noExpiry: hasValidity ? values.noExpiry : extracted.noExpiry === true,
  };
}

/**
 * Lists the fields whose extracted value differs by more than case and accents. An entered date
 * is not compared with an ambiguous one, because the form offers those candidates separately.
 */
export function listDifferingFields(
  values: DocumentFormValues,
  { fields, ambiguousFields }: ExtractionResult,
): ExtractedFieldName[] {
  const enteredValues = { ...values, expiryDate: values.noExpiry ? null : values.expiryDate };
  const differingFields = VALUE_FIELDS.filter((fieldName) => {
    const extractedValue = fields[fieldName];
    const enteredValue = enteredValues[fieldName]?.trim() ?? '';
    const isAmbiguous = ambiguousFields.some(({ field }) => field === fieldName);
    if (extractedValue === null || (isAmbiguous && enteredValue !== '')) return false;
    return normalizeForSearch(enteredValue) !== normalizeForSearch(extractedValue);
  });
  return fields.noExpiry && !values.noExpiry ? [...differingFields, 'noExpiry'] : differingFields;
}

/** Returns whether the field holds an extracted value whose confidence is below the threshold. */
export function hasUncertainValue(
  values: DocumentFormValues,
  { fields, fieldConfidence }: ExtractionResult,
  fieldName: ExtractedFieldName,
): boolean {
  if (!fields[fieldName] || values[fieldName] !== fields[fieldName]) return false;
  return (fieldConfidence[fieldName] ?? 0) < CONFIDENCE_THRESHOLD;
}

export function findExtractionFailure({
  extractionResult,
  extractionFailure,
}: DocumentContent): ExtractionFailureReason | 'noFieldsFound' | null {
  if (!extractionResult) return extractionFailure;
  return Object.values(extractionResult.fields).some(Boolean) ? null : 'noFieldsFound';
}
