import { createFormatters } from '../../../src/lib/localization/createFormatters';

it('writes the day before the month in English', () => {
  expect(createFormatters('en').formatDate('2027-03-04')).toBe('4 Mar 2027');
});

it('writes the full month name in the given language', () => {
  expect(createFormatters('ro').formatLongDate('2027-03-04')).toBe('4 martie 2027');
});

it('writes the local time on a 24-hour clock', () => {
  expect(createFormatters('en').formatDateTime(new Date(2027, 0, 28, 21, 5))).toBe(
    '28 Jan 2027, 21:05',
  );
});

it('rounds a number to one fraction digit', () => {
  expect(createFormatters('en').formatNumber(1080.26)).toBe('1,080.3');
});

it('writes a numeric month in Sinhala', () => {
  expect(createFormatters('si').formatDate('2027-01-28')).toBe('2027-01-28');
});
