import { runWithTimeout, TimeoutError } from '../../../src/lib/async/runWithTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves to the result of the operation', async () => {
  expect(await runWithTimeout('read', 1000, async () => 'result')).toBe('result');
});

it('rejects with the error of the operation', async () => {
  const error = new Error('Read failed');

  await expect(runWithTimeout('read', 1000, () => Promise.reject(error))).rejects.toBe(error);
});

it('rejects with TimeoutError after timeoutMs', async () => {
  const resultPromise = runWithTimeout('read', 1000, () => new Promise(() => {}));

  jest.advanceTimersByTime(1000);

  await expect(resultPromise).rejects.toBeInstanceOf(TimeoutError);
});

it('clears its timer when the operation completes', async () => {
  await runWithTimeout('read', 1000, async () => 'result');

  expect(jest.getTimerCount()).toBe(0);
});
