import { findMaximum, sumBy } from '../collections';
import {
  filterSingleLines,
  getAxisDifference,
  rotatePoint,
  type Point,
  type TextRegion,
} from './textRegion';

// The detector marks a shrunken core of each line; this ratio restores the line's full size.
const UNCLIP_RATIO = 1.6;
// The extra margin keeps the first and last characters whole.
const HORIZONTAL_PADDING_RATIO = 1.3;
// The principal axis of a component with a lower aspect ratio is not a reliable direction.
const MIN_ORIENTED_ASPECT_RATIO = 6;
const PARALLEL_TOLERANCE_RADIANS = 0.12;

function calculatePrincipalAngle(points: Point[]): number {
  const meanX = sumBy(points, ({ x }) => x) / points.length;
  const meanY = sumBy(points, ({ y }) => y) / points.length;
  const covariance = sumBy(points, ({ x, y }) => (x - meanX) * (y - meanY));
  const varianceDifference = sumBy(points, ({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2);
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

function fitRegion(points: Point[], angle: number): TextRegion {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const { x, y } = rotatePoint(point, -angle);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { center, width: right - left + 1, height: bottom - top + 1, angle };
}

function expandRegion(region: TextRegion): TextRegion {
  const { width, height } = region;
  const padding = (width * height * UNCLIP_RATIO) / (width + height);
  return { ...region, width: width + padding * HORIZONTAL_PADDING_RATIO, height: height + padding };
}

/** Returns the width-weighted mean direction of the largest group of parallel regions. */
function estimatePageAngle(regions: TextRegion[]): number {
  const groups = regions.map(({ angle }) =>
    regions.filter(
      (region) => Math.abs(getAxisDifference(region.angle, angle)) < PARALLEL_TOLERANCE_RADIANS,
    ),
  );
  const group = findMaximum(groups, (members) => sumBy(members, ({ width }) => width)) ?? [];
  const referenceAngle = group[0]?.angle;
  if (referenceAngle === undefined) return 0;
  const weightedSum = sumBy(
    group,
    ({ angle, width }) => getAxisDifference(angle, referenceAngle) * width,
  );
  return referenceAngle + weightedSum / sumBy(group, ({ width }) => width);
}

/** Fits a rectangle to each component. `pageAngle` may be wrong by a half turn. */
export function fitTextRegions(components: Point[][]): {
  regions: TextRegion[];
  pageAngle: number;
} {
  const fits = components.map((points) => {
    const region = fitRegion(points, calculatePrincipalAngle(points));
    return {
      points,
      region,
      isOriented: region.width >= MIN_ORIENTED_ASPECT_RATIO * region.height,
    };
  });
  const pageAngle = estimatePageAngle(
    filterSingleLines(fits.filter((fit) => fit.isOriented).map((fit) => fit.region)),
  );
  const regions = fits.map(({ points, region, isOriented }) =>
    isOriented
      ? { ...region, angle: pageAngle + getAxisDifference(region.angle, pageAngle) }
      : fitRegion(points, pageAngle),
  );
  return { regions: regions.map(expandRegion), pageAngle };
}
