/** `Map.groupBy`, which Hermes may lack. */
export function groupByKey<Key, Value>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export function splitIntoBatches<Value>(values: readonly Value[], batchSize: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / batchSize) }, (_, batchIndex) =>
    values.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}

const MAX_BATCH_TEXT_LENGTH = 100_000;

/** Also bounds the text of a batch, so that work for each of its characters fits in one task. */
export function* splitIntoTextBatches<Value>(
  values: readonly Value[],
  batchSize: number,
  getText: (value: Value) => string,
): Generator<Value[]> {
  let batch: Value[] = [];
  let textLength = 0;
  for (const value of values) {
    const { length } = getText(value);
    textLength += length;
    if (batch.length === batchSize || (batch.length > 0 && textLength > MAX_BATCH_TEXT_LENGTH)) {
      yield batch;
      batch = [];
      textLength = length;
    }
    batch.push(value);
  }
  if (batch.length > 0) yield batch;
}

/**
 * Binary search: returns the first index in [0, length) for which `isPastPartition` is true, or
 * `length` when there is none. The predicate must stay true for all later indexes.
 */
export function findPartitionIndex(
  length: number,
  isPastPartition: (index: number) => boolean,
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isPastPartition(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
