import { decodeCtc } from '../../../../functions/src/extraction/ocr/decodeCtc';

const ALPHABET = ['', '1', '2', ' '];
const BLANK = [1, 0, 0, 0];
const ONE = [0, 1, 0, 0];
const TWO = [0, 0, 1, 0];

function decodeFrames(...frames) {
  return decodeCtc(Float32Array.from(frames.flat()), ALPHABET);
}

describe('decodeCtc', () => {
  it('merges a repeated symbol unless a blank separates it', () => {
    expect(decodeFrames(ONE, ONE, BLANK, ONE, TWO).text).toBe('112');
  });

  it('emits a space for a blank frame with a small space probability', () => {
    expect(decodeFrames(ONE, [0.95, 0, 0, 0.05], TWO).text).toBe('1 2');
  });

  it('records the position and probability of each character', () => {
    expect(decodeFrames(BLANK, [0.25, 0.75, 0, 0]).characters).toEqual([
      { offset: 0.75, probability: 0.75 },
    ]);
  });
});
