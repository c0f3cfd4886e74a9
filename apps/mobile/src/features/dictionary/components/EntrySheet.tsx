import { zodResolver } from "@hookform/resolvers/zod";
import {
  createEntrySchema,
  type DictionaryEntry,
  type DictionaryFields,
} from "@joinery/core/dictionary/dictionaryEntry";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { Button } from "@/components/Button";
import { CardSection } from "@/components/Card";
import { SwitchRow } from "@/components/CardRow";
import { FormField } from "@/components/FormField";
import { IconButton } from "@/components/IconButton";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet, openSheet } from "@/components/sheet/sheetStore";
import { VERBATIM_INPUT_PROPS } from "@/components/TextField";
import { runAction, showUndoToast } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { useDictionaryEntries } from "../hooks/useDictionaryEntries";

const EMPTY_FIELDS = { term: "", reading: "", caseSensitive: false };

interface EntrySheetProps {
  /** Undefined for a new entry. */
  entry?: DictionaryEntry;
  /** Unsaved input that Undo brings back. */
  draft?: DictionaryFields;
}

export function EntrySheet({ entry, draft }: EntrySheetProps): ReactNode {
  const { dictionary, playback } = useServices();
  const entries = useDictionaryEntries() ?? [];
  const { control, formState, getValues, handleSubmit, setFocus, trigger } = useForm({
    defaultValues: draft ?? entry ?? EMPTY_FIELDS,
    resolver: zodResolver(createEntrySchema(entries, entry?.id)),
  });
  const { isDirty, isSubmitting } = formState;
  const { field: caseField } = useController({ control, name: "caseSensitive" });

  const saveEntry = handleSubmit((fields) =>
    runAction(() => dictionary.saveEntry(fields, entry?.id).then(closeSheet)),
  );

  function discardChanges(): void {
    const fields = getValues();
    closeSheet();
    if (isDirty || draft)
      showUndoToast("Changes discarded", async () =>
        openSheet(<EntrySheet entry={entry} draft={fields} />),
      );
  }

  async function deleteEntry(savedEntry: DictionaryEntry): Promise<void> {
    closeSheet();
    showUndoToast("Term deleted", await dictionary.deleteEntry(savedEntry));
  }

  async function speakReading(): Promise<void> {
    if (await trigger("reading")) await playback.speakSample(getValues("reading"));
  }

  return (
    <Sheet
      title={entry ? "Edit term" : "New term"}
      closeLabel="Cancel"
      onCloseRequest={discardChanges}
      actions={
        entry && (
          <IconButton
            icon={TrashIcon}
            label="Delete term"
            tone="danger"
            onPress={() => runAction(() => deleteEntry(entry))}
          />
        )
      }
    >
      <FormField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="term"
        label="Term"
        placeholder="As it is written"
        autoFocus={!entry}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("reading")}
      />
      <FormField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="reading"
        label="Reading"
        placeholder="As it should sound"
        returnKeyType="done"
        onSubmitEditing={() => saveEntry()}
        trailing={
          <IconButton
            icon={SpeakerHighIcon}
            label="Hear the reading"
            tone="primary"
            onPress={() => runAction(speakReading)}
          />
        }
      />
      <CardSection>
        <SwitchRow
          title="Match case"
          description="Tells “US” from “us”"
          isOn={caseField.value}
          onChange={caseField.onChange}
        />
      </CardSection>
      <Button label="Save" isBusy={isSubmitting} onPress={saveEntry} />
    </Sheet>
  );
}
