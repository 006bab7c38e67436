import { clampNumber, roundNumber } from '../../geometry/scalar';

export interface SliderScale {
  min: number;
  max: number;
  step: number;
}

/** Removes the floating-point error of multiplying by a fractional step. */
const VALUE_DECIMAL_COUNT = 6;

/** Returns the position of `value` along the track, in [0, 1]. */
export function getTrackFraction(
  value: number,
  { min, max }: SliderScale,
): number {
  return max > min ? clampNumber((value - min) / (max - min), 0, 1) : 0;
}

/** `values` holds one or two ascending values. Of two coincident thumbs, the one that can move towards `target` is nearest. */
export function findNearestThumb(
  values: readonly number[],
  target: number,
): number {
  const lastIndex = values.length - 1;
  return target > (values[0] + values[lastIndex]) / 2 ? lastIndex : 0;
}

/** Moves one thumb to the step nearest to `target`, without passing its neighbour or the scale's ends. */
export function moveThumb(
  values: readonly number[],
  thumbIndex: number,
  target: number,
  { min, max, step }: SliderScale,
): number[] {
  const snapped = roundNumber(
    min + Math.round((target - min) / step) * step,
    VALUE_DECIMAL_COUNT,
  );
  const clamped = clampNumber(
    snapped,
    values[thumbIndex - 1] ?? min,
    values[thumbIndex + 1] ?? max,
  );
  return values.map((value, index) => (index === thumbIndex ? clamped : value));
}
