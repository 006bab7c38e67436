'worklet';

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolateNumber(from: number, to: number, t: number): number {
  return from + (to - from) * t;
}

/** Rounds to `decimalCount` decimals. Never returns -0, which JSON cannot represent. */
export function roundNumber(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor + 0;
}
