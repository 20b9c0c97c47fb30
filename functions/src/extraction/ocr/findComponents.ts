import type { Point } from './textRegion';

const PIXEL_THRESHOLD = 0.3;
const COMPONENT_THRESHOLD = 0.5;
const MIN_PIXEL_COUNT = 12;

/** Returns the 4-connected components of text pixels in a row-major probability map. */
export function findComponents(probabilities: Float32Array, width: number): Point[][] {
  const isVisited = new Uint8Array(probabilities.length);
  const pendingIndexes: number[] = [];
  const components: Point[][] = [];

  function visitPixel(index: number) {
    if (isVisited[index] !== 0 || (probabilities[index] ?? 0) <= PIXEL_THRESHOLD) return;
    isVisited[index] = 1;
    pendingIndexes.push(index);
  }

  for (let seedIndex = 0; seedIndex < probabilities.length; seedIndex++) {
    visitPixel(seedIndex);
    if (pendingIndexes.length === 0) continue;
    const points: Point[] = [];
    let probabilitySum = 0;
    for (let index = pendingIndexes.pop(); index !== undefined; index = pendingIndexes.pop()) {
      const x = index % width;
      points.push({ x, y: (index - x) / width });
      probabilitySum += probabilities[index] ?? 0;
      if (x > 0) visitPixel(index - 1);
      if (x < width - 1) visitPixel(index + 1);
      visitPixel(index - width);
      visitPixel(index + width);
    }
    if (points.length >= MIN_PIXEL_COUNT && probabilitySum / points.length >= COMPONENT_THRESHOLD) {
      components.push(points);
    }
  }
  return components;
}
