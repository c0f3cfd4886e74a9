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
