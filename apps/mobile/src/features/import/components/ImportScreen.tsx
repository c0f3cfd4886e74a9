import { BACKUP_EXTENSION } from "@joinery/core/backup/backupFormat";
import { getExtension, IMPORT_FORMATS } from "@joinery/core/import/importFormats";
import { MAX_IMPORT_MEGABYTES } from "@joinery/core/import/importLimits";
import type { PickedDocument } from "@joinery/platform/documentPicker";
import { useLocalSearchParams } from "expo-router";
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import { type ReactNode, useCallback, useEffect, useState } from "react";
import { ScrollView } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import type { PickedFile } from "../hooks/useFileQuery";
import { ImportForm } from "./ImportForm";
import type { ImportChoices } from "./ImportOptions";
import { RestoreForm } from "./RestoreForm";

interface ScreenState {
  file?: PickedFile;
  choices: ImportChoices;
}

/** Keeps every choice that cannot change the text of `document` unnoticed. */
function replaceFile({ file, choices }: ScreenState, document: PickedDocument): ScreenState {
  const isSameType = getExtension(file?.fileName ?? "") === getExtension(document.fileName);
  return {
    file: { ...document, pickCount: (file?.pickCount ?? 0) + 1 },
    // A single-byte encoding decodes any file, so it would garble a UTF-8 one without an error.
    choices: {
      ...choices,
      encoding: undefined,
      separator: isSameType ? choices.separator : undefined,
    },
  };
}

/** The route's `projectId` parameter is the initial destination. */
export function ImportScreen(): ReactNode {
  const { fileImport } = useServices();
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  const [{ file, choices }, setState] = useState<ScreenState>({ choices: { projectId } });

  function updateChoices(update: ImportChoices): void {
    setState((state) => ({ ...state, choices: { ...state.choices, ...update } }));
  }

  const pickFile = useCallback(() => {
    void runAction(async () => {
      const document = await fileImport.pickFile();
      if (document) setState((state) => replaceFile(state, document));
    });
  }, [fileImport]);
  useEffect(pickFile, [pickFile]);

  function renderBody(): ReactNode {
    if (file && getExtension(file.fileName) === BACKUP_EXTENSION)
      return <RestoreForm file={file} onPickFile={pickFile} />;
    if (file)
      return (
        <ImportForm file={file} choices={choices} onChange={updateChoices} onPickFile={pickFile} />
      );
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          icon={FileTextIcon}
          title="Turn a file into items"
          description={`Each line, paragraph or row becomes an item. Choose a Joinery backup, or a file of up to ${MAX_IMPORT_MEGABYTES} MB: ${IMPORT_FORMATS.join(", ")}.`}
        >
          <Button label="Choose a file" onPress={pickFile} />
        </EmptyState>
      </ScrollView>
    );
  }

  return <Screen title="Import">{renderBody()}</Screen>;
}
