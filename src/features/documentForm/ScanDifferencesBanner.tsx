import { useTranslator } from '../../i18n/TranslatorContext';
import type { ExtractedFields } from '../../lib/callables/extractDocument';
import { listDifferingFields, type ExtractedFieldName } from '../../lib/documents/extractionReview';
import type { Translator } from '../../lib/localization/createTranslator';
import { Banner } from '../../ui/Banner';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import type { DocumentFormState } from './useDocumentForm';

interface ScanDifferencesBannerProps {
  formState: DocumentFormState;
  fieldNames: readonly ExtractedFieldName[];
}

function formatExtractedValue(
  fields: ExtractedFields,
  fieldName: ExtractedFieldName,
  { t, formatDate }: Translator,
): string {
  if (fieldName === 'noExpiry') return t('documents.fields.noExpiry');
  if (fieldName === 'category') return t(`categories.${fields.category ?? 'other'}`);
  const text = fields[fieldName] ?? '';
  return fieldName === 'issueDate' || fieldName === 'expiryDate' ? formatDate(text) : text;
}

/** Offers the extracted value of each of `fieldNames` that has another value in the form. */
export function ScanDifferencesBanner({ formState, fieldNames }: ScanDifferencesBannerProps) {
  const translator = useTranslator();
  const { t } = translator;
  const { values, result, acceptExtractedValue } = formState;
  if (!result) return null;
  const differingFields = listDifferingFields(values, result).filter((fieldName) =>
    fieldNames.includes(fieldName),
  );
  if (differingFields.length === 0) return null;

  return (
    <Banner tone="primary" message={t('review.differences')}>
      <RowGroup>
        {differingFields.map((fieldName) => (
          <ListRow
            key={fieldName}
            title={t('common.useTypedValue', {
              value: formatExtractedValue(result.fields, fieldName, translator),
            })}
            subtitle={t(`documents.fields.${fieldName === 'noExpiry' ? 'expiryDate' : fieldName}`)}
            onPress={() => acceptExtractedValue(fieldName)}
          />
        ))}
      </RowGroup>
    </Banner>
  );
}
