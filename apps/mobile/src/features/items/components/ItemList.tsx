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

interface ItemRowsProps extends ItemViewProps {
  layoutCache: RowLayoutCache;
  markedItemId?: string;
}

function ItemRows({ view, visibleItems, layoutCache, markedItemId }: ItemRowsProps): ReactNode {
  const services = useServices();
  const [initialRowCount] = useState(() => layoutCache.countFittingRows(visibleItems));
  const listRef = useRef<FlatList<ProjectItem>>(null);
  // Callbacks read the rows from a ref, so that `renderItem` and the unchanged rows stay memoized.
  const visibleItemsRef = useRef(visibleItems);
  visibleItemsRef.current = visibleItems;

  const keepTargetInView = useScrollTarget(listRef, visibleItemsRef, layoutCache);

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
    <DraggableFlatList
      ref={listRef}
      {...dragProps}
      keyExtractor={getItemId}
      renderItem={renderItem}
      getItemLayout={layoutCache.getItemLayout}
      keyboardShouldPersistTaps="always"
      initialNumToRender={initialRowCount}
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
  );
}

/**
 * The draggable rows, with `children` below them. The route's `itemId` parameter names a row to
 * scroll to and mark.
 */
export function ItemList({
  children,
  ...viewProps
}: ItemViewProps & { children: ReactNode }): ReactNode {
  const { itemId: markedItemId } = useLocalSearchParams<{ itemId?: string }>();
  const [layoutCache] = useState(() => new RowLayoutCache());
  useEffect(() => {
    if (markedItemId) scrollToItem(markedItemId);
  }, [markedItemId]);
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) =>
        layoutCache.setListSize(nativeEvent.layout, PixelRatio.getFontScale())
      }
    >
      <Card className="shrink">
        <ItemRows
          // A new filter starts at its first row, and renders only the rows that fit at first.
          key={JSON.stringify(viewProps.view.filter)}
          {...viewProps}
          layoutCache={layoutCache}
          markedItemId={markedItemId}
        />
        <View className="-mt-px bg-card">{children}</View>
      </Card>
    </View>
  );
}
