import type { ProjectItem } from "@joinery/core/items/projectItem";
import { selectionAsync } from "expo-haptics";
import { useRef, useState } from "react";
import type { DraggableFlatListProps } from "react-native-draggable-flatlist";
import { clearScrollTarget } from "@/lib/scrollTargetStore";
import type { RowLayoutCache } from "../RowLayoutCache";

/** The height of the mounted rows, in list heights. */
const BASE_WINDOW_SIZE = 5;

type RowDragProps = Omit<DraggableFlatListProps<ProjectItem>, "keyExtractor" | "renderItem">;

/** Returns the list props that follow a drag from its start to the end of the drop animation. */
export function useRowDrag(
  items: readonly ProjectItem[],
  layoutCache: RowLayoutCache,
  moveRow: (item: ProjectItem | undefined, targetIndex: number) => void,
): RowDragProps {
  const indexesRef = useRef({ sourceIndex: 0, targetIndex: 0, committedIndex: 0 });
  const listHeightRef = useRef(1);
  const [windowSize, setWindowSize] = useState(BASE_WINDOW_SIZE);
  // A change of `data` cancels the drop animation, so the list keeps its rows until that has ended.
  const [itemsBeforeDrop, setItemsBeforeDrop] = useState<readonly ProjectItem[]>();
  const displayedItems = itemsBeforeDrop ?? items;

  function commitMove(targetIndex: number): void {
    const { sourceIndex, committedIndex } = indexesRef.current;
    indexesRef.current.committedIndex = targetIndex;
    if (targetIndex !== committedIndex) moveRow(displayedItems[sourceIndex], targetIndex);
  }

  return {
    data: displayedItems as ProjectItem[],
    windowSize,
    onContainerLayout({ layout }): void {
      listHeightRef.current = layout.height;
    },
    onDragBegin(index): void {
      indexesRef.current = { sourceIndex: index, targetIndex: index, committedIndex: index };
      clearScrollTarget();
      void selectionAsync();
    },
    // The dragged row unmounts when auto-scroll moves its source index out of the window.
    onPlaceholderIndexChange(index): void {
      indexesRef.current.targetIndex = index;
      const distance = Math.abs(
        layoutCache.getItemLayout(items, index).offset -
          layoutCache.getItemLayout(items, indexesRef.current.sourceIndex).offset,
      );
      setWindowSize(BASE_WINDOW_SIZE + 2 * Math.floor(distance / listHeightRef.current));
    },
    // `onDragEnd` waits for the drop animation, during which Copy would use the old order.
    onRelease(): void {
      const { targetIndex, committedIndex } = indexesRef.current;
      if (targetIndex === committedIndex) return;
      setItemsBeforeDrop(items);
      commitMove(targetIndex);
    },
    // After a fast drag, the target index can still change in the frame that follows the release.
    onDragEnd({ to }): void {
      commitMove(to);
      setItemsBeforeDrop(undefined);
      setWindowSize(BASE_WINDOW_SIZE);
    },
  };
}
