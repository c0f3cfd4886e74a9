import { formatCount } from "@joinery/core/common/formatCount";
import type { ProjectItem } from "@joinery/core/items/projectItem";
import { findDelimiterPreset } from "@joinery/core/projects/delimiters";
import type { Project } from "@joinery/shared/records";
import { FunnelIcon } from "phosphor-react-native/src/icons/Funnel";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { type ReactNode, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import { Pill } from "@/components/Pill";
import { openSheet } from "@/components/sheet/sheetStore";
import { DelimiterSheet } from "@/features/output/components/DelimiterSheet";
import { useIsPremium } from "@/features/plans/hooks/usePlan";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { ColorFilterSheet } from "./ColorFilterSheet";

const MIN_WIDTH_FOR_ICONS = 380;

interface ItemToolbarProps {
  project: Project;
  items: readonly ProjectItem[];
  visibleItems: readonly ProjectItem[];
  filterColors: readonly number[];
  onFilterChange(colors: readonly number[]): void;
}

export function ItemToolbar({
  project,
  items,
  visibleItems,
  filterColors,
  onFilterChange,
}: ItemToolbarProps): ReactNode {
  const services = useServices();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const delimiterLabel = findDelimiterPreset(project.delimiter)?.label ?? "Custom";
  const isFiltered = filterColors.length > 0;
  const filterLabel = isFiltered ? formatCount(filterColors.length, "color") : "Color";
  const isPremium = useIsPremium();

  useEffect(() => {
    if (isFiltered && !isPremium) onFilterChange([]);
  }, [isFiltered, isPremium, onFilterChange]);

  function setSelected(targetItems: readonly ProjectItem[], selected: boolean): void {
    const itemIds = targetItems.filter((item) => item.selected !== selected).map(({ id }) => id);
    void runAction(() => services.items.setItemsSelected(project.id, itemIds, selected));
  }

  function openDelimiterPicker(): void {
    services.projectCatalog.assertProjectEditable(project.id);
    openSheet(<DelimiterSheet project={project} />);
  }

  function openColorFilter(): void {
    services.planPolicy.assertPremium("colorFilter");
    openSheet(<ColorFilterSheet initialColors={filterColors} onChange={onFilterChange} />);
  }

  return (
    <View className="-mr-2 flex-row items-center gap-2">
      <Pill
        icon={hasIcons ? LinkIcon : undefined}
        label={delimiterLabel}
        accessibleName={`Delimiter: ${delimiterLabel}`}
        hasMenu={hasIcons}
        onPress={() => runAction(openDelimiterPicker)}
      />
      <View className="grow flex-row">
        <Pill
          icon={hasIcons ? FunnelIcon : undefined}
          label={filterLabel}
          accessibleName={isFiltered ? `Color filter: ${filterLabel}` : "Color filter"}
          isActive={isFiltered}
          onPress={() => runAction(openColorFilter)}
        />
        <View className="grow" />
        <Button
          variant="text"
          isSmall
          label="All"
          accessibleName="Select all"
          onPress={() => setSelected(visibleItems, true)}
        />
        <Button
          variant="text"
          isSmall
          label="Clear"
          accessibleName="Clear selection"
          onPress={() => setSelected(items, false)}
        />
      </View>
    </View>
  );
}
