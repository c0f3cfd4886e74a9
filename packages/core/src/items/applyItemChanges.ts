import { findPartitionIndex } from "../common/collections";
import { compareItems, type ProjectItem } from "./projectItem";

export interface ItemChange {
  /** Undefined for an added item. */
  previous: ProjectItem | undefined;
  /** Undefined for a removed item. */
  current: ProjectItem | undefined;
}

function findItemIndex(sortedItems: readonly ProjectItem[], item: ProjectItem): number {
  return findPartitionIndex(
    sortedItems.length,
    (index) => compareItems(sortedItems[index] ?? item, item) >= 0,
  );
}

function isStationary({ previous, current }: ItemChange): boolean {
  return previous?.position === current?.position;
}

/** Hermes sorts in n log n even when the input is ordered, as most inserted items are. */
function insertSorted(
  sortedItems: readonly ProjectItem[],
  insertedItems: ProjectItem[],
): ProjectItem[] {
  if (insertedItems.some((item, index) => compareItems(insertedItems[index - 1] ?? item, item) > 0))
    insertedItems.sort(compareItems);
  const items: ProjectItem[] = [];
  let index = 0;
  for (const insertedItem of insertedItems) {
    for (
      let item = sortedItems[index];
      item && compareItems(item, insertedItem) < 0;
      item = sortedItems[++index]
    )
      items.push(item);
    items.push(insertedItem);
  }
  return items.concat(sortedItems.slice(index));
}

/** Returns a new sorted list. Changes that keep their positions, such as a tick, visit no other item. */
export function applyItemChanges(
  sortedItems: readonly ProjectItem[],
  changes: readonly ItemChange[],
): ProjectItem[] {
  const items: (ProjectItem | undefined)[] = sortedItems.slice();
  const insertedItems: ProjectItem[] = [];
  for (const change of changes) {
    const { previous, current } = change;
    if (previous)
      items[findItemIndex(sortedItems, previous)] = isStationary(change) ? current : undefined;
    if (current && !isStationary(change)) insertedItems.push(current);
  }
  if (changes.every(isStationary)) return items as ProjectItem[];
  const stationaryItems = items.filter((item) => item !== undefined);
  return insertSorted(stationaryItems, insertedItems);
}
