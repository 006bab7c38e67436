export function mapRange<Value>(
  count: number,
  getValue: (index: number) => Value,
): Value[] {
  return Array.from({ length: count }, (_, index) => getValue(index));
}

/** Treats `values` as repeating without end. */
export function getCyclicItem<Value>(
  values: readonly Value[],
  index: number,
): Value {
  return values[index % values.length];
}

export function mapValues<Key extends string, Input, Output>(
  record: Record<Key, Input>,
  convertValue: (value: Input, key: Key) => Output,
): Record<Key, Output> {
  const result = {} as Record<Key, Output>;
  for (const key in record) {
    result[key] = convertValue(record[key], key);
  }
  return result;
}

/** Awaits each conversion before it starts the next. */
export async function mapValuesInSeries<Key extends string, Input, Output>(
  record: Record<Key, Input>,
  convertValue: (value: Input, key: Key) => Promise<Output>,
): Promise<Record<Key, Output>> {
  const result = {} as Record<Key, Output>;
  for (const key in record) {
    result[key] = await convertValue(record[key], key);
  }
  return result;
}
