import sharp from 'sharp';

import { findComponents } from './findComponents';
import { fitTextRegions } from './fitTextRegions';
import type { OcrModels } from './ocrModels';
import { CHANNEL_COUNT, type RgbImage } from './rgbImage';

const INPUT_LONG_SIDE = 960;
const INPUT_SIZE_MULTIPLE = 32;
// Bounds the recognition time of an image that is full of text-like texture.
const MAX_REGION_COUNT = 300;

export async function detectTextRegions(models: OcrModels, image: RgbImage) {
  const scale = INPUT_LONG_SIDE / Math.max(image.width, image.height);
  const scaleLength = (length: number) =>
    Math.max(1, Math.round((length * scale) / INPUT_SIZE_MULTIPLE)) * INPUT_SIZE_MULTIPLE;
  const width = scaleLength(image.width);
  const height = scaleLength(image.height);
  const pixels = await sharp(image.pixels, {
    raw: { width: image.width, height: image.height, channels: CHANNEL_COUNT },
  })
    .resize(width, height, { fit: 'fill' })
    .raw()
    .toBuffer();

  const components = findComponents(await models.runDetection({ pixels, width, height }), width)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_REGION_COUNT)
    .map((points) =>
      points.map(({ x, y }) => ({
        x: ((x + 0.5) * image.width) / width,
        y: ((y + 0.5) * image.height) / height,
      })),
    );
  return fitTextRegions(components);
}
