import { getAttemptDelayMs } from '../../../src/lib/session/getAttemptDelayMs';

function listDelayMinutes(secretType) {
  return Array.from(
    { length: 10 },
    (_, index) => getAttemptDelayMs(secretType, index + 1) / 60_000,
  );
}

it('grows from the fifth wrong PIN up to one hour', () => {
  expect(listDelayMinutes('pin')).toEqual([0, 0, 0, 0, 1, 5, 15, 60, 60, 60]);
});

it('is 15 minutes after every fifth wrong recovery code', () => {
  expect(listDelayMinutes('recoveryCode')).toEqual([0, 0, 0, 0, 15, 0, 0, 0, 0, 15]);
});
