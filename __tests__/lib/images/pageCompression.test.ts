import { calculatePageDimensions, encodePage } from '../../../src/lib/images/pageCompression';

function createEncoder(byteCountAtFullQuality) {
  return async (quality) => new Uint8Array(byteCountAtFullQuality * quality);
}

it.each([
  [
    { width: 3000, height: 4000 },
    { width: 1500, height: 2000 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
  [
    { width: 10_000, height: 1 },
    { width: 2000, height: 1 },
  ],
])('scales the dimensions %j to %j', (sourceDimensions, expectedDimensions) => {
  expect(calculatePageDimensions(sourceDimensions)).toEqual(expectedDimensions);
});

it('uses the highest quality whose output fits 300 KB', async () => {
  expect((await encodePage(createEncoder(450_000))).length).toBe(450_000 * 0.6);
});

it('exceeds 300 KB rather than use a quality below 0.45', async () => {
  expect((await encodePage(createEncoder(1_000_000))).length).toBe(450_000);
});
