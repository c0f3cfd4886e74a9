import { truncateText } from "@joinery/core/common/strings";
import type { WarehouseEntry } from "@joinery/core/warehouse/warehouseEntry";
import { router } from "expo-router";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { ProjectPickerSheet } from "@/features/projects/components/ProjectPickerSheet";
import { scrollToItem } from "@/lib/scrollTargetStore";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";

const MAX_TOAST_TITLE_LENGTH = 40;

export function MoveEntrySheet({ entry }: { entry: WarehouseEntry }): ReactNode {
  const { warehouse, projectCatalog } = useServices();

  async function moveEntry(targetProjectId: string | null): Promise<void> {
    const { projectId, itemId } = await warehouse.moveEntry(entry.id, targetProjectId);
    const { title } = projectCatalog.getProject(projectId);
    function openResult(): void {
      if (itemId) scrollToItem(itemId);
      router.navigate(`/projects/${projectId}${itemId ? "" : "/images"}`);
    }
    showToast({
      message: `Moved to ${truncateText(title, MAX_TOAST_TITLE_LENGTH)}`,
      action: { label: "Open", onPress: openResult },
    });
  }

  return (
    <ProjectPickerSheet
      leadingOptions={[{ label: "New project", icon: PlusIcon, onSelect: () => moveEntry(null) }]}
      onSelect={({ id }) => moveEntry(id)}
    />
  );
}
