import { type RefObject, useEffect, useRef, useState } from "react";
import type { TextInput, TextInputProps } from "react-native";

interface Selection {
  start: number;
  end: number;
}

interface CursorInsertion {
  /** Replaces the selection with `insertedText` and puts the cursor after it. */
  insertText(insertedText: string): void;
  selectionProps: Pick<TextInputProps, "selection" | "onSelectionChange">;
}

export function useCursorInsertion(
  inputRef: RefObject<TextInput | null>,
  text: string,
  setText: (text: string) => void,
): CursorInsertion {
  const selectionRef = useRef<Selection>({ start: text.length, end: text.length });
  // The selection is controlled for one render only: a controlled selection interrupts IME composition.
  const [forcedSelection, setForcedSelection] = useState<Selection | undefined>(
    selectionRef.current,
  );
  useEffect(() => {
    if (forcedSelection) setForcedSelection(undefined);
  }, [forcedSelection]);

  return {
    insertText(insertedText): void {
      const { start, end } = selectionRef.current;
      const textBeforeCursor = text.slice(0, start) + insertedText;
      selectionRef.current = { start: textBeforeCursor.length, end: textBeforeCursor.length };
      setText(textBeforeCursor + text.slice(end));
      setForcedSelection(selectionRef.current);
      inputRef.current?.focus();
    },
    selectionProps: {
      selection: forcedSelection,
      onSelectionChange: (event) => {
        selectionRef.current = event.nativeEvent.selection;
      },
    },
  };
}
