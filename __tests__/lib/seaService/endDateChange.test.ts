import { createEndDateChange } from '../../../src/lib/seaService/endDateChange';

const CURRENT_DATE = '2027-01-08';
const voyage = { signOn: '2026-09-30', signOff: null, plannedSignOff: '2027-01-01' };

it.each([
  ['signOff', { signOff: CURRENT_DATE }],
  ['extend', { plannedSignOff: CURRENT_DATE }],
])('accepts %s on the current date', (action, expectedChange) => {
  expect(createEndDateChange(action, voyage, CURRENT_DATE, CURRENT_DATE)).toEqual(expectedChange);
});

it.each([
  ['signOff', '2026-09-29', 'precedes signOn'],
  ['signOff', '2027-01-09', 'is after currentDate'],
  ['extend', '2027-01-07', 'precedes currentDate'],
])('rejects %s with %s, which %s', (action, date, expectedMessage) => {
  expect(() => createEndDateChange(action, voyage, date, CURRENT_DATE)).toThrow(expectedMessage);
});
