import type { Cryptography } from "@joinery/platform/cryptography";
import type { KeyValueStorage } from "@joinery/platform/keyValueStorage";
import type { ProjectItem } from "./projectItem";

const MIN_POSITION_GAP = 1e-6;
const APPEND_OFFSET_KEY = "appendOffset";

export interface PositionPlan {
  /** Returns the position of the inserted item at `offset`. */
  getPosition(offset: number): number;
  /** Existing items that need a new position. */
  renumberedItems: ProjectItem[];
}

/** Returns this device's random offset for `getAppendPosition`, with 24 integer and 16 fraction bits. */
export async function loadAppendOffset(
  storage: KeyValueStorage,
  cryptography: Cryptography,
): Promise<number> {
  const storedOffset = Number(await storage.getItem(APPEND_OFFSET_KEY).catch(() => null));
  if (storedOffset > 0) return storedOffset;
  const randomInteger = cryptography
    .generateRandomBytes(5)
    .reduce((sum, byte) => sum * 256 + byte, 0);
  const offset = 1 + randomInteger / 2 ** 16;
  // Any offset gives a valid order, so a storage failure must not stop the launch.
  await storage.setItem(APPEND_OFFSET_KEY, String(offset)).catch(() => undefined);
  return offset;
}

/**
 * A device recognizes its own last append by the fraction and continues after it. Otherwise it skips
 * ahead by its offset, so that items appended on two devices neither collide nor interleave.
 */
export function getAppendPosition(lastPosition: number, appendOffset: number): number {
  const isOwnPosition = lastPosition % 1 === appendOffset % 1;
  return isOwnPosition ? lastPosition + 1 : Math.max(Math.ceil(lastPosition), 0) + appendOffset;
}

/**
 * Plans the insertion of `count` items before `sortedItems[index]`. They are spaced evenly between
 * their neighbors, and all items are renumbered when that gap would be below `MIN_POSITION_GAP`.
 */
export function planPositions(
  sortedItems: readonly ProjectItem[],
  index: number,
  count: number,
  appendOffset: number,
): PositionPlan {
  const previousPosition = sortedItems[index - 1]?.position;
  const nextPosition = sortedItems[index]?.position;
  const lowerBound =
    nextPosition === undefined
      ? getAppendPosition(previousPosition ?? 0, appendOffset) - 1
      : (previousPosition ?? nextPosition - count - 1);
  const upperBound = nextPosition ?? lowerBound + count + 1;
  const gap = (upperBound - lowerBound) / (count + 1);
  // From about 2^32, doubles are further apart than the minimum gap.
  if (gap >= Math.max(MIN_POSITION_GAP, Math.abs(upperBound) * Number.EPSILON))
    return { getPosition: (offset) => lowerBound + gap * (offset + 1), renumberedItems: [] };
  return {
    getPosition: (offset) => index + offset + 1,
    renumberedItems: sortedItems.map((item, itemIndex) => ({
      ...item,
      position: itemIndex + 1 + (itemIndex < index ? 0 : count),
    })),
  };
}
