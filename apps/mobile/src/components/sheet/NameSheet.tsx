import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { runAction } from "@/lib/runAction";
import { Button } from "../Button";
import { TextField, type TextFieldProps } from "../TextField";
import { Sheet } from "./Sheet";

interface NameSheetProps extends Pick<TextFieldProps, "label" | "placeholder" | "maxLength"> {
  title: string;
  initialName?: string;
  submitLabel: string;
  /** Closes or replaces the sheet. After a failure, the sheet keeps the typed name. */
  onSubmit(name: string): Promise<void>;
  onCloseRequest?(): void;
}

/** Asks for one line of text. */
export function NameSheet({
  title,
  initialName = "",
  submitLabel,
  onSubmit,
  onCloseRequest,
  ...fieldProps
}: NameSheetProps): ReactNode {
  const [name, setName] = useState(initialName);
  const submission = useMutation({ mutationFn: () => onSubmit(name) });
  const isBusy = submission.isPending || submission.isSuccess;

  function submitName(): void {
    if (!isBusy) void runAction(submission.mutateAsync);
  }

  return (
    <Sheet title={title} closeLabel="Cancel" onCloseRequest={onCloseRequest}>
      <TextField
        {...fieldProps}
        autoFocus
        selectTextOnFocus={initialName !== ""}
        returnKeyType="done"
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Button label={submitLabel} isBusy={isBusy} onPress={submitName} />
    </Sheet>
  );
}
