/** Returns every `stride`th value. */
export function listSamples(
  values: ArrayLike<number>,
  stride: number,
): number[] {
  return Array.from(
    { length: Math.ceil(values.length / stride) },
    (_, index) => values[index * stride],
  );
}

/** `values` must not be empty, and `fraction` is in [0, 1). */
export function findQuantile(
  values: readonly number[],
  fraction: number,
): number {
  return new Float32Array(values).sort()[Math.floor(fraction * values.length)];
}

export function findMedian(values: readonly number[]): number {
  return findQuantile(values, 0.5);
}
