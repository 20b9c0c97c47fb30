import { createTranslator } from '../../../src/lib/localization/createTranslator';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  optionalDateSchema,
  requiredDateSchema,
} from '../../../src/lib/validation/fieldSchemas';
import { translateValidationMessage } from '../../../src/lib/validation/validationMessage';

const { t } = createTranslator('en');

function getErrorText(schema, value) {
  return schema.validate(value).then(
    () => null,
    (error) => translateValidationMessage(error.message, t),
  );
}

it('trims text before it checks maxLength', () => {
  expect(createRequiredTextSchema(4).validateSync('  Visa ')).toBe('Visa');
});

it('rejects blank required text', async () => {
  expect(await getErrorText(createRequiredTextSchema(4), '  ')).toBe('Fill this in.');
});

it('names maxLength in the message for longer text', async () => {
  expect(await getErrorText(createOptionalTextSchema(4), 'Visas')).toBe(
    'Use 4 characters or fewer.',
  );
});

it.each(['  ', undefined, null])('casts the optional text %p to null', (value) => {
  expect(createOptionalTextSchema(4).validateSync(value)).toBeNull();
});

it('casts an absent optional date to null', () => {
  expect(optionalDateSchema.validateSync(undefined)).toBeNull();
});

it('rejects a nonexistent date with the generic message', async () => {
  expect(await getErrorText(optionalDateSchema, '2027-02-30')).toBe('Check this entry.');
});

it('rejects null as a required date', async () => {
  expect(await getErrorText(requiredDateSchema, null)).toBe('Fill this in.');
});
