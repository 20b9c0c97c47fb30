import { sumBy } from '../collections';
import type { Box } from '../textLine';
import { filterSingleLines, getAxisDifference, rotatePoint, type TextRegion } from './textRegion';

const MAX_SLOPE = 0.15;

/**
 * Returns a function that maps a region to its box on the upright page. Under perspective, the
 * slope of a row changes with its vertical position; a weighted linear fit removes that slope, so
 * that a label and a distant value in the same row get the same `top`.
 */
export function createRectifier(
  regions: TextRegion[],
  pageAngle: number,
): (region: TextRegion) => Box {
  const samples = filterSingleLines(regions)
    .map(({ center, angle, width }) => ({
      ...rotatePoint(center, -pageAngle),
      slope: getAxisDifference(angle, pageAngle),
      weight: width ** 2,
    }))
    .filter(({ slope }) => Math.abs(slope) < MAX_SLOPE);
  const totalWeight = Math.max(
    1,
    sumBy(samples, ({ weight }) => weight),
  );
  const calculateMean = (getValue: (sample: (typeof samples)[number]) => number) =>
    sumBy(samples, (sample) => getValue(sample) * sample.weight) / totalWeight;

  const meanX = calculateMean(({ x }) => x);
  const meanY = calculateMean(({ y }) => y);
  const meanSlope = calculateMean(({ slope }) => slope);
  const varianceY = Math.max(
    1,
    calculateMean(({ y }) => (y - meanY) ** 2),
  );
  const slopeGradient = calculateMean(({ y, slope }) => (y - meanY) * slope) / varianceY;

  return ({ center, width, height }) => {
    const { x, y } = rotatePoint(center, -pageAngle);
    const rowY = y - (meanSlope + slopeGradient * (y - meanY)) * (x - meanX);
    return {
      left: x - width / 2,
      top: rowY - height / 2,
      right: x + width / 2,
      bottom: rowY + height / 2,
    };
  };
}
