import { mapInBatches } from '../../../src/lib/async/mapInBatches';

const ITEMS = Array.from({ length: 120 }, (_, index) => index);

it('resolves to the results in the order of items', async () => {
  expect(await mapInBatches(ITEMS, String)).toEqual(ITEMS.map(String));
});

it('lets a pending timer run after the first 50 items', async () => {
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);

  const results = await mapInBatches(ITEMS, () => hasTimerRun);

  expect(results.indexOf(true)).toBe(50);
});
