import { execFileSync } from 'node:child_process';

// A Jest test cannot change the time zone of its own process.
function evaluateInTimeZone(timeZone, call) {
  const modulePath = JSON.stringify(require.resolve('../../../src/lib/dates/localDate'));
  const nodeArguments = ['--require', 'tsx/cjs', '--print', `require(${modulePath}).${call}`];
  const env = { ...process.env, TZ: timeZone };
  return execFileSync(process.execPath, nodeArguments, { env, encoding: 'utf8' }).trim();
}

it.each([
  ['Pacific/Kiritimati', '2027-01-02'],
  ['Pacific/Pago_Pago', '2026-12-31'],
])('converts an instant to the calendar date in %s', (timeZone, expectedDate) => {
  const call = 'toLocalIsoDate(new Date("2027-01-01T10:30:00Z"))';

  expect(evaluateInTimeZone(timeZone, call)).toBe(expectedDate);
});

it('converts local midnight to an instant', () => {
  const call = 'readLocalTimeZone().toInstant(Date.parse("2027-01-01")).toISOString()';

  expect(evaluateInTimeZone('Asia/Manila', call)).toBe('2026-12-31T16:00:00.000Z');
});
