import { formatCount } from "@joinery/core/common/formatCount";
import type { ProjectItem } from "@joinery/core/items/projectItem";
import { findDelimiterPreset } from "@joinery/core/projects/delimiters";
import type { ItemView } from "@joinery/core/selections/ItemView";
import { CrownIcon } from "phosphor-react-native/src/icons/Crown";
import { FunnelIcon } from "phosphor-react-native/src/icons/Funnel";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { ColorSwatches } from "@/components/ColorSwatches";
import { Pill } from "@/components/Pill";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet, openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { DelimiterSheet } from "@/features/output/components/DelimiterSheet";
import { useIsPremium } from "@/features/plans/hooks/usePlan";
import type { ProjectProps } from "@/hooks/useProjects";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import { runAction, showUndoToast } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import type { ItemViewProps } from "./ItemList";

const MIN_WIDTH_FOR_LONG_LABELS = 380;

interface ColorFilterSheetProps {
  initialColors: readonly number[];
  onChange(colors: readonly number[]): void;
}

function ColorFilterSheet({ initialColors, onChange }: ColorFilterSheetProps): ReactNode {
  const [colors, setColors] = useState(initialColors);

  function toggleColor(color: number): void {
    const nextColors = colors.includes(color)
      ? colors.filter((other) => other !== color)
      : [...colors, color];
    setColors(nextColors);
    onChange(nextColors);
  }

  function clearFilter(): void {
    onChange([]);
    closeSheet();
  }

  return (
    <Sheet
      title="Filter by color"
      actions={
        colors.length > 0 && <Button variant="text" label="Show all" onPress={clearFilter} />
      }
    >
      <ColorSwatches isMultiple selectedColors={colors} onPress={toggleColor} />
      <Text variant="caption" tone="secondary">
        The filter changes what you see. Ticked items stay in the output.
      </Text>
    </Sheet>
  );
}

interface ItemToolbarProps extends ProjectProps, ItemViewProps {
  onViewChange(view: ItemView): void;
}

export function ItemToolbar({
  project,
  items,
  visibleItems,
  view,
  onViewChange,
}: ItemToolbarProps): ReactNode {
  const { planPolicy, projectCatalog, selections } = useServices();
  const hasLongLabels = useWindowLayout().paneWidth >= MIN_WIDTH_FOR_LONG_LABELS;
  const isPremium = useIsPremium();
  const delimiterLabel = findDelimiterPreset(project.delimiter)?.label ?? "Custom";
  const { colors } = view.filter;
  const isFiltered = colors.length > 0;
  const filterLabel = isFiltered ? formatCount(colors.length, "color") : "Color";

  async function setSelected(rows: readonly ProjectItem[], selected: boolean): Promise<void> {
    const { itemCount, undo } = await selections.setRowsSelected(project.id, rows, selected);
    if (itemCount > 0)
      showUndoToast(`${formatCount(itemCount, "item")} ${selected ? "ticked" : "unticked"}`, undo);
  }

  function openDelimiterPicker(): void {
    projectCatalog.assertProjectEditable(project.id);
    openSheet(<DelimiterSheet project={project} />);
  }

  function openColorFilter(): void {
    planPolicy.assertPremium("colorFilter");
    openSheet(
      <ColorFilterSheet
        initialColors={colors}
        onChange={(nextColors) => onViewChange(view.applyColors(nextColors))}
      />,
    );
  }

  return (
    <View className="-mr-2 flex-row items-center gap-2">
      <Pill
        label={hasLongLabels ? `Join: ${delimiterLabel}` : delimiterLabel}
        accessibleName={`Join: ${delimiterLabel}`}
        hasMenu
        onPress={() => runAction(openDelimiterPicker)}
      />
      <View className="grow flex-row">
        <Pill
          icon={isPremium ? FunnelIcon : CrownIcon}
          label={filterLabel}
          accessibleName={isFiltered ? `Color filter: ${filterLabel}` : "Color filter"}
          hint={isPremium ? undefined : "Premium feature"}
          isActive={isFiltered}
          onPress={() => runAction(openColorFilter)}
        />
        <View className="grow" />
        <Button
          variant="text"
          isSmall
          label="All"
          accessibleName="Select all"
          onPress={() => runAction(() => setSelected(visibleItems, true))}
        />
        <Button
          variant="text"
          isSmall
          label="Clear"
          accessibleName="Clear selection"
          onPress={() => runAction(() => setSelected(items, false))}
        />
      </View>
    </View>
  );
}
