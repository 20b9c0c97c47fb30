import { createTranslator } from '../../../src/lib/localization/createTranslator';

const { t } = createTranslator('en');

it.each([
  [0, '0 days'],
  [1, '1 day'],
  [2, '2 days'],
])('selects the plural form for count %i', (count, expectedText) => {
  expect(t('common.days', { count })).toBe(expectedText);
});

it('formats a numeric value for the language', () => {
  expect(createTranslator('ro').t('common.days', { count: 1080 })).toContain('1.080');
});

it('does not expand a placeholder inside a value', () => {
  expect(t('common.dateRange', { start: '{{end}}', end: 'May' })).toBe('{{end}} – May');
});

it('does not interpret a replacement pattern inside a value', () => {
  expect(t('common.clearField', { field: '$&' })).toBe('Clear $&');
});

it.each([
  ['uk', 21, '21 день'],
  ['uk', 3, '3 дні'],
  ['uk', 11, '11 днів'],
  ['ro', 19, '19 zile'],
  ['ro', 20, '20 de zile'],
])('selects the %s plural form for count %i', (language, count, expectedText) => {
  expect(createTranslator(language).t('common.days', { count })).toBe(expectedText);
});
