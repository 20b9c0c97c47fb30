import { pbkdf2Sync } from 'node:crypto';

import { deriveWrappingKey } from '../../../src/lib/session/deriveWrappingKey';
import { mockKeyDerivation } from '../../support/mockKeyDerivation';

const recoveryCode = '7KQ2MDX94TBWH3NR8FC6VZ5P';
const salt = new Uint8Array(16).fill(7);

it("derives the same key as Node's PBKDF2-SHA256", async () => {
  const key = await deriveWrappingKey({ recoveryCode, salt, iterationCount: 5000 }, () => {});

  expect(Buffer.from(key)).toEqual(pbkdf2Sync(recoveryCode, salt, 5000, 32, 'sha256'));
});

describe('progress', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** The sample predicts a duration of 2,000 ms. */
  async function listProgressFractions(actualDurationMs) {
    const resolveAfter = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));
    mockKeyDerivation()
      .mockImplementationOnce(() => resolveAfter(20))
      .mockImplementationOnce(() => resolveAfter(actualDurationMs));
    const fractions = [];
    const derivation = deriveWrappingKey(
      { recoveryCode, salt, iterationCount: 200_000 },
      (fraction) => fractions.push(fraction),
    );
    await jest.runAllTimersAsync();
    await derivation;
    return fractions;
  }

  it('is extrapolated from the sample', async () => {
    expect(await listProgressFractions(1900)).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('stays below 1 until a slower derivation completes', async () => {
    expect(await listProgressFractions(2900)).toEqual([0.25, 0.5, 0.75, 0.99, 0.99, 1]);
  });
});
