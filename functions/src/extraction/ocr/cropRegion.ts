import { clampValue } from '../../../../src/lib/numbers/clampValue';
import { CHANNEL_COUNT, type RgbImage } from './rgbImage';
import type { TextRegion } from './textRegion';

const CROP_HEIGHT = 48;
const MIN_CROP_WIDTH = 16;
const MAX_CROP_WIDTH = 3200;

/** Samples `region` bilinearly into an upright strip of the recognition model's input height. */
export function cropRegion(image: RgbImage, region: TextRegion): RgbImage {
  const scaledWidth = Math.round((region.width / region.height) * CROP_HEIGHT);
  const width = clampValue(scaledWidth, MIN_CROP_WIDTH, MAX_CROP_WIDTH);
  const pixels = new Uint8Array(width * CROP_HEIGHT * CHANNEL_COUNT);
  const cosine = Math.cos(region.angle);
  const sine = Math.sin(region.angle);
  const rowStride = image.width * CHANNEL_COUNT;

  function interpolateRow(index: number, fraction: number): number {
    const leftValue = image.pixels[index] ?? 0;
    return leftValue + ((image.pixels[index + CHANNEL_COUNT] ?? 0) - leftValue) * fraction;
  }

  for (let row = 0; row < CROP_HEIGHT; row++) {
    const offsetY = ((row + 0.5) / CROP_HEIGHT - 0.5) * region.height;
    for (let column = 0; column < width; column++) {
      const offsetX = ((column + 0.5) / width - 0.5) * region.width;
      const x = clampValue(
        region.center.x + offsetX * cosine - offsetY * sine - 0.5,
        0,
        image.width - 1,
      );
      const y = clampValue(
        region.center.y + offsetX * sine + offsetY * cosine - 0.5,
        0,
        image.height - 1,
      );
      const sourceIndex = Math.floor(y) * rowStride + Math.floor(x) * CHANNEL_COUNT;
      const fractionX = x - Math.floor(x);
      const fractionY = y - Math.floor(y);
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const upperValue = interpolateRow(sourceIndex + channel, fractionX);
        const lowerValue = interpolateRow(sourceIndex + rowStride + channel, fractionX);
        pixels[(row * width + column) * CHANNEL_COUNT + channel] =
          upperValue + (lowerValue - upperValue) * fractionY;
      }
    }
  }
  return { pixels, width, height: CROP_HEIGHT };
}
