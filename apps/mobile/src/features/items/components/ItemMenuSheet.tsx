import type { ProjectItem } from "@joinery/core/items/projectItem";
import { router } from "expo-router";
import { ListBulletsIcon } from "phosphor-react-native/src/icons/ListBullets";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { type MenuOption, MenuSheet } from "@/components/sheet/MenuSheet";
import { useProjectItems } from "@/hooks/useProjects";
import { useServices } from "@/lib/services";
import { ITEM_ACTIONS } from "../itemActions";

const CUSTOMIZE_OPTION: MenuOption = {
  label: "Choose actions for this menu",
  icon: ListBulletsIcon,
  onSelect: () => router.navigate("/settings/item-menu"),
};

export function ItemMenuSheet({ item, title }: { item: ProjectItem; title: string }): ReactNode {
  const services = useServices();
  const menuActions = useStore(services.settingsStore, (settings) => settings.menuActions);
  // Sync may change the item while the menu is open.
  const currentItem = useProjectItems(item.projectId)?.find(({ id }) => id === item.id) ?? item;
  const options = menuActions.map((actionId): MenuOption => {
    const { applyToItem, ...option } = ITEM_ACTIONS[actionId];
    return { ...option, onSelect: () => applyToItem(services, currentItem) };
  });
  return <MenuSheet title={title} options={options.length > 0 ? options : [CUSTOMIZE_OPTION]} />;
}
