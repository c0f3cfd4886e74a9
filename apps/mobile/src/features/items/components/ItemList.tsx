import type { ProjectItem } from "@joinery/core/items/projectItem";
import type { ItemView } from "@joinery/core/selections/ItemView";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback, useEffect, useRef, useState } from "react";
import { PixelRatio, View } from "react-native";
import DraggableFlatList, { type RenderItemParams } from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { runAction } from "@/lib/runAction";
import { clearScrollTarget, scrollToItem } from "@/lib/scrollTargetStore";
import { useServices } from "@/lib/services";
import { useRowDrag } from "../hooks/useRowDrag";
import { useScrollTarget } from "../hooks/useScrollTarget";
import { RowLayoutCache } from "../RowLayoutCache";
import { ItemRow } from "./ItemRow";

// The drag gesture starts only on the handles, so it never competes with scrolling.
const HANDLE_HIT_SLOP = { right: 0, width: 48 };
const DROP_ANIMATION = {
  mass: 0.2,
  stiffness: 400,
  damping: 18,
  overshootClamping: true,
  energyThreshold: 1e-4,
};
const CONTAINER_STYLE = { flexShrink: 1 };

const getItemId = (item: ProjectItem): string => item.id;

function describeEmptyView({ filter }: ItemView): string {
  if (filter.terms.length > 0) return "No item has this text.";
  if (filter.colors.length > 0) return "No items have these colors. Change the filter to see more.";
  return "Nothing is ticked yet.";
}

export interface ItemViewProps {
  items: readonly ProjectItem[];
  view: ItemView;
  /** The rows of `view`. */
  visibleItems: readonly ProjectItem[];
}

/**
 * The draggable rows, with `children` below them. The route's `itemId` parameter names a row to
 * scroll to and mark.
 */
export function ItemList({
  view,
  visibleItems,
  children,
}: ItemViewProps & { children: ReactNode }): ReactNode {
  const services = useServices();
  const { itemId: markedItemId } = useLocalSearchParams<{ itemId?: string }>();
  const [layoutCache] = useState(() => new RowLayoutCache());
  const listRef = useRef<FlatList<ProjectItem>>(null);
  // Callbacks read the rows from a ref, so that `renderItem` and the unchanged rows stay memoized.
  const visibleItemsRef = useRef(visibleItems);
  visibleItemsRef.current = visibleItems;

  const keepTargetInView = useScrollTarget(listRef, visibleItemsRef, layoutCache);
  useEffect(() => {
    if (markedItemId) scrollToItem(markedItemId);
  }, [markedItemId]);

  const moveRow = useCallback(
    (item: ProjectItem | undefined, targetIndex: number) => {
      const neighbor = visibleItemsRef.current[targetIndex];
      if (item && neighbor) void runAction(() => services.selections.dropItem(item, neighbor.id));
    },
    [services],
  );
  const dragProps = useRowDrag(visibleItems, layoutCache, moveRow);

  const { terms } = view.filter;
  const renderItem = useCallback(
    ({ item, drag, isActive, getIndex }: RenderItemParams<ProjectItem>) => (
      <ItemRow
        item={item}
        terms={terms}
        isDragging={isActive}
        isMarked={item.id === markedItemId}
        onDragStart={drag}
        onMove={(offset) => moveRow(item, (getIndex() ?? 0) + offset)}
        onHeightChange={(height) => {
          layoutCache.setRowHeight(item, height);
          keepTargetInView();
        }}
      />
    ),
    [terms, markedItemId, moveRow, layoutCache, keepTargetInView],
  );

  return (
    <Card
      className="shrink"
      onLayout={({ nativeEvent }) =>
        layoutCache.setListWidth(nativeEvent.layout.width, PixelRatio.getFontScale())
      }
    >
      <DraggableFlatList
        // A new filter starts at its first row, and renders only the first screen synchronously.
        key={JSON.stringify(view.filter)}
        ref={listRef}
        {...dragProps}
        keyExtractor={getItemId}
        renderItem={renderItem}
        getItemLayout={layoutCache.getItemLayout}
        keyboardShouldPersistTaps="always"
        initialNumToRender={12}
        activationDistance={5}
        dragHitSlop={HANDLE_HIT_SLOP}
        animationConfig={DROP_ANIMATION}
        containerStyle={CONTAINER_STYLE}
        onContentSizeChange={keepTargetInView}
        onScrollBeginDrag={clearScrollTarget}
        ListEmptyComponent={
          <Text tone="secondary" className="p-3.5">
            {describeEmptyView(view)}
          </Text>
        }
      />
      <View className="-mt-px bg-card">{children}</View>
    </Card>
  );
}
