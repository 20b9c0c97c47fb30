import { calculateMedian } from '../collections';

const MAX_LINE_HEIGHT_RATIO = 2;

export interface Point {
  x: number;
  y: number;
}

/** An oriented rectangle around one line of text, in image pixels. */
export interface TextRegion {
  center: Point;
  width: number;
  height: number;
  /** The reading direction in radians, clockwise from the image's x axis. */
  angle: number;
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the angle from `referenceAngle` to the undirected axis `angle`, from -π/2 to π/2. */
export function getAxisDifference(angle: number, referenceAngle: number): number {
  const difference = angle - referenceAngle;
  return difference - Math.PI * Math.round(difference / Math.PI);
}

/** Excludes the regions in which a stamp has merged with text, since their angle is arbitrary. */
export function filterSingleLines(regions: TextRegion[]): TextRegion[] {
  const maxHeight = MAX_LINE_HEIGHT_RATIO * calculateMedian(regions.map(({ height }) => height));
  return regions.filter(({ height }) => height <= maxHeight);
}
