import { truncateText } from "@joinery/core/common/strings";
import type { UndoAction } from "@joinery/core/items/ItemService";
import type { WarehouseService } from "@joinery/core/warehouse/WarehouseService";
import type { WarehouseEntry } from "@joinery/core/warehouse/warehouseEntry";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { CardSegment } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Pressable } from "@/components/Pressable";
import { openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { StoredImage } from "@/features/images/components/StoredImage";
import { formatRelativeTime } from "@/lib/formatRelativeTime";
import { runAction, showUndoToast } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { useToastStore } from "@/lib/toastStore";
import { EntrySheet } from "./EntrySheet";
import { MoveEntrySheet } from "./MoveEntrySheet";

const MAX_NAME_LENGTH = 60;

let lastDeletion: { toast: unknown; undoActions: UndoAction[] } | undefined;

/** Consecutive deletions share one Undo, because no recovery list holds warehouse entries. */
async function deleteEntry(warehouse: WarehouseService, entryId: string): Promise<void> {
  const undoActions = [await warehouse.deleteEntry(entryId)];
  if (lastDeletion?.toast === useToastStore.getState().toast)
    undoActions.push(...lastDeletion.undoActions);
  const message =
    undoActions.length > 1 ? `${undoActions.length} entries deleted` : "Entry deleted";
  showUndoToast(message, () => Promise.all(undoActions.map((undo) => undo())));
  lastDeletion = { toast: useToastStore.getState().toast, undoActions };
}

interface EntryRowProps {
  entry: WarehouseEntry;
  nowMs: number;
  isFirst: boolean;
  isLast: boolean;
}

export const EntryRow = memo(function EntryRow({
  entry,
  nowMs,
  ...segmentProps
}: EntryRowProps): ReactNode {
  const { warehouse } = useServices();
  const description = entry.kind === "text" ? entry.excerpt : "image";
  const name = truncateText(description, MAX_NAME_LENGTH);

  return (
    <CardSegment {...segmentProps}>
      <Pressable
        role="button"
        aria-label={`View ${description}`}
        onPress={() => openSheet(<EntrySheet entry={entry} />)}
        className="min-h-11 justify-center px-3.5 pt-3 active:opacity-60"
      >
        {entry.kind === "text" ? (
          <Text numberOfLines={3}>{entry.excerpt}</Text>
        ) : (
          <View className="h-28 w-40 overflow-hidden rounded-pill bg-gray-4">
            <StoredImage objectKey={entry.file.objectKey} label="Saved image" contentFit="cover" />
          </View>
        )}
      </Pressable>
      <View className="flex-row items-center pr-1 pl-3.5">
        <Text variant="caption" tone="secondary" className="flex-1">
          {formatRelativeTime(entry.capturedAt, nowMs)}
        </Text>
        <Button
          variant="text"
          isSmall
          className="max-w-[55%]"
          label="Move to project"
          accessibleName={`Move to project: ${name}`}
          onPress={() => openSheet(<MoveEntrySheet entry={entry} />)}
        />
        <IconButton
          icon={TrashIcon}
          tone="secondary"
          label={`Delete ${name}`}
          onPress={() => runAction(() => deleteEntry(warehouse, entry.id))}
        />
      </View>
    </CardSegment>
  );
});
