import { execFileSync } from 'node:child_process';

const SCRIPT_PATH = require.resolve('../../support/seaService/printSeaServiceFigures.ts');

function calculateFiguresInTimeZone(timeZone) {
  const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' };
  return JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', SCRIPT_PATH], options));
}

it.each([
  ['Pacific/Pago_Pago', [-11, -11]],
  ['Pacific/Kiritimati', [14, 14]],
  ['America/New_York', [-5, -4]],
  ['Australia/Lord_Howe', [11, 10.5]],
])('calculates the same sea service figures in %s', (timeZone, utcOffsetHours) => {
  expect(calculateFiguresInTimeZone(timeZone)).toEqual({
    utcOffsetHours,
    seaTime: { totalDays: 502, servedDays: 434 },
    sharedDates: ['2025-11-02', '2025-11-02'],
    countdown: { plannedSignOff: '2027-03-17', remainingDays: 68, elapsedPercent: 50 },
    promotionDate: '2027-10-26',
    revalidationDays: [434, 69],
  });
});
