import type { ProjectItem } from "@joinery/core/items/projectItem";
import type { Project } from "@joinery/shared/records";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { type TextInput, View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { ColorSwatches } from "@/components/ColorSwatches";
import { Notice } from "@/components/Notice";
import { Pill } from "@/components/Pill";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet } from "@/components/sheet/sheetStore";
import { TextField, VERBATIM_INPUT_PROPS } from "@/components/TextField";
import { runAction, showUndoToast } from "@/lib/runAction";
import { scrollToItem } from "@/lib/scrollTargetStore";
import { useServices } from "@/lib/services";
import { useCursorInsertion } from "../hooks/useCursorInsertion";
import { DraftResult } from "./DraftResult";
import { PlaceholderChips } from "./PlaceholderChips";
import { SplitButtons } from "./SplitButtons";

interface ItemEditorSheetProps {
  project: Project;
  /** Omitted for a new item. */
  item?: ProjectItem;
  initialColor?: number;
}

export function ItemEditorSheet({
  project,
  item,
  initialColor = 0,
}: ItemEditorSheetProps): ReactNode {
  const { createItemDraft } = useServices();
  const [draft, setDraft] = useState(() =>
    createItemDraft(item ?? { projectId: project.id, text: "", color: initialColor }),
  );
  const { itemId, text, color, inputError, saveError } = useStore(draft.store);
  const inputRef = useRef<TextInput>(null);
  const { insertText, selectionProps } = useCursorInsertion(inputRef, text, (nextText) =>
    draft.setText(nextText),
  );

  useEffect(() => {
    if (itemId && !item) scrollToItem(itemId);
  }, [itemId, item]);
  // Navigation and locking close the sheet without `closeEditor`.
  useEffect(() => () => void runAction(() => draft.discardIfBlank()), [draft]);

  async function closeEditor(): Promise<void> {
    if (!(await draft.save())) return;
    closeSheet();
    const undo = draft.createUndoAction();
    if (undo) showUndoToast(item ? "Item updated" : "Item added", undo);
  }

  async function startNextItem(): Promise<void> {
    inputRef.current?.focus();
    // The field is cleared before the commit, so that the next keystrokes reach the next item.
    const nextDraft = createItemDraft({ projectId: project.id, text: "", color });
    setDraft(nextDraft);
    if (await draft.save()) return;
    const nextText = nextDraft.store.getState().text;
    if (nextText !== "") draft.setText(`${text}\n${nextText}`);
    setDraft(draft);
  }

  return (
    <Sheet
      title={item ? "Edit item" : "New item"}
      actions={!item && <Pill icon={PlusIcon} label="Add another" onPress={startNextItem} />}
      onCloseRequest={closeEditor}
    >
      <TextField
        ref={inputRef}
        label="Item text"
        isLabelHidden
        placeholder="Type or paste text"
        autoFocus
        multiline
        {...VERBATIM_INPUT_PROPS}
        {...selectionProps}
        value={text}
        onChangeText={(nextText) => draft.setText(nextText)}
        error={inputError}
        style={{ height: 118 }}
      />
      {saveError ? (
        <View>
          <Notice
            isError
            message={saveError}
            action={{ label: "Retry", onPress: () => draft.save() }}
          />
          <Button variant="text" isSmall label="Close without saving" onPress={closeSheet} />
        </View>
      ) : null}
      <DraftResult project={project} itemId={itemId} text={text} color={color} />
      <View className="-mt-1 gap-0.5">
        <SplitButtons draft={draft} text={text} />
        <PlaceholderChips onInsert={insertText} />
        <ColorSwatches
          selectedColors={[color]}
          onPress={(nextColor) => draft.setColor(nextColor)}
        />
      </View>
    </Sheet>
  );
}
