/** One value per time. Times are seconds, strictly increasing. */
export interface Curve {
  times: number[];
  values: number[];
}

function getSecantSlope({ times, values }: Curve, index: number): number {
  return index < 0 || index >= times.length - 1
    ? 0
    : (values[index + 1] - values[index]) / (times[index + 1] - times[index]);
}

/** The harmonic mean of the adjacent slopes, or 0 at an extreme, a hold or an end. */
function getTangent(curve: Curve, index: number): number {
  const before = getSecantSlope(curve, index - 1);
  const after = getSecantSlope(curve, index);
  return before * after > 0 ? (2 * before * after) / (before + after) : 0;
}

/** Interpolates with a monotone cubic, which eases into extremes and never overshoots them. */
export function sampleCurve(curve: Curve, seconds: number): number {
  const { times, values } = curve;
  const nextIndex = times.findIndex(time => time > seconds);
  if (nextIndex <= 0) {
    return values[nextIndex === 0 ? 0 : values.length - 1];
  }
  const index = nextIndex - 1;
  const duration = times[nextIndex] - times[index];
  const t = (seconds - times[index]) / duration;
  return (
    values[index] +
    (values[nextIndex] - values[index]) * t * t * (3 - 2 * t) +
    duration *
      t *
      (1 - t) *
      (getTangent(curve, index) * (1 - t) - getTangent(curve, nextIndex) * t)
  );
}
