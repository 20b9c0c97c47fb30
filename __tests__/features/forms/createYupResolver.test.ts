import { number, object, ref, string } from 'yup';

import { createYupResolver } from '../../../src/features/forms/createYupResolver';

const validateForm = createYupResolver(
  object({
    name: string().trim().min(3, 'tooShort').matches(/^\D*$/, 'hasDigit'),
    dayCount: number().max(ref('$maxDayCount'), 'tooLarge'),
  }),
);

it('returns the transformed values of a valid form', async () => {
  expect(await validateForm({ name: ' Aurora ' })).toEqual({
    values: { name: 'Aurora' },
    errors: {},
  });
});

it('returns an error for each invalid field', async () => {
  const { errors } = await validateForm({ name: 'A', dayCount: 'many' });

  expect(Object.keys(errors)).toEqual(['name', 'dayCount']);
});

it('returns only the first error of a field', async () => {
  const { errors } = await validateForm({ name: '1' });

  expect(errors).toEqual({ name: { type: 'min', message: 'tooShort' } });
});

it('passes the context to the schema', async () => {
  const { errors } = await validateForm({ dayCount: 7 }, { maxDayCount: 7 });

  expect(errors).toEqual({});
});

it('rejects with an error that is not a ValidationError', async () => {
  const error = new TypeError('Validator failed');
  const schema = object({ name: string().test(() => Promise.reject(error)) });

  await expect(createYupResolver(schema)({ name: 'Aurora' })).rejects.toBe(error);
});
