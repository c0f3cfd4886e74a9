import { router, useLocalSearchParams } from "expo-router";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { ListChecksIcon } from "phosphor-react-native/src/icons/ListChecks";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useMemo, useState } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { COLUMN_CLASSES, Screen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { openSheet } from "@/components/sheet/sheetStore";
import { AiMenuButton } from "@/features/ai/components/AiMenuButton";
import { UnsavedDraftsNotice } from "@/features/drafts/components/UnsavedDraftsNotice";
import { openNewItem } from "@/features/editor/openItem";
import { OutputBar } from "@/features/output/components/OutputBar";
import { ReadOnlyNotice } from "@/features/plans/components/ReadOnlyNotice";
import { ProjectMenuSheet } from "@/features/projects/components/ProjectMenuSheet";
import type { ProjectProps } from "@/hooks/useProjects";
import { useProjectItems } from "@/hooks/useProjects";
import { useIsTablet } from "@/hooks/useWindowLayout";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { ItemList } from "./ItemList";
import { ItemToolbar } from "./ItemToolbar";

export function ProjectScreen({ project }: ProjectProps): ReactNode {
  const services = useServices();
  const isTablet = useIsTablet();
  const isSearchResult = useLocalSearchParams().itemId !== undefined;
  const items = useProjectItems(project.id);
  const [filterColors, setFilterColors] = useState<readonly number[]>([]);
  const visibleItems = useMemo(
    () =>
      (filterColors.length === 0
        ? items
        : items?.filter(({ color }) => filterColors.includes(color))) ?? [],
    [items, filterColors],
  );

  function startNewItem(): void {
    // A new item takes a filtered color, so that the filter does not hide it.
    void runAction(() => openNewItem(services, project.id, filterColors[0]));
  }

  return (
    <Screen
      title={project.title}
      hasBackButton={!isTablet || isSearchResult}
      actions={
        <>
          <AiMenuButton project={project} />
          <IconButton
            icon={DotsThreeIcon}
            label="Project menu"
            onPress={() => openSheet(<ProjectMenuSheet project={project} />)}
          />
        </>
      }
    >
      <View className={`${COLUMN_CLASSES} flex-1 gap-2 pb-3`}>
        <ReadOnlyNotice project={project} />
        <UnsavedDraftsNotice projectId={project.id} />
        <ItemToolbar
          project={project}
          items={items ?? []}
          visibleItems={visibleItems}
          filterColors={filterColors}
          onFilterChange={setFilterColors}
        />
        {!items && <Spinner label="Loading items" />}
        {items?.length === 0 && (
          <ScrollView contentContainerClassName="grow">
            <EmptyState
              icon={ListChecksIcon}
              title="Add your first item"
              description="Type one piece of text, or paste a whole prompt and split it into items."
            >
              <Button icon={PlusIcon} label="Add item" onPress={startNewItem} />
              <Button
                variant="text"
                label="Import from a file"
                onPress={() =>
                  router.navigate({ pathname: "/import", params: { projectId: project.id } })
                }
              />
            </EmptyState>
          </ScrollView>
        )}
        {items && items.length > 0 && <ItemList items={visibleItems} onAddItem={startNewItem} />}
      </View>
      <OutputBar project={project} items={items} visibleItems={visibleItems} />
    </Screen>
  );
}
