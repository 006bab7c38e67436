/** Returns the fraction of its distance to a target that an exponentially smoothed value covers in `seconds`. */
export function getSmoothingFactor(
  seconds: number,
  timeConstantSeconds: number,
): number {
  return 1 - Math.exp(-seconds / timeConstantSeconds);
}
