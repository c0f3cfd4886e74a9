/** Compares by code unit, independent of locale. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
