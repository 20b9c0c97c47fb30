import { calculateBackoffDelayMs } from '../../../src/lib/async/calculateBackoffDelayMs';

it.each([
  [1, 0, 2500],
  [1, 255, 5000],
  [3, 255, 20_000],
  [2000, 255, 900_000],
])(
  'maps failureCount %i and random byte %i to a delay of %i ms',
  (failureCount, randomByte, expectedMs) => {
    const random = { getRandomBytes: () => Uint8Array.of(randomByte) };

    expect(calculateBackoffDelayMs(failureCount, random)).toBe(expectedMs);
  },
);
