import { CHANNEL_COUNT, type RgbImage } from './rgbImage';

const BLACK_POINT_QUANTILE = 0.02;
const WHITE_POINT_QUANTILE = 0.55;

/**
 * Converts `image` to grayscale by its brightest channel and stretches the contrast. A red or blue
 * stamp is bright in one channel, so it fades while black print remains.
 */
export function suppressColoredInk(image: RgbImage): RgbImage {
  const levels = new Uint8Array(image.width * image.height).map((_, index) => {
    const offset = index * CHANNEL_COUNT;
    const { pixels } = image;
    return Math.max(pixels[offset] ?? 0, pixels[offset + 1] ?? 0, pixels[offset + 2] ?? 0);
  });
  const sortedLevels = levels.slice().sort();
  const blackPoint = sortedLevels[Math.floor(levels.length * BLACK_POINT_QUANTILE)] ?? 0;
  const whitePoint = sortedLevels[Math.floor(levels.length * WHITE_POINT_QUANTILE)] ?? 255;
  const gain = 255 / Math.max(1, whitePoint - blackPoint);
  const pixels = new Uint8ClampedArray(image.pixels.length).map(
    (_, index) => ((levels[Math.floor(index / CHANNEL_COUNT)] ?? 0) - blackPoint) * gain,
  );
  return { ...image, pixels: new Uint8Array(pixels.buffer) };
}
