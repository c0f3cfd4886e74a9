import { countSelectedItems, foldItemTexts, ItemView } from "@joinery/core/selections/ItemView";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { ListChecksIcon } from "phosphor-react-native/src/icons/ListChecks";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useMemo, useState } from "react";
import { ScrollView, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { COLUMN_CLASSES, Screen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { openSheet } from "@/components/sheet/sheetStore";
import { TextField, VERBATIM_INPUT_PROPS } from "@/components/TextField";
import { AiMenuButton } from "@/features/ai/components/AiMenuButton";
import { UnsavedDraftsNotice } from "@/features/drafts/components/UnsavedDraftsNotice";
import { openNewItem } from "@/features/editor/openItem";
import { ReadOnlyNotice } from "@/features/plans/components/PlanLimits";
import { useIsPremium } from "@/features/plans/hooks/usePlan";
import { ProjectMenuSheet } from "@/features/projects/components/ProjectMenuSheet";
import { useBackButton } from "@/hooks/useBackButton";
import { type ProjectProps, useProjectItems } from "@/hooks/useProjects";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import { runAction } from "@/lib/runAction";
import { clearScrollTarget, scrollToItem, useScrollTargetStore } from "@/lib/scrollTargetStore";
import { useServices } from "@/lib/services";
import { createSelectedItemsOption } from "../bulkActions";
import { ItemList } from "./ItemList";
import { ItemListFooter } from "./ItemListFooter";
import { ItemToolbar } from "./ItemToolbar";
import { OutputBar, OutputPane } from "./OutputPanel";

interface FindFieldProps {
  /** Receives null when Find closes. */
  onQueryChange(query: string | null): void;
  /** Shown between the field and Done. */
  children: ReactNode;
}

function FindField({ onQueryChange, children }: FindFieldProps): ReactNode {
  useBackButton(useIsFocused(), () => onQueryChange(null));
  return (
    <>
      <View className="flex-1 pr-1.5">
        <TextField
          {...VERBATIM_INPUT_PROPS}
          label="Find in this project"
          placeholder="Find in this project"
          isLabelHidden
          icon={MagnifyingGlassIcon}
          autoFocus
          disableFullscreenUI
          returnKeyType="search"
          onChangeText={onQueryChange}
        />
      </View>
      {children}
      <Button variant="text" label="Done" onPress={() => onQueryChange(null)} />
    </>
  );
}

function EmptyProject({ project, onAddItem }: ProjectProps & { onAddItem(): void }): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon={ListChecksIcon}
        title="Add your first item"
        description="Type one piece of text, or paste a whole prompt and split it into items."
      >
        <Button icon={PlusIcon} label="Add item" onPress={onAddItem} />
        <Button
          variant="text"
          label="Import from a file"
          onPress={() =>
            router.navigate({ pathname: "/import", params: { projectId: project.id } })
          }
        />
      </EmptyState>
    </ScrollView>
  );
}

export function ProjectScreen({ project }: ProjectProps): ReactNode {
  const services = useServices();
  const { isTablet, isShort, isPaneWide } = useWindowLayout();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, 16);
  const isSearchResult = useLocalSearchParams().itemId !== undefined;
  const items = useProjectItems(project.id);

  /** Null while Find is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [chosenView, setChosenView] = useState(() => new ItemView());
  const view = chosenView.applyPlan(useIsPremium());
  if (view !== chosenView) setChosenView(view);
  const scrollTargetId = useScrollTargetStore((state) => state.target?.itemId);
  const visibleItems = useMemo(
    () => view.filterItems(items ?? [], scrollTargetId),
    [view, items, scrollTargetId],
  );
  const isFinding = query !== null;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const isTyping = isFinding && keyboardHeight > 0;

  function showView(nextView: ItemView, nextQuery: string | null = null): void {
    clearScrollTarget();
    setChosenView(nextView);
    setQuery(nextQuery);
  }

  function changeQuery(nextQuery: string | null): void {
    showView(view.applyQuery(nextQuery ?? ""), nextQuery);
  }

  function openFind(): void {
    changeQuery("");
    void foldItemTexts(items ?? []);
  }

  function toggleSelectedOnly(): void {
    showView(view.toggleSelectedOnly());
  }

  function startNewItem(): void {
    // A new item takes a filtered color, so that the filter does not hide it.
    void runAction(() => openNewItem(services, project.id, view.filter.colors[0]));
  }

  async function addItem(text: string): Promise<void> {
    const { itemIds } = await services.items.addItems(project.id, [text]);
    itemIds.forEach(scrollToItem);
  }

  function openMenu(): void {
    const option = createSelectedItemsOption(services, project.id, items ?? []);
    openSheet(<ProjectMenuSheet project={project} leadingOptions={[option]} />);
  }

  const listProps = { items: items ?? [], visibleItems, view };
  const toolbar = <ItemToolbar project={project} {...listProps} onViewChange={showView} />;
  const headerToolbar = isShort && <View className="mr-3 ml-1">{toolbar}</View>;
  const outputProps = {
    project,
    items,
    isSelectedOnly: view.filter.isSelectedOnly,
    filteredOutCount:
      view.filter.colors.length > 0
        ? countSelectedItems(listProps.items) - countSelectedItems(visibleItems)
        : 0,
    onToggleSelectedOnly: toggleSelectedOnly,
  };
  const barVariant = isShort ? "row" : "full";
  const isEmpty = items?.length === 0 && !isFinding;

  return (
    <View
      className="flex-1 flex-row"
      style={{ paddingBottom: isTyping ? keyboardHeight - bottomInset + 8 : 0 }}
    >
      <Screen
        title={project.title}
        hasBackButton={(!isTablet || isSearchResult) && !isFinding}
        titleControl={
          isFinding && <FindField onQueryChange={changeQuery}>{headerToolbar}</FindField>
        }
        actions={
          !isFinding && (
            <>
              {headerToolbar}
              <IconButton icon={MagnifyingGlassIcon} label="Find" onPress={openFind} />
              <AiMenuButton project={project} />
              <IconButton icon={DotsThreeIcon} label="Project menu" onPress={openMenu} />
            </>
          )
        }
      >
        <View
          className={`${COLUMN_CLASSES} flex-1 gap-2`}
          style={{ paddingBottom: isPaneWide ? bottomInset : 12 }}
        >
          <ReadOnlyNotice project={project} />
          {!isTablet && <UnsavedDraftsNotice projectId={project.id} />}
          {!isShort && toolbar}
          {!items && <Spinner label="Loading items" />}
          {isEmpty && <EmptyProject project={project} onAddItem={startNewItem} />}
          {items && !isEmpty && (
            <ItemList {...listProps}>
              <ItemListFooter
                {...listProps}
                query={query?.trim() ?? ""}
                onAddItem={startNewItem}
                onAddQuery={(text) => runAction(() => addItem(text))}
                onShowAll={toggleSelectedOnly}
              />
            </ItemList>
          )}
        </View>
        {!isPaneWide && !(isTyping && isShort) && (
          <OutputBar {...outputProps} variant={isTyping ? "minimal" : barVariant} />
        )}
      </Screen>
      {isPaneWide && <OutputPane {...outputProps} />}
    </View>
  );
}
