import type { ProjectItem } from "@joinery/core/items/projectItem";
import { useLocalSearchParams } from "expo-router";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useCallback, useEffect, useRef, useState } from "react";
import { PixelRatio } from "react-native";
import DraggableFlatList, { type RenderItemParams } from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Pressable } from "@/components/Pressable";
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

interface ItemListProps {
  /** The rows that pass the color filter. */
  items: readonly ProjectItem[];
  onAddItem(): void;
}

/** The draggable rows. The route's `itemId` parameter names a row to scroll to and mark. */
export function ItemList({ items, onAddItem }: ItemListProps): ReactNode {
  const services = useServices();
  const { itemId: markedItemId } = useLocalSearchParams<{ itemId?: string }>();
  const [layoutCache] = useState(() => new RowLayoutCache());
  const listRef = useRef<FlatList<ProjectItem>>(null);
  // Callbacks read the rows from a ref, so that `renderItem` and the unchanged rows stay memoized.
  const itemsRef = useRef(items);
  itemsRef.current = items;

  const keepTargetInView = useScrollTarget(listRef, itemsRef, layoutCache);
  useEffect(() => {
    if (markedItemId) scrollToItem(markedItemId);
  }, [markedItemId]);

  const moveRow = useCallback(
    (item: ProjectItem | undefined, targetIndex: number) => {
      if (!item || targetIndex < 0 || targetIndex >= itemsRef.current.length) return;
      const previousItem = itemsRef.current.filter(({ id }) => id !== item.id)[targetIndex - 1];
      void runAction(() => services.items.moveItem(item, previousItem?.id ?? null));
    },
    [services],
  );
  const dragProps = useRowDrag(items, layoutCache, moveRow);

  const renderItem = useCallback(
    ({ item, drag, isActive, getIndex }: RenderItemParams<ProjectItem>) => (
      <ItemRow
        item={item}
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
    [markedItemId, moveRow, layoutCache, keepTargetInView],
  );

  return (
    <Card
      className="shrink"
      onLayout={({ nativeEvent }) =>
        layoutCache.setListWidth(nativeEvent.layout.width, PixelRatio.getFontScale())
      }
    >
      <DraggableFlatList
        ref={listRef}
        {...dragProps}
        keyExtractor={getItemId}
        renderItem={renderItem}
        getItemLayout={layoutCache.getItemLayout}
        initialNumToRender={12}
        activationDistance={5}
        dragHitSlop={HANDLE_HIT_SLOP}
        animationConfig={DROP_ANIMATION}
        containerStyle={CONTAINER_STYLE}
        onContentSizeChange={keepTargetInView}
        onScrollBeginDrag={clearScrollTarget}
        ListEmptyComponent={
          <Text tone="secondary" className="p-3.5">
            No items have these colors. Change the filter to see more.
          </Text>
        }
      />
      <Pressable
        role="button"
        onPress={onAddItem}
        className="-mt-px min-h-12 flex-row items-center gap-2.5 border-border border-t bg-card px-3.5 active:bg-gray-4"
      >
        <Icon icon={PlusIcon} size={22} tone="primary" />
        <Text variant="bodyMedium" tone="primary">
          Add item
        </Text>
      </Pressable>
    </Card>
  );
}
