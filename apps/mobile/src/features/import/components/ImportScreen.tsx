import { IMPORT_FORMATS } from "@joinery/core/import/importFormats";
import { MAX_IMPORT_MEGABYTES } from "@joinery/core/import/importLimits";
import type { PickedDocument } from "@joinery/platform/documentPicker";
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import { type ReactNode, useCallback, useEffect, useState } from "react";
import { ScrollView } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { PickedFileView } from "./PickedFileView";

export function ImportScreen(): ReactNode {
  const { fileImport } = useServices();
  const [selection, setSelection] = useState<{ key: number; file?: PickedDocument }>({ key: 0 });

  const pickFile = useCallback(() => {
    void runAction(async () => {
      const file = await fileImport.pickFile();
      if (file) setSelection(({ key }) => ({ key: key + 1, file }));
    });
  }, [fileImport]);
  useEffect(pickFile, [pickFile]);

  return (
    <Screen title="Import">
      {selection.file ? (
        <PickedFileView key={selection.key} file={selection.file} onPickFile={pickFile} />
      ) : (
        <ScrollView contentContainerClassName="grow">
          <EmptyState
            icon={FileTextIcon}
            title="Turn a file into items"
            description={`Each line, paragraph or row becomes an item. Choose a file of up to ${MAX_IMPORT_MEGABYTES} MB: ${IMPORT_FORMATS.join(", ")}.`}
          >
            <Button label="Choose a file" onPress={pickFile} />
          </EmptyState>
        </ScrollView>
      )}
    </Screen>
  );
}
