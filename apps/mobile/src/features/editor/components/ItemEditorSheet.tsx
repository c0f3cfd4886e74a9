import { formatCount } from "@joinery/core/common/formatCount";
import { analyzeItemText } from "@joinery/core/editor/analyzeItemText";
import type { ItemEditor, TextRange } from "@joinery/core/editor/ItemEditor";
import type { SplitOption } from "@joinery/core/items/splitText";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import {
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { type TextInput, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ColorSwatches } from "@/components/ColorSwatches";
import { Pill } from "@/components/Pill";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet, useSheetStore } from "@/components/sheet/sheetStore";
import { TaskProgress } from "@/components/TaskProgress";
import { TextField, VERBATIM_INPUT_PROPS } from "@/components/TextField";
import { DraftErrorNotice } from "@/features/drafts/components/DraftErrorNotice";
import { useDraftSheet } from "@/features/drafts/hooks/useDraftSheet";
import { useOutputContext } from "@/features/output/hooks/useLiveOutput";
import { type ProjectProps, useProjectItems } from "@/hooks/useProjects";
import { useTask } from "@/hooks/useTask";
import { runAction, showUndoToast } from "@/lib/runAction";
import { scrollToItem } from "@/lib/scrollTargetStore";
import { PlaceholderChips } from "./PlaceholderChips";
import { TextSuggestions } from "./TextSuggestions";
import { TOKEN_FORMS, type TokenFormName } from "./TokenForms";

const MIN_INPUT_HEIGHT = 64;
const INITIAL_INPUT_HEIGHT = 104;
/** The margin above a sheet, its handle and title row, and the input's border. */
const SHEET_FRAME_HEIGHT = 88;

/** Returns the height that the sheet and the keyboard leave for the input. */
function useMaxInputHeight(controlsHeight: number): number {
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const contentHeight = useWindowDimensions().height - top - Math.max(bottom, 16) - keyboardHeight;
  return Math.max(MIN_INPUT_HEIGHT, contentHeight - SHEET_FRAME_HEIGHT - controlsHeight);
}

export function ItemEditorSheet({
  project,
  editor,
}: ProjectProps & { editor: ItemEditor }): ReactNode {
  const { draft, requestedSelection } = useStore(editor.store);
  const { itemId, projectId, text, color, inputError } = useStore(draft.store);
  const isNewItem = draft.isNewItem();
  const finishEditing = useDraftSheet(draft, isNewItem ? "Item added" : "Item updated");
  const inputRef = useRef<TextInput>(null);
  const [formName, setFormName] = useState<TokenFormName>();
  const form = formName && TOKEN_FORMS[formName];
  const [controlsHeight, setControlsHeight] = useState(0);
  const maxHeight = useMaxInputHeight(controlsHeight);

  const context = useDeferredValue(useOutputContext(project, useProjectItems(project.id)));
  const deferredText = useDeferredValue(text);
  const analysis = useMemo(
    () => analyzeItemText(context, { id: itemId ?? "", projectId, text: deferredText, color }),
    [context, itemId, projectId, deferredText, color],
  );

  // The selection is controlled for one render only: a controlled selection interrupts IME composition.
  const [appliedSelection, setAppliedSelection] = useState<TextRange>();
  useEffect(() => {
    if (appliedSelection === requestedSelection) return;
    if (appliedSelection) inputRef.current?.focus();
    setAppliedSelection(requestedSelection);
  }, [appliedSelection, requestedSelection]);
  useEffect(() => {
    if (itemId && isNewItem) scrollToItem(itemId);
  }, [itemId, isNewItem]);

  const closeForm = useCallback((): void => {
    inputRef.current?.focus();
    setFormName(undefined);
  }, []);
  const insertToken = useCallback(
    (token: string): void => {
      editor.insertToken(token);
      closeForm();
    },
    [editor, closeForm],
  );

  function startNextItem(): void {
    inputRef.current?.focus();
    void editor.startNextItem();
  }

  const { task, runTask } = useTask();
  // A short split reports no progress, so its controls do not flicker.
  const isSplitting = task !== undefined && task.fraction > 0;
  async function splitDraft({ mode, partCount }: SplitOption): Promise<void> {
    if (task) return;
    const { contentKey } = useSheetStore.getState();
    const undo = await runTask((options) => draft.splitItem(mode, options));
    if (!undo) return;
    if (useSheetStore.getState().contentKey === contentKey) closeSheet();
    showUndoToast(`Split into ${formatCount(partCount, "item")}`, undo);
  }

  const headerProps = form
    ? { title: form.title, closeLabel: "Cancel", onCloseRequest: closeForm }
    : {
        title: isNewItem ? "New item" : "Edit item",
        actions: isNewItem && !isSplitting && (
          <Pill icon={PlusIcon} label="Add another" onPress={startNextItem} />
        ),
        onCloseRequest: finishEditing,
      };
  return (
    <Sheet {...headerProps}>
      <TextField
        ref={inputRef}
        label="Item text"
        isLabelHidden
        placeholder="Type or paste text"
        autoFocus
        multiline
        readOnly={isSplitting}
        {...VERBATIM_INPUT_PROPS}
        selection={appliedSelection === requestedSelection ? undefined : requestedSelection}
        onSelectionChange={({ nativeEvent }) => editor.setSelection(nativeEvent.selection)}
        value={text}
        onChangeText={(nextText) => editor.changeText(nextText)}
        error={inputError}
        style={{ minHeight: Math.min(INITIAL_INPUT_HEIGHT, maxHeight), maxHeight }}
      />
      <View
        onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
        className="-mt-3 gap-3 pt-3"
      >
        <DraftErrorNotice draft={draft} />
        {isSplitting ? (
          <TaskProgress label="Splitting the item" {...task} />
        ) : form ? (
          <form.Form context={context} onInsert={insertToken} />
        ) : (
          <View className="-mt-1.5">
            <TextSuggestions
              editor={editor}
              analysis={analysis}
              onSplit={(option) => runAction(() => splitDraft(option))}
            />
            <PlaceholderChips onInsert={insertToken} onFormRequest={setFormName} />
            <ColorSwatches
              selectedColors={[color]}
              onPress={(nextColor) => draft.setColor(nextColor)}
            />
          </View>
        )}
      </View>
    </Sheet>
  );
}
