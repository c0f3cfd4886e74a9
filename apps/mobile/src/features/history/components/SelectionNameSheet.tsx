import { DEFAULT_SELECTION_NAME } from "@joinery/core/selections/SelectionService";
import { MAX_SELECTION_NAME_LENGTH } from "@joinery/shared/limits";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/sheet/Sheet";
import { requestSheetAnswer } from "@/components/sheet/sheetStore";
import { TextField } from "@/components/TextField";
import { runAction } from "@/lib/runAction";

type SaveName = (name: string) => Promise<void>;

interface SelectionNameSheetProps {
  currentName?: string;
  saveName: SaveName;
  onClose(): void;
}

function SelectionNameSheet({
  currentName,
  saveName,
  onClose,
}: SelectionNameSheetProps): ReactNode {
  const [name, setName] = useState(currentName ?? "");
  const save = useMutation({ mutationFn: () => saveName(name), onSuccess: onClose });
  const isBusy = save.isPending || save.isSuccess;

  function submitName(): void {
    if (!isBusy) void runAction(save.mutateAsync);
  }

  return (
    <Sheet
      title={currentName === undefined ? "Save selection" : "Rename selection"}
      closeLabel="Cancel"
      onCloseRequest={onClose}
    >
      <TextField
        label="Name"
        placeholder={DEFAULT_SELECTION_NAME}
        autoFocus
        selectTextOnFocus
        maxLength={MAX_SELECTION_NAME_LENGTH}
        returnKeyType="done"
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Button label="Save" isBusy={isBusy} onPress={submitName} />
    </Sheet>
  );
}

/**
 * Asks for a name, and stays open until `saveName` succeeds or the user cancels. Resolves to true in
 * both cases, and to undefined when a lock or another screen closed the sheet.
 */
export function requestSelectionName(
  saveName: SaveName,
  currentName?: string,
): Promise<true | undefined> {
  return requestSheetAnswer<true>((submitAnswer) => (
    <SelectionNameSheet
      currentName={currentName}
      saveName={saveName}
      onClose={() => submitAnswer(true)}
    />
  ));
}
