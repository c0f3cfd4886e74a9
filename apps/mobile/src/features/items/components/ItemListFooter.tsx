import { formatCount } from "@joinery/core/common/formatCount";
import { truncateText } from "@joinery/core/common/strings";
import type { ProjectItem } from "@joinery/core/items/projectItem";
import { countSelectedItems } from "@joinery/core/selections/ItemView";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { ActionRow } from "@/components/CardRow";
import { Text } from "@/components/Text";
import type { ItemViewProps } from "./ItemList";

const MAX_QUOTE_LENGTH = 80;

function countUnselectedItems(items: readonly ProjectItem[]): number {
  return items.length - countSelectedItems(items);
}

interface ItemListFooterProps extends ItemViewProps {
  /** The trimmed text in Find. */
  query: string;
  onAddItem(): void;
  onAddQuery(query: string): void;
  onShowAll(): void;
}

/** The last row of the card, which stays in view while the items scroll. */
export function ItemListFooter({
  items,
  visibleItems,
  view,
  query,
  onAddItem,
  onAddQuery,
  onShowAll,
}: ItemListFooterProps): ReactNode {
  if (query !== "")
    return (
      <ActionRow
        icon={PlusIcon}
        label={`Add “${truncateText(query, MAX_QUOTE_LENGTH)}”`}
        onPress={() => onAddQuery(query)}
      />
    );
  const hiddenCount = view.filter.isSelectedOnly
    ? countUnselectedItems(items) - countUnselectedItems(visibleItems)
    : 0;
  if (hiddenCount === 0) return <ActionRow icon={PlusIcon} label="Add item" onPress={onAddItem} />;
  return (
    <View className="min-h-12 flex-row items-center border-border border-t pr-1.5 pl-3.5">
      <Text variant="caption" tone="secondary" className="flex-1">
        {`${formatCount(hiddenCount, "unticked item")} not shown`}
      </Text>
      <Button variant="text" isSmall label="Show all" onPress={onShowAll} />
    </View>
  );
}
