import type { ProjectItem } from "@joinery/core/items/projectItem";
import { type RefObject, useCallback, useEffect, useRef } from "react";
import type { FlatList } from "react-native-gesture-handler";
import { restartExpiryTimer, useScrollTargetStore } from "@/lib/scrollTargetStore";
import type { RowLayoutCache } from "../RowLayoutCache";

/**
 * Keeps the row that `scrollToItem` names in view while measured heights replace the estimates
 * above it. Returns the function to call after each layout change.
 */
export function useScrollTarget(
  listRef: RefObject<FlatList<ProjectItem> | null>,
  itemsRef: RefObject<readonly ProjectItem[]>,
  layoutCache: RowLayoutCache,
): () => void {
  const lastScrollRef = useRef<{ target: object; offset: number }>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scrollToTarget = useCallback(() => {
    const { target } = useScrollTargetStore.getState();
    const index = itemsRef.current.findIndex(({ id }) => id === target?.itemId);
    if (!target || index === -1) return;
    listRef.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
    if (!layoutCache.isRowMeasured(target.itemId)) return;
    const { offset } = layoutCache.getItemLayout(itemsRef.current, index);
    const lastScroll = lastScrollRef.current;
    if (lastScroll?.target !== target || lastScroll.offset !== offset) restartExpiryTimer();
    lastScrollRef.current = { target, offset };
  }, [listRef, itemsRef, layoutCache]);

  // Rows report their heights one by one, and each scroll recomputes the offsets of all rows.
  const scheduleScroll = useCallback(() => {
    clearTimeout(timerRef.current);
    if (useScrollTargetStore.getState().target) timerRef.current = setTimeout(scrollToTarget);
  }, [scrollToTarget]);

  useEffect(() => useScrollTargetStore.subscribe(scheduleScroll), [scheduleScroll]);
  return scheduleScroll;
}
