import type { Services } from "@joinery/core/createServices";
import type { ProjectItem } from "@joinery/core/items/projectItem";
import type { ItemMenuAction } from "@joinery/core/settings/appSettings";
import { router } from "expo-router";
import { ArrowLineDownIcon } from "phosphor-react-native/src/icons/ArrowLineDown";
import { ArrowLineUpIcon } from "phosphor-react-native/src/icons/ArrowLineUp";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PlusSquareIcon } from "phosphor-react-native/src/icons/PlusSquare";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import { openItem } from "@/features/editor/openItem";
import { copySource, sendSource } from "@/features/output/outputActions";
import { readItemAloud } from "@/features/speech/readItemAloud";
import { scrollToItem } from "@/lib/scrollTargetStore";
import { BULK_ACTIONS, type BulkAction } from "./bulkActions";

interface ItemAction extends Omit<BulkAction, "applyToItems"> {
  applyToItem(services: Services, item: ProjectItem): unknown;
}

function adaptBulkAction({ applyToItems, ...action }: BulkAction): ItemAction {
  return {
    ...action,
    applyToItem: (services, item) => applyToItems(services, item.projectId, [item]),
  };
}

/** Everything that the item menu can offer. */
export const ITEM_ACTIONS: Record<ItemMenuAction, ItemAction> = {
  edit: {
    label: "Edit",
    icon: PencilSimpleIcon,
    applyToItem: openItem,
  },
  copy: {
    label: "Copy",
    icon: CopyIcon,
    applyToItem: ({ output }, item) => copySource(output, { projectId: item.projectId, item }),
  },
  share: {
    label: "Share",
    icon: ExportIcon,
    applyToItem: ({ output }, item) =>
      sendSource(output, { projectId: item.projectId, item }, "shareSheet"),
  },
  duplicate: {
    label: "Duplicate",
    icon: PlusSquareIcon,
    applyToItem: async ({ items }, item) => scrollToItem(await items.duplicateItem(item)),
  },
  color: adaptBulkAction(BULK_ACTIONS.color),
  translate: {
    label: "Translate",
    icon: TranslateIcon,
    applyToItem: (_services, item) =>
      router.navigate(`/projects/${item.projectId}/translate?itemId=${item.id}`),
  },
  readAloud: {
    label: "Read aloud",
    icon: SpeakerHighIcon,
    applyToItem: readItemAloud,
  },
  moveToTop: {
    label: "Move to top",
    icon: ArrowLineUpIcon,
    applyToItem: ({ items }, item) => items.moveItem(item, null),
  },
  moveToBottom: {
    label: "Move to bottom",
    icon: ArrowLineDownIcon,
    applyToItem: ({ items }, item) => items.moveItemToEnd(item),
  },
  copyToProject: adaptBulkAction(BULK_ACTIONS.copyToProject),
  moveToProject: adaptBulkAction(BULK_ACTIONS.moveToProject),
  earlierVersions: {
    label: "Earlier versions",
    icon: ClockCounterClockwiseIcon,
    applyToItem: (_services, item) =>
      router.navigate(`/projects/${item.projectId}/versions?itemId=${item.id}`),
  },
  delete: adaptBulkAction(BULK_ACTIONS.delete),
};
