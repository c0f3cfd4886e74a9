import { formatCount } from "@joinery/core/common/formatCount";
import { UserError } from "@joinery/core/common/UserError";
import type { Services } from "@joinery/core/createServices";
import type { ProjectItem } from "@joinery/core/items/projectItem";
import { EMPTY_SELECTION_MESSAGE } from "@joinery/core/output/outputSource";
import { ArrowBendUpRightIcon } from "phosphor-react-native/src/icons/ArrowBendUpRight";
import { ListChecksIcon } from "phosphor-react-native/src/icons/ListChecks";
import { PaletteIcon } from "phosphor-react-native/src/icons/Palette";
import { StackPlusIcon } from "phosphor-react-native/src/icons/StackPlus";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { ColorSwatches } from "@/components/ColorSwatches";
import type { IconComponent } from "@/components/Icon";
import { type MenuOption, MenuSheet } from "@/components/sheet/MenuSheet";
import { Sheet } from "@/components/sheet/Sheet";
import { openSheet, requestSheetAnswer } from "@/components/sheet/sheetStore";
import { ProjectPickerSheet } from "@/features/projects/components/ProjectPickerSheet";
import { showUndoToast } from "@/lib/runAction";

/** An action on any number of items of one project, with one Undo. */
export interface BulkAction {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  applyToItems(services: Services, projectId: string, items: readonly ProjectItem[]): unknown;
}

const getIds = (items: readonly ProjectItem[]): string[] => items.map(({ id }) => id);

function describeItems({ length }: readonly ProjectItem[]): string {
  return length === 1 ? "Item" : formatCount(length, "item");
}

function createTransferAction(
  label: string,
  icon: IconComponent,
  method: "copyItemsToProject" | "moveItemsToProject",
  result: string,
): BulkAction {
  return {
    label,
    icon,
    applyToItems: (services, projectId, items) =>
      openSheet(
        <ProjectPickerSheet
          title={label}
          excludedProjectId={projectId}
          onSelect={async (target) => {
            const undo = await services.items[method](projectId, getIds(items), target.id);
            showUndoToast(`${describeItems(items)} ${result}`, undo);
          }}
        />,
      ),
  };
}

export const BULK_ACTIONS = {
  color: {
    label: "Color",
    icon: PaletteIcon,
    async applyToItems(services, projectId, items): Promise<void> {
      services.projectCatalog.assertProjectEditable(projectId);
      const colors = [...new Set(items.map((item) => item.color))];
      const color = await requestSheetAnswer<number>((submitAnswer) => (
        <Sheet title="Color" closeLabel="Close">
          <ColorSwatches
            selectedColors={colors.length === 1 ? colors : []}
            onPress={submitAnswer}
          />
        </Sheet>
      ));
      if (color === undefined) return;
      const undo = await services.items.setItemsColor(projectId, getIds(items), color);
      showUndoToast("Color changed", undo);
    },
  },
  copyToProject: createTransferAction(
    "Copy to project",
    StackPlusIcon,
    "copyItemsToProject",
    "copied",
  ),
  moveToProject: createTransferAction(
    "Move to project",
    ArrowBendUpRightIcon,
    "moveItemsToProject",
    "moved",
  ),
  delete: {
    label: "Delete",
    icon: TrashIcon,
    isDestructive: true,
    async applyToItems(services, projectId, items): Promise<void> {
      const undo = await services.items.deleteItems(projectId, getIds(items));
      showUndoToast(`${describeItems(items)} deleted`, undo);
    },
  },
} satisfies Record<string, BulkAction>;

/** Returns the project menu's option for the ticked ones of `items`. */
export function createSelectedItemsOption(
  services: Services,
  projectId: string,
  items: readonly ProjectItem[],
): MenuOption {
  const selectedItems = items.filter(({ selected }) => selected);
  const options = Object.values<BulkAction>(BULK_ACTIONS).map(({ applyToItems, ...option }) => ({
    ...option,
    onSelect: () => applyToItems(services, projectId, selectedItems),
  }));
  return {
    label: "Selected items",
    icon: ListChecksIcon,
    onSelect(): void {
      if (selectedItems.length === 0) throw new UserError(EMPTY_SELECTION_MESSAGE);
      const title = formatCount(selectedItems.length, "selected item");
      openSheet(<MenuSheet title={title} options={options} />);
    },
  };
}
