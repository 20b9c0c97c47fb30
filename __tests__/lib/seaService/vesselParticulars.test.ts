import {
  hasValidImoCheckDigit,
  parseImoNumber,
  parseVesselQuantity,
} from '../../../src/lib/seaService/vesselParticulars';

it.each([
  ['IMO 9319466', '9319466'],
  ['9,319,466', '9319466'],
  ['9319466.0', '9319466'],
  ['931946', null],
  ['9.32E+06', null],
])('parses the IMO number %s as %s', (text, expectedImo) => {
  expect(parseImoNumber(text)).toBe(expectedImo);
});

it.each([
  ['9319466', true],
  ['8814274', false],
])('evaluates the check digit of %s as %s', (imo, isValid) => {
  expect(hasValidImoCheckDigit(imo)).toBe(isValid);
});

it.each([
  '105000',
  '105,000',
  '105.000',
  '105 000',
  "105'000",
  '1,05,000',
  '104.999,60',
  '105000.250',
  '১০৫০০০',
])('parses the quantity %s', (text) => {
  expect(parseVesselQuantity(text)).toBe(105_000);
});

it.each(['', '0', '-5', '1000000', '29733/49999', '1.2.3', 'about 5'])(
  'rejects the quantity %j',
  (text) => {
    expect(parseVesselQuantity(text)).toBeNull();
  },
);
