import { cropRegion } from './cropRegion';
import type { RecognizedText } from './decodeCtc';
import type { OcrModels } from './ocrModels';
import { recognizeCrop } from './recognizeCrop';
import type { RgbImage } from './rgbImage';
import type { TextRegion } from './textRegion';

export interface RecognizedRegion extends RecognizedText {
  region: TextRegion;
}

// A tighter crop gives each character more CTC frames, without which narrow print loses characters.
const FIRST_HEIGHT_SCALE = 0.86;

export function cropTightly(image: RgbImage, region: TextRegion, heightScale: number): RgbImage {
  return cropRegion(image, { ...region, height: region.height * heightScale });
}

export async function recognizeRegions(
  models: OcrModels,
  image: RgbImage,
  regions: TextRegion[],
): Promise<RecognizedRegion[]> {
  const results: RecognizedRegion[] = [];
  for (const region of regions) {
    const crop = cropTightly(image, region, FIRST_HEIGHT_SCALE);
    results.push({ ...(await recognizeCrop(models, crop)), region });
  }
  return results;
}
