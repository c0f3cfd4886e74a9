import { formatCount } from "@joinery/core/common/formatCount";
import { UserError } from "@joinery/core/common/UserError";
import { type HistoryEntry, MAX_HISTORY_ENTRY_COUNT } from "@joinery/core/history/HistoryService";
import { EMPTY_SELECTION_MESSAGE } from "@joinery/core/output/outputSource";
import {
  DEFAULT_SELECTION_NAME,
  type NamedSelection,
  type SelectionService,
} from "@joinery/core/selections/SelectionService";
import { MAX_SELECTION_NAME_LENGTH } from "@joinery/shared/limits";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { StarIcon } from "phosphor-react-native/src/icons/Star";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { CardSection } from "@/components/Card";
import { ActionRow, CardRow } from "@/components/CardRow";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Spinner } from "@/components/Spinner";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { MenuSheet } from "@/components/sheet/MenuSheet";
import { NameSheet } from "@/components/sheet/NameSheet";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet, openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { copySource } from "@/features/output/outputActions";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { formatRelativeTime } from "@/lib/formatRelativeTime";
import { runAction, showUndoToast } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { SelectionRow } from "./SelectionRow";

async function tickItems(
  selections: SelectionService,
  { projectId, itemIds }: { projectId: string; itemIds: readonly string[] },
): Promise<void> {
  closeSheet();
  const { itemCount, undo } = await selections.applySelection(projectId, itemIds);
  const missingCount = itemIds.length - itemCount;
  const missingNote = missingCount > 0 ? `, ${missingCount} no longer here` : "";
  showUndoToast(`${formatCount(itemCount, "item")} ticked${missingNote}`, undo);
}

/** Replaces History, and returns to it. */
function openNameSheet(
  projectId: string,
  saveName: (name: string) => Promise<void>,
  currentName?: string,
): void {
  const showHistory = (): void => openHistory(projectId);
  openSheet(
    <NameSheet
      title={currentName ? "Rename selection" : "Save selection"}
      label="Name"
      placeholder={DEFAULT_SELECTION_NAME}
      maxLength={MAX_SELECTION_NAME_LENGTH}
      initialName={currentName}
      submitLabel="Save"
      onSubmit={(name) => saveName(name).then(showHistory)}
      onCloseRequest={showHistory}
    />,
  );
}

interface SectionProps<Row> {
  projectId: string;
  rows: readonly Row[];
  onSave(itemIds: readonly string[]): void;
}

function SavedSelections({ projectId, rows, onSave }: SectionProps<NamedSelection>): ReactNode {
  const { selections, projectCatalog } = useServices();

  async function saveCurrentSelection(): Promise<void> {
    const itemIds = await selections.getSelectedIds(projectId);
    if (itemIds.length === 0) throw new UserError(EMPTY_SELECTION_MESSAGE);
    onSave(itemIds);
  }

  function openMenu(selection: NamedSelection): void {
    function renameSelection(): void {
      projectCatalog.assertProjectEditable(projectId);
      openNameSheet(
        projectId,
        (name) => selections.renameSelection(selection, name),
        selection.name,
      );
    }
    async function deleteSelection(): Promise<void> {
      openHistory(projectId);
      showUndoToast("Selection deleted", await selections.deleteSelection(selection));
    }
    const options = [
      { label: "Rename", icon: PencilSimpleIcon, onSelect: renameSelection },
      { label: "Delete", icon: TrashIcon, isDestructive: true, onSelect: deleteSelection },
    ];
    openSheet(<MenuSheet title={selection.name} options={options} />);
  }

  return (
    <CardSection title="Saved selections">
      {rows.map((selection) => (
        <SelectionRow
          key={selection.id}
          variant="bodyMedium"
          title={selection.name}
          detail={formatCount(selection.itemIds.length, "item")}
          onPress={() => runAction(() => tickItems(selections, selection))}
        >
          <IconButton
            icon={DotsThreeIcon}
            label={`Menu for ${selection.name}`}
            tone="secondary"
            onPress={() => openMenu(selection)}
          />
        </SelectionRow>
      ))}
      <ActionRow
        icon={StarIcon}
        label="Save current selection"
        onPress={() => runAction(saveCurrentSelection)}
      />
    </CardSection>
  );
}

function RecentCopies({ projectId, rows, onSave }: SectionProps<HistoryEntry>): ReactNode {
  const { history, selections, output } = useServices();
  const nowMs = useCurrentMinute();

  async function copyAgain(entry: HistoryEntry): Promise<void> {
    closeSheet();
    const copiedOutput = await history.readOutput(entry);
    if (await copySource(output, { projectId, template: copiedOutput.template }))
      await history.addEntry(copiedOutput);
  }

  function confirmClearing(): void {
    openSheet(
      <ConfirmSheet
        title="Clear this project's history?"
        message="Its recent copies are removed from this device. Items and saved selections stay."
        confirmLabel="Clear history"
        onConfirm={() => history.clearHistory(projectId)}
      />,
    );
  }

  return (
    <CardSection title="Recent copies">
      {rows.map((entry) => (
        <SelectionRow
          key={entry.id}
          variant="mono"
          title={entry.excerpt}
          subtitle={entry.variation}
          detail={`${formatRelativeTime(entry.copiedAt, nowMs)} · ${formatCount(entry.itemCount, "item")}`}
          onPress={() =>
            runAction(async () => tickItems(selections, await history.readOutput(entry)))
          }
        >
          <IconButton
            icon={StarIcon}
            label="Save as a selection"
            tone="secondary"
            onPress={() => runAction(async () => onSave((await history.readOutput(entry)).itemIds))}
          />
          <IconButton
            icon={CopyIcon}
            label="Copy again"
            tone="secondary"
            onPress={() => runAction(() => copyAgain(entry))}
          />
        </SelectionRow>
      ))}
      {rows.length > 0 ? (
        <CardRow icon={TrashIcon} title="Clear history" isDestructive onPress={confirmClearing} />
      ) : (
        <Text tone="secondary" className="p-3.5">
          {`Copy or share the output, and the last ${MAX_HISTORY_ENTRY_COUNT} are kept here, on this device.`}
        </Text>
      )}
    </CardSection>
  );
}

function HistorySheet({ projectId }: { projectId: string }): ReactNode {
  const { history, selections, projectCatalog } = useServices();
  const { data, isError, refetch } = useLiveQuery({
    queryKey: ["history", projectId],
    queryFn: async () => ({
      savedSelections: await selections.readSavedSelections(projectId),
      entries: await history.readEntries(projectId),
    }),
    // No `projectId`, because hiding another project can hide an entry.
    tableNames: ["copy_history", "saved_selections", "items", "projects"],
  });

  function saveSelection(itemIds: readonly string[]): void {
    projectCatalog.assertProjectEditable(projectId);
    openNameSheet(projectId, (name) => selections.saveSelection(projectId, name, itemIds));
  }

  return (
    <Sheet title="History">
      <Text variant="caption" tone="secondary">
        Tap a row to tick its items again.
      </Text>
      {isError && (
        <Notice
          isError
          message="Couldn't load the history."
          action={{ label: "Try again", onPress: refetch }}
        />
      )}
      {!data && !isError && <Spinner />}
      {data && (
        <>
          <SavedSelections
            projectId={projectId}
            rows={data.savedSelections}
            onSave={saveSelection}
          />
          <RecentCopies projectId={projectId} rows={data.entries} onSave={saveSelection} />
        </>
      )}
    </Sheet>
  );
}

export function openHistory(projectId: string): void {
  openSheet(<HistorySheet projectId={projectId} />);
}
