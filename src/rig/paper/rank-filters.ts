/**
 * Replaces each value with the maximum of itself and the values `stride` indices
 * before and after it, within consecutive segments of `segmentLength` values.
 */
export function spreadMaximum(
  values: Uint8Array,
  stride: number,
  segmentLength = values.length,
): Uint8Array {
  const result = values.slice();
  for (let start = 0; start < values.length; start += segmentLength) {
    const end = start + segmentLength;
    for (let index = start + stride; index < end; index++) {
      const before = values[index - stride];
      const after = values[index];
      if (before > after) {
        result[index] = before;
      } else if (after > result[index - stride]) {
        result[index - stride] = after;
      }
    }
  }
  return result;
}

/** Returns the maximum of 3x3 samples, `spacing` pixels apart, about each pixel. */
export function applyMaximumFilter(
  values: Uint8Array,
  width: number,
  spacing: number,
): Uint8Array {
  return spreadMaximum(spreadMaximum(values, spacing, width), spacing * width);
}

export function invertValues(values: Uint8Array): Uint8Array {
  const result = new Uint8Array(values.length);
  for (let index = 0; index < result.length; index++) {
    result[index] = 255 - values[index];
  }
  return result;
}
