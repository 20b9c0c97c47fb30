import sharp from 'sharp';

import type { RgbImage } from '../ocr/rgbImage';
import { UploadError } from './UploadError';

const MAX_PIXEL_COUNT = 40_000_000;

export const PAGE_LONG_SIDE = 2000;

/** Decodes a photo to RGB, applies its EXIF orientation and scales it to `PAGE_LONG_SIDE`. */
export async function decodeImage(content: Buffer): Promise<RgbImage> {
  // The operation cache would keep decoded pages in memory after the request.
  sharp.cache(false);
  // The pixel limit is checked below, where it can be told apart from a decoding error.
  const image = sharp(content, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwUnreadableError);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new UploadError(
      'uploadTooLarge',
      `Image of ${width}x${height} pixels exceeds the limit of ${MAX_PIXEL_COUNT}`,
    );
  }
  const { data, info } = await image
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(PAGE_LONG_SIDE, PAGE_LONG_SIDE, { fit: 'inside' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableError);
  return { pixels: data, width: info.width, height: info.height };
}

function throwUnreadableError(): never {
  throw new UploadError('imageUnreadable', 'Image data is truncated or corrupt');
}
