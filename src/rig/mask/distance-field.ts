import { invertMask, listBorderIndices, type Mask } from './mask';

const DIAGONAL_STEP = Math.SQRT2;

/** One chamfer pass, from the top left. It avoids calls, which dominate the cost of an interpreted pixel loop. */
function propagateDistances(distances: Float32Array, width: number): void {
  for (let index = 1; index < distances.length; index++) {
    let distance = distances[index];
    if (distance === 0) {
      continue;
    }
    const x = index % width;
    const above = index - width;
    if (x > 0 && distances[index - 1] + 1 < distance) {
      distance = distances[index - 1] + 1;
    }
    if (above >= 0) {
      if (distances[above] + 1 < distance) {
        distance = distances[above] + 1;
      }
      if (x > 0 && distances[above - 1] + DIAGONAL_STEP < distance) {
        distance = distances[above - 1] + DIAGONAL_STEP;
      }
      if (x < width - 1 && distances[above + 1] + DIAGONAL_STEP < distance) {
        distance = distances[above + 1] + DIAGONAL_STEP;
      }
    }
    distances[index] = distance;
  }
}

/** Returns each pixel's approximate distance to the closest set pixel, or Infinity if none is set. */
export function computeDistanceField({ width, values }: Mask): Float32Array {
  const distances = new Float32Array(values.length).fill(Infinity);
  for (let index = 0; index < values.length; index++) {
    if (values[index] === 1) {
      distances[index] = 0;
    }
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

/** Adds a disc of `radius` pixels about each pixel on the edge of `mask`. */
export function dilateMask(
  { width, height, values }: Mask,
  radius: number,
): Mask {
  const result = values.slice();
  const addDisc = (x: number, y: number): void => {
    const lastRow = Math.min(height - 1, y + radius);
    for (let row = Math.max(0, Math.ceil(y - radius)); row <= lastRow; row++) {
      const reach = Math.floor(Math.sqrt(radius ** 2 - (row - y) ** 2));
      result.fill(
        1,
        row * width + Math.max(0, x - reach),
        row * width + Math.min(width, x + reach + 1),
      );
    }
  };
  for (let index = 0; index < values.length; index++) {
    if (
      values[index] === 1 &&
      (values[index - 1] === 0 ||
        values[index + 1] === 0 ||
        values[index - width] === 0 ||
        values[index + width] === 0)
    ) {
      addDisc(index % width, Math.floor(index / width));
    }
  }
  return { width, height, values: result };
}
