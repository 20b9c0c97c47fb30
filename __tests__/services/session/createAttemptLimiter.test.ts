import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { createAttemptLimiter } from '../../../src/services/session/createAttemptLimiter';

const DELAY_MS = 15 * 60_000;

let services;

beforeEach(() => {
  services = createFakeDeviceServices();
  services.clock.setTime('2027-01-08T10:00:00Z');
});

// Each call returns a new instance, as a restart of the app does.
function createLimiter() {
  return createAttemptLimiter(services, 'user-1', 'recoveryCode');
}

async function failAttempts(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await createLimiter().runAttempt(async () => false);
  }
}

it('refuses a correct secret during the delay', async () => {
  await failAttempts(5);
  services.clock.advanceTime(DELAY_MS - 1);

  expect(await createLimiter().runAttempt(async () => true)).toBe(false);
});

it('accepts a correct secret after the delay', async () => {
  await failAttempts(5);
  services.clock.advanceTime(DELAY_MS);

  expect(await createLimiter().runAttempt(async () => true)).toBe(true);
});

it('counts an attempt whose check never completes', async () => {
  await failAttempts(4);

  await new Promise((onCheckStart) => {
    void createLimiter().runAttempt(() => new Promise(() => onCheckStart()));
  });

  expect(await createLimiter().getRemainingDelayMs()).toBe(DELAY_MS);
});

it('does not check the secret when the attempt cannot be counted', async () => {
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('Write failed'));
  const checkSecret = jest.fn();

  await expect(createLimiter().runAttempt(checkSecret)).rejects.toThrow('Write failed');
  expect(checkSecret).not.toHaveBeenCalled();
});

it('resets the failure count after a correct secret', async () => {
  await failAttempts(3);
  await createLimiter().runAttempt(async () => true);
  await failAttempts(1);

  expect(await createLimiter().getRemainingDelayMs()).toBe(0);
});

it('does not extend the delay by a year when the clock is set back a year', async () => {
  await failAttempts(5);
  services.clock.setTime('2026-01-08T10:00:00Z');

  expect(await createLimiter().getRemainingDelayMs()).toBe(DELAY_MS);
  services.clock.advanceTime(DELAY_MS);
  expect(await createLimiter().getRemainingDelayMs()).toBe(0);
});
