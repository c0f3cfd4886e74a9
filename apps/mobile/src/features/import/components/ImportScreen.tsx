import { isBackupFileName } from "@joinery/core/backup/backupFormat";
import { IMPORT_FORMATS } from "@joinery/core/import/importFormats";
import { MAX_IMPORT_MEGABYTES } from "@joinery/core/import/importLimits";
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

/** The route's `projectId` parameter is the initial destination. */
export function ImportScreen(): ReactNode {
  const { fileImport } = useServices();
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  const [file, setFile] = useState<PickedFile>();
  const [choices, setChoices] = useState<ImportChoices>({ projectId });

  const updateChoices = useCallback(
    (update: ImportChoices) => setChoices((previous) => ({ ...previous, ...update })),
    [],
  );
  const pickFile = useCallback(() => {
    void runAction(async () => {
      const document = await fileImport.pickFile();
      if (!document) return;
      setFile((previous) => ({ ...document, pickCount: (previous?.pickCount ?? 0) + 1 }));
      // A single-byte encoding decodes any file, so keeping it would garble a UTF-8 one unnoticed.
      updateChoices({ encoding: undefined });
    });
  }, [fileImport, updateChoices]);
  useEffect(pickFile, [pickFile]);

  function renderBody(): ReactNode {
    if (file && isBackupFileName(file.fileName))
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
