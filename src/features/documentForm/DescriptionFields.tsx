import { useTranslator } from '../../i18n/TranslatorContext';
import { DOCUMENT_CATEGORIES } from '../../lib/documents/documentFields';
import { resolveCategory } from '../../lib/documents/documentForm';
import { FormField } from '../forms/FormField';
import { FormTextField } from '../forms/FormTextField';
import { SelectField } from '../forms/SelectField';
import type { DocumentFormState } from './useDocumentForm';

interface DescriptionFieldsProps {
  formState: DocumentFormState;
}

export function DescriptionFields({
  formState: { form, values, getWarning },
}: DescriptionFieldsProps) {
  const { t } = useTranslator();
  const { control } = form;
  const categoryOptions = DOCUMENT_CATEGORIES.map((category) => ({
    value: category,
    label: t(`categories.${category}`),
  }));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('documents.fields.name')}
        warning={getWarning('name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="category"
        render={(field) => (
          <SelectField
            {...field}
            value={resolveCategory(values)}
            label={t('documents.fields.category')}
            warning={getWarning('category')}
            options={categoryOptions}
          />
        )}
      />
      <FormTextField
        control={control}
        name="number"
        label={t('documents.fields.number')}
        warning={getWarning('number')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="issuer"
        label={t('documents.fields.issuer')}
        warning={getWarning('issuer')}
        autoCapitalize="words"
        autoComplete="off"
      />
    </>
  );
}
