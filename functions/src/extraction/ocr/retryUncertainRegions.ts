import { sumBy } from '../collections';
import { getMeanProbability } from '../textLine';
import { scoreRecognition, type RecognizedText } from './decodeCtc';
import type { OcrModels } from './ocrModels';
import { recognizeCrop } from './recognizeCrop';
import { cropTightly, type RecognizedRegion } from './recognizeRegions';
import type { RgbImage } from './rgbImage';
import { suppressColoredInk } from './suppressColoredInk';

// A word with at least two digits, which may be a number or a date.
const VALUE_WORD_PATTERN = /[^\s<]*\d[^\s<]*\d[^\s<]*/g;
const MRZ_NAME_LINE_PATTERN = /^\D*<\D*$/;
const CERTAIN_VALUE_PROBABILITY = 0.93;
const CERTAIN_LINE_PROBABILITY = 0.9;
const MIN_ASPECT_RATIO = 2;
const RETRY_HEIGHT_SCALE = 0.75;
// Recognition time is proportional to the aspect ratio; retries get this share of the page's total.
const RETRY_BUDGET_SHARE = 0.17;
// Decoding and detection take as long as recognizing a line of this aspect ratio.
const DETECTION_COST = 70;

function hasUncertainValue({ text, characters }: RecognizedText): boolean {
  if (/\d/.test(text) && getMeanProbability({ characters }) < CERTAIN_VALUE_PROBABILITY) {
    return true;
  }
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
    .filter(
      (result) =>
        getAspectRatio(result) > MIN_ASPECT_RATIO && !MRZ_NAME_LINE_PATTERN.test(result.text),
    )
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
