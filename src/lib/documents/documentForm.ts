import { boolean, object, type ObjectSchema } from 'yup';

import { findCatalogueEntry } from '../catalogue/findCatalogueEntry';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  optionalDateSchema,
} from '../validation/fieldSchemas';
import { alertWindowDaysSchema, categorySchema } from '../validation/recordFieldSchemas';
import { encodeValidationMessage } from '../validation/validationMessage';
import {
  MAX_ISSUER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NUMBER_LENGTH,
  pickDocumentFields,
  type DocumentCategory,
  type DocumentFields,
} from './documentFields';

export interface DocumentFormValues extends Omit<DocumentFields, 'category' | 'alertWindowDays'> {
  /** `null` until the user or the scan supplies one. */
  category: DocumentCategory | null;
  /** `null` follows the default of `category`. */
  alertWindowDays: number | null;
}

type DefaultWindowDays = Record<DocumentCategory, number>;

const expiryDateSchema = optionalDateSchema
  .required(encodeValidationMessage('documentForm.expiryRequired'))
  .test({
    name: 'notBeforeIssueDate',
    message: encodeValidationMessage('documentForm.expiryBeforeIssue'),
    skipAbsent: true,
    test: (expiryDate, context) => {
      const { issueDate } = context.parent as DocumentFormValues;
      return issueDate === null || issueDate <= expiryDate;
    },
  });

export const documentFormSchema: ObjectSchema<DocumentFormValues> = object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  category: categorySchema.nullable().default(null),
  number: createOptionalTextSchema(MAX_NUMBER_LENGTH),
  issuer: createOptionalTextSchema(MAX_ISSUER_LENGTH),
  issueDate: optionalDateSchema,
  expiryDate: optionalDateSchema.when('noExpiry', { is: false, then: () => expiryDateSchema }),
  noExpiry: boolean().required(),
  alertWindowDays: alertWindowDaysSchema.nullable(),
});

export function toDocumentFormValues(
  document: DocumentFields,
  defaultWindowDays: DefaultWindowDays,
): DocumentFormValues {
  const { name, category, alertWindowDays } = document;
  return {
    ...pickDocumentFields(document),
    category: name === '' ? null : category,
    alertWindowDays: alertWindowDays === defaultWindowDays[category] ? null : alertWindowDays,
  };
}

/** Returns the selected category, or else the one that the catalogue has for `name`. */
export function resolveCategory({ category, name }: DocumentFormValues): DocumentCategory | null {
  return category ?? findCatalogueEntry(name)?.category ?? null;
}

export function toDocumentFields(
  values: DocumentFormValues,
  defaultWindowDays: DefaultWindowDays,
): DocumentFields {
  const category = resolveCategory(values) ?? 'other';
  return {
    ...values,
    category,
    expiryDate: values.noExpiry ? null : values.expiryDate,
    alertWindowDays: values.alertWindowDays ?? defaultWindowDays[category],
  };
}
