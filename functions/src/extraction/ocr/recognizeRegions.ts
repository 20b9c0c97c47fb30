import { sumBy } from '../collections';
import { getMeanProbability } from '../textLine';
import { cropRegion } from './cropRegion';
import { scoreRecognition, type RecognizedText } from './decodeCtc';
import type { OcrModels } from './ocrModels';
import { recognizeCrop } from './recognizeCrop';
import type { RgbImage } from './rgbImage';
import { suppressColoredInk } from './suppressColoredInk';
import type { TextRegion } from './textRegion';

interface RecognizedRegion extends RecognizedText {
  region: TextRegion;
}

const VALUE_WORD_PATTERN = /[^\s<]*\d[^\s<]*\d[^\s<]*/g;
const CERTAIN_VALUE_PROBABILITY = 0.93;
const CERTAIN_LINE_PROBABILITY = 0.9;
// A tighter crop gives each character more CTC frames, without which narrow print loses characters.
const FIRST_HEIGHT_SCALE = 0.86;
const RETRY_HEIGHT_SCALE = 0.75;
// Recognition time is proportional to the aspect ratio; retries get this share of the page's total.
const RETRY_BUDGET_SHARE = 0.17;
// Decoding and detection take as long as recognizing a line of this aspect ratio.
const DETECTION_COST = 70;

function cropTightly(image: RgbImage, region: TextRegion, heightScale: number): RgbImage {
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

function hasUncertainValue({ text, characters }: RecognizedText): boolean {
  if (/\d/.test(text) && getMeanProbability({ characters }) < CERTAIN_VALUE_PROBABILITY)
    return true;
  return [...text.matchAll(VALUE_WORD_PATTERN)].some(({ 0: word, index }) =>
    characters
      .slice(index, index + word.length)
      .some(({ probability }) => probability < CERTAIN_VALUE_PROBABILITY),
  );
}

function getAspectRatio({ region }: RecognizedRegion): number {
  return region.width / region.height;
}

/** Selects lines with an uncertain number or date, then other uncertain lines, shortest first. */
function selectRetries(results: RecognizedRegion[]): RecognizedRegion[] {
  const lines = results
    .filter((result) => getAspectRatio(result) > 2 && !/^\D*<\D*$/.test(result.text))
    .sort((first, second) => getAspectRatio(first) - getAspectRatio(second));
  const uncertainLines = new Set([
    ...lines.filter(hasUncertainValue),
    ...lines.filter((line) => getMeanProbability(line) < CERTAIN_LINE_PROBABILITY),
  ]);
  let remainingBudget = RETRY_BUDGET_SHARE * (DETECTION_COST + sumBy(results, getAspectRatio));
  const retries: RecognizedRegion[] = [];
  for (const line of uncertainLines) {
    if (getAspectRatio(line) > remainingBudget) continue;
    remainingBudget -= getAspectRatio(line);
    retries.push(line);
  }
  return retries;
}

/**
 * Recognizes uncertain lines again, enlarged and without coloured ink, and keeps the
 * better result.
 */
export async function retryUncertainRegions(
  models: OcrModels,
  image: RgbImage,
  results: RecognizedRegion[],
): Promise<RecognizedRegion[]> {
  const improvedResults = new Map<RecognizedRegion, RecognizedText>();
  for (const result of selectRetries(results)) {
    const crop = suppressColoredInk(cropTightly(image, result.region, RETRY_HEIGHT_SCALE));
    const retry = await recognizeCrop(models, crop);
    if (scoreRecognition(retry) > scoreRecognition(result)) improvedResults.set(result, retry);
  }
  return results.map((result) => ({ ...result, ...improvedResults.get(result) }));
}
