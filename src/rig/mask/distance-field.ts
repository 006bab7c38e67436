import { createMask, invertMask, listBorderIndices, type Mask } from './mask';

/** One chamfer pass, from the top left. */
function propagateDistances(distances: Float32Array, width: number): void {
  for (let index = 1; index < distances.length; index++) {
    let distance = distances[index];
    if (distance === 0) {
      continue;
    }
    const x = index % width;
    if (x > 0 && distances[index - 1] + 1 < distance) {
      distance = distances[index - 1] + 1;
    }
    if (index >= width) {
      const above = index - width;
      distance = Math.min(
        distance,
        distances[above] + 1,
        distances[x > 0 ? above - 1 : above] + Math.SQRT2,
        distances[x < width - 1 ? above + 1 : above] + Math.SQRT2,
      );
    }
    distances[index] = distance;
  }
}

/** Returns each pixel's approximate distance to the closest set pixel, or Infinity if none is set. */
export function computeDistanceField({ width, values }: Mask): Float32Array {
  const distances = new Float32Array(values.length);
  for (let index = 0; index < values.length; index++) {
    distances[index] = values[index] === 1 ? 0 : Infinity;
  }
  propagateDistances(distances, width);
  propagateDistances(distances.reverse(), width);
  return distances.reverse();
}

/** Returns the radius of the largest disc about each pixel that fits in `mask` and in the raster. */
export function computeInscribedRadii(mask: Mask): Float32Array {
  const exterior = invertMask(mask);
  for (const index of listBorderIndices(mask)) {
    exterior.values[index] = 1;
  }
  return computeDistanceField(exterior);
}

export function dilateMask(mask: Mask, radius: number): Mask {
  const distances = computeDistanceField(mask);
  return createMask(mask, index => distances[index] <= radius);
}
