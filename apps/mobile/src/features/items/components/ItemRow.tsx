import { truncateText } from "@joinery/core/common/strings";
import { COLOR_NAMES, type ProjectItem } from "@joinery/core/items/projectItem";
import { DotsSixVerticalIcon } from "phosphor-react-native/src/icons/DotsSixVertical";
import type { ReactNode } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { Checkbox } from "@/components/Checkbox";
import { ColorDot } from "@/components/ColorDot";
import { Icon } from "@/components/Icon";
import { PlaceholderText } from "@/components/PlaceholderText";
import { Pressable } from "@/components/Pressable";
import { openSheet } from "@/components/sheet/sheetStore";
import { Text, type TextProps } from "@/components/Text";
import { SearchSnippet } from "@/features/search/components/SearchSnippet";
import { reportActionError, runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { ITEM_ACTIONS } from "../itemActions";
import { MAX_ROW_LINE_COUNT, MAX_ROW_TEXT_LENGTH } from "../RowLayoutCache";
import { ItemMenuSheet } from "./ItemMenuSheet";

const ACCESSIBILITY_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
  { name: "openMenu", label: "More actions" },
];

interface ItemRowProps {
  item: ProjectItem;
  /** The terms in Find, which the row highlights. */
  terms: readonly string[];
  isDragging: boolean;
  /** The row that a search result opened. */
  isMarked: boolean;
  onDragStart(): void;
  onMove(offset: number): void;
  onHeightChange(height: number): void;
}

export function ItemRow({
  item,
  terms,
  isDragging,
  isMarked,
  onDragStart,
  onMove,
  onHeightChange,
}: ItemRowProps): ReactNode {
  const services = useServices();
  const isEmpty = item.text.trim() === "";
  const text = isEmpty ? "Empty item" : truncateText(item.text, MAX_ROW_TEXT_LENGTH);
  const textProps: TextProps = {
    tone: item.selected && !isEmpty ? "foreground" : "secondary",
    numberOfLines: MAX_ROW_LINE_COUNT,
    className: "select-none",
  };

  function openMenu(): void {
    openSheet(<ItemMenuSheet item={item} title={text} />);
  }

  /** `runAction` would start the drag again after a purchase, with no touch to end it. */
  function startDrag(): void {
    try {
      services.projectCatalog.assertProjectEditable(item.projectId);
      onDragStart();
    } catch (error) {
      reportActionError(error);
    }
  }

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === "openMenu") openMenu();
    else onMove(actionName === "moveUp" ? -1 : 1);
  }

  return (
    <View
      role={isMarked ? "group" : undefined}
      aria-label={isMarked ? "Search result" : undefined}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      className={`flex-row border-border border-b ${isDragging || isMarked ? "bg-accent-3" : "bg-card"}`}
    >
      {isMarked && <View className="absolute inset-y-0 left-0 w-1 bg-primary" />}
      <Checkbox
        label={item.color === 0 ? text : `${text}, ${COLOR_NAMES[item.color]}`}
        isChecked={item.selected}
        onChange={(selected) =>
          runAction(() => services.items.setItemsSelected(item.projectId, [item.id], selected))
        }
      >
        <ColorDot color={item.color} />
      </Checkbox>
      <Pressable
        role="button"
        aria-label={`Edit ${text}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => runAction(() => ITEM_ACTIONS.edit.applyToItem(services, item))}
        onLongPress={openMenu}
        delayLongPress={350}
        className="flex-1 justify-center py-[13px] active:opacity-60"
      >
        {terms.length > 0 ? (
          <Text {...textProps}>
            <SearchSnippet text={item.text} terms={terms} />
          </Text>
        ) : (
          <PlaceholderText text={text} {...textProps} />
        )}
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Reorder ${text}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        isRepeatable
        onPressIn={startDrag}
        className="w-12 items-center justify-center web:touch-none"
      >
        <Icon icon={DotsSixVerticalIcon} tone="secondary" />
      </Pressable>
    </View>
  );
}
