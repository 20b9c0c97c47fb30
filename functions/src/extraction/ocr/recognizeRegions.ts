import { sumBy } from '../collections';
import { getMeanProbability } from '../textLine';
import { cropRegion } from './cropRegion';
import { decodeCtc, type RecognizedText } from './decodeCtc';
import type { OcrModels } from './ocrModels';
import type { RgbImage } from './rgbImage';
import { suppressColoredInk } from './suppressColoredInk';
import type { TextRegion } from './textRegion';

export interface RecognizedRegion extends RecognizedText {
  region: TextRegion;
}

const VALUE_WORD_PATTERN = /[^\s<]*\d[^\s<]*\d[^\s<]*/g;
const CERTAIN_VALUE_PROBABILITY = 0.9;
const CERTAIN_LINE_PROBABILITY = 0.88;
// Widening gives narrow print more CTC frames per character.
const RETRY_HORIZONTAL_SCALE = 1.35;
// Recognition time is proportional to the aspect ratio; retries get this share of the page's total.
const RETRY_BUDGET_SHARE = 0.18;
// Ink suppression also erases text that is printed in colour, which shortens the result.
const MIN_RETRY_LENGTH_RATIO = 0.8;

export async function recognizeCrop(models: OcrModels, crop: RgbImage): Promise<RecognizedText> {
  return decodeCtc(await models.runRecognition(crop), models.alphabet);
}

export async function recognizeRegions(
  models: OcrModels,
  image: RgbImage,
  regions: TextRegion[],
): Promise<RecognizedRegion[]> {
  const results: RecognizedRegion[] = [];
  for (const region of regions) {
    results.push({ ...(await recognizeCrop(models, cropRegion(image, region))), region });
  }
  return results;
}

function hasUncertainValue({ text, characters }: RecognizedText): boolean {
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
    .filter((result) => getAspectRatio(result) > 2 && !result.text.includes('<'))
    .sort((first, second) => getAspectRatio(first) - getAspectRatio(second));
  const uncertainLines = new Set([
    ...lines.filter(hasUncertainValue),
    ...lines.filter((line) => getMeanProbability(line) < CERTAIN_LINE_PROBABILITY),
  ]);
  let remainingBudget = RETRY_BUDGET_SHARE * sumBy(results, getAspectRatio);
  const retries: RecognizedRegion[] = [];
  for (const line of uncertainLines) {
    if (getAspectRatio(line) > remainingBudget) continue;
    remainingBudget -= getAspectRatio(line);
    retries.push(line);
  }
  return retries;
}

/** Recognizes uncertain lines again, widened and without coloured ink, and keeps the better result. */
export async function retryUncertainRegions(
  models: OcrModels,
  image: RgbImage,
  results: RecognizedRegion[],
): Promise<RecognizedRegion[]> {
  const improvedResults = new Map<RecognizedRegion, RecognizedText>();
  for (const result of selectRetries(results)) {
    const crop = suppressColoredInk(cropRegion(image, result.region, RETRY_HORIZONTAL_SCALE));
    const retry = await recognizeCrop(models, crop);
    const isComplete = retry.text.length >= MIN_RETRY_LENGTH_RATIO * result.text.length;
    if (isComplete && getMeanProbability(retry) > getMeanProbability(result))
      improvedResults.set(result, retry);
  }
  return results.map((result) => ({ ...result, ...improvedResults.get(result) }));
}
