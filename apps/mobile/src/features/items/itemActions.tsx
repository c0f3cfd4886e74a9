import type { Services } from "@joinery/core/createServices";
import type { ProjectItem } from "@joinery/core/items/projectItem";
import type { ItemMenuAction } from "@joinery/core/settings/appSettings";
import { router } from "expo-router";
import { ArrowBendUpRightIcon } from "phosphor-react-native/src/icons/ArrowBendUpRight";
import { ArrowLineDownIcon } from "phosphor-react-native/src/icons/ArrowLineDown";
import { ArrowLineUpIcon } from "phosphor-react-native/src/icons/ArrowLineUp";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { PaletteIcon } from "phosphor-react-native/src/icons/Palette";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PlusSquareIcon } from "phosphor-react-native/src/icons/PlusSquare";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { IconComponent } from "@/components/Icon";
import { openSheet } from "@/components/sheet/sheetStore";
import { openItem } from "@/features/editor/openItem";
import { copySource, sendSource } from "@/features/output/outputActions";
import { ProjectPickerSheet } from "@/features/projects/components/ProjectPickerSheet";
import { readItemAloud } from "@/features/speech/readItemAloud";
import { showUndoToast } from "@/lib/runAction";
import { ItemColorSheet } from "./components/ItemColorSheet";

interface ItemAction {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  perform(services: Services, item: ProjectItem): unknown;
}

/** Everything that the item menu can offer. */
export const ITEM_ACTIONS: Record<ItemMenuAction, ItemAction> = {
  edit: {
    label: "Edit",
    icon: PencilSimpleIcon,
    perform: openItem,
  },
  copy: {
    label: "Copy",
    icon: CopyIcon,
    perform: ({ output }, item) => copySource(output, { projectId: item.projectId, item }),
  },
  share: {
    label: "Share",
    icon: ExportIcon,
    perform: ({ output }, item) =>
      sendSource(output, { projectId: item.projectId, item }, "shareSheet"),
  },
  duplicate: {
    label: "Duplicate",
    icon: PlusSquareIcon,
    perform: ({ items }, item) => items.duplicateItem(item),
  },
  color: {
    label: "Color",
    icon: PaletteIcon,
    perform: (_services, item) => openSheet(<ItemColorSheet item={item} />),
  },
  translate: {
    label: "Translate",
    icon: TranslateIcon,
    perform: (_services, item) =>
      router.navigate(`/projects/${item.projectId}/translate?itemId=${item.id}`),
  },
  readAloud: {
    label: "Read aloud",
    icon: SpeakerHighIcon,
    perform: readItemAloud,
  },
  moveToTop: {
    label: "Move to top",
    icon: ArrowLineUpIcon,
    perform: ({ items }, item) => items.moveItem(item, null),
  },
  moveToBottom: {
    label: "Move to bottom",
    icon: ArrowLineDownIcon,
    perform: ({ items }, item) => items.moveItemToEnd(item),
  },
  moveToProject: {
    label: "Move to project",
    icon: ArrowBendUpRightIcon,
    perform: ({ items }, item) =>
      openSheet(
        <ProjectPickerSheet
          excludedProjectId={item.projectId}
          onSelect={async (project) =>
            showUndoToast("Item moved", await items.moveItemToProject(item, project.id))
          }
        />,
      ),
  },
  earlierVersions: {
    label: "Earlier versions",
    icon: ClockCounterClockwiseIcon,
    perform: (_services, item) =>
      router.navigate(`/projects/${item.projectId}/versions?itemId=${item.id}`),
  },
  delete: {
    label: "Delete",
    icon: TrashIcon,
    isDestructive: true,
    perform: async ({ items }, item) => showUndoToast("Item deleted", await items.deleteItem(item)),
  },
};
