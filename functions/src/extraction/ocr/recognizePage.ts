import type { TextPage } from '../textLine';
import { createRectifier } from './createRectifier';
import { cropRegion } from './cropRegion';
import { scoreRecognition } from './decodeCtc';
import { detectTextRegions } from './detectTextRegions';
import type { OcrModels } from './ocrModels';
import { recognizeCrop } from './recognizeCrop';
import { recognizeRegions } from './recognizeRegions';
import { retryUncertainRegions } from './retryUncertainRegions';
import type { RgbImage } from './rgbImage';
import { getAxisDifference, type TextRegion } from './textRegion';

const ORIENTATION_SAMPLE_COUNT = 5;
const ORIENTATION_SAMPLE_ASPECT_RATIO = 8;
const DECISIVE_SCORE_DIFFERENCE = 10;
// Text at a steeper angle to the page belongs to a stamp or a watermark.
const MAX_SKEW_RADIANS = 0.35;

async function scoreLegibility(models: OcrModels, image: RgbImage, region: TextRegion) {
  const width = Math.min(region.width, region.height * ORIENTATION_SAMPLE_ASPECT_RATIO);
  return scoreRecognition(await recognizeCrop(models, cropRegion(image, { ...region, width })));
}

function invertRegion(region: TextRegion): TextRegion {
  return { ...region, angle: region.angle + Math.PI };
}

async function isUpsideDown(models: OcrModels, image: RgbImage, regions: TextRegion[]) {
  let scoreDifference = 0;
  for (const region of regions.slice(0, ORIENTATION_SAMPLE_COUNT)) {
    scoreDifference += await scoreLegibility(models, image, invertRegion(region));
    scoreDifference -= await scoreLegibility(models, image, region);
    if (Math.abs(scoreDifference) > DECISIVE_SCORE_DIFFERENCE) break;
  }
  return scoreDifference > 0;
}

/** Detects the text regions of a photo in any orientation, with their reading direction. */
export async function detectUprightRegions(models: OcrModels, image: RgbImage) {
  const { regions: allRegions, pageAngle } = await detectTextRegions(models, image);
  const regions = allRegions.filter(
    ({ angle }) => Math.abs(getAxisDifference(angle, pageAngle)) < MAX_SKEW_RADIANS,
  );
  return (await isUpsideDown(models, image, regions))
    ? { regions: regions.map(invertRegion), pageAngle: pageAngle + Math.PI }
    : { regions, pageAngle };
}

/** Returns the text lines of a photo, positioned as on the upright page. */
export async function recognizePage(models: OcrModels, image: RgbImage): Promise<TextPage> {
  const { regions, pageAngle } = await detectUprightRegions(models, image);
  const firstResults = await recognizeRegions(models, image, regions);
  const results = await retryUncertainRegions(models, image, firstResults);
  const rectifyRegion = createRectifier(regions, pageAngle);
  return results
    .filter(({ text }) => text !== '')
    .map(({ text, characters, region }) => ({ text, characters, box: rectifyRegion(region) }));
}
