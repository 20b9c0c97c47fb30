import { findMaximum, sumBy } from '../collections';
import { CHANNEL_COUNT, type RgbImage } from './rgbImage';

interface CropSegment {
  image: RgbImage;
  /** The segment's first column in the crop. */
  left: number;
}

const MIN_SEGMENT_WIDTH = 200;
const MAX_SEGMENT_WIDTH = 640;
const MAX_UNSPLIT_WIDTH = 780;
const WORD_GAP_WIDTH = 12;

function measureColumnBrightness({ pixels, width, height }: RgbImage): number[] {
  return Array.from({ length: width }, (_, column) => {
    let brightness = 0;
    // The upper and lower quarters may hold parts of the neighbouring lines.
    for (let row = height / 4; row < (3 * height) / 4; row++) {
      brightness += pixels[(row * width + column) * CHANNEL_COUNT + 1] ?? 0;
    }
    return brightness;
  });
}

function findWordGap(brightness: number[], firstColumn: number, lastColumn: number): number {
  const calculateMean = (column: number, radius: number) =>
    sumBy(brightness.slice(column - radius, column + radius), (value) => value) / (2 * radius);
  const columns = Array.from(
    { length: lastColumn - firstColumn },
    (_, index) => firstColumn + index,
  );
  // Dividing by the brightest column nearby cancels a shadow.
  const scoreGap = (column: number) =>
    calculateMean(column, WORD_GAP_WIDTH / 2) /
    Math.max(1, ...brightness.slice(column - 3 * WORD_GAP_WIDTH, column + 3 * WORD_GAP_WIDTH));
  return findMaximum(columns, scoreGap) ?? lastColumn;
}

function extractSegment(
  { pixels, width, height }: RgbImage,
  left: number,
  right: number,
): CropSegment {
  const rowLength = (right - left) * CHANNEL_COUNT;
  const segmentPixels = new Uint8Array(rowLength * height);
  for (let row = 0; row < height; row++) {
    const startIndex = (row * width + left) * CHANNEL_COUNT;
    segmentPixels.set(pixels.subarray(startIndex, startIndex + rowLength), row * rowLength);
  }
  return { image: { pixels: segmentPixels, width: right - left, height }, left };
}

/** Splits a long line between words, because the model drops characters from a wide input. */
export function splitCrop(crop: RgbImage): CropSegment[] {
  const brightness = measureColumnBrightness(crop);
  const segments: CropSegment[] = [];
  let left = 0;
  while (crop.width - left > MAX_UNSPLIT_WIDTH) {
    const right = findWordGap(brightness, left + MIN_SEGMENT_WIDTH, left + MAX_SEGMENT_WIDTH);
    segments.push(extractSegment(crop, left, right));
    left = right;
  }
  return [...segments, extractSegment(crop, left, crop.width)];
}
