import type { ProjectItem } from "./projectItem";

const MIN_POSITION_GAP = 1e-6;

export interface PositionPlan {
  /** Returns the position of the inserted item at `offset`. */
  getPosition(offset: number): number;
  /** Existing items that need a new position. */
  renumberedItems: ProjectItem[];
}

/**
 * Plans the insertion of `count` items before `sortedItems[index]`. They are spaced evenly between
 * their neighbors, and all items are renumbered when that gap would be below `MIN_POSITION_GAP`.
 */
export function planPositions(
  sortedItems: readonly ProjectItem[],
  index: number,
  count: number,
): PositionPlan {
  const nextPosition = sortedItems[index]?.position;
  const lowerBound =
    sortedItems[index - 1]?.position ?? (nextPosition === undefined ? 0 : nextPosition - count - 1);
  const upperBound = nextPosition ?? lowerBound + count + 1;
  const gap = (upperBound - lowerBound) / (count + 1);
  if (gap >= MIN_POSITION_GAP)
    return {
      getPosition: (offset) => lowerBound + gap * (offset + 1),
      renumberedItems: [],
    };
  return {
    getPosition: (offset) => index + offset + 1,
    renumberedItems: sortedItems.map((item, itemIndex) => ({
      ...item,
      position: itemIndex + 1 + (itemIndex < index ? 0 : count),
    })),
  };
}
