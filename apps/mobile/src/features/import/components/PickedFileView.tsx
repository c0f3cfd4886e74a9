import { truncateText } from "@joinery/core/common/strings";
import { getUserMessage } from "@joinery/core/common/UserError";
import { ENCODING_OPTIONS, EncodingError } from "@joinery/core/import/decodeText";
import type { PickedDocument } from "@joinery/platform/documentPicker";
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/Button";
import { CardRow } from "@/components/CardRow";
import { EmptyState } from "@/components/EmptyState";
import { Spinner } from "@/components/Spinner";
import { MenuSheet } from "@/components/sheet/MenuSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { useParsedFile } from "../hooks/useParsedFile";
import { ImportForm } from "./ImportForm";

const MAX_HEADING_NAME_LENGTH = 24;

interface PickedFileViewProps {
  file: PickedDocument;
  onPickFile(): void;
}

/** Shows the import form of `file`, or why it is refused. */
export function PickedFileView({ file, onPickFile }: PickedFileViewProps): ReactNode {
  const [encodingOption, setEncodingOption] = useState<(typeof ENCODING_OPTIONS)[number]>();
  const { data: texts, error } = useParsedFile(file, encodingOption?.encoding);

  function openEncodingSheet(): void {
    const options = ENCODING_OPTIONS.map((option) => ({
      label: option.label,
      isSelected: option === encodingOption,
      onSelect: () => setEncodingOption(option),
    }));
    openSheet(<MenuSheet title="Encoding" options={options} />);
  }

  if (error) {
    // A wrong encoding can decode the file and then cause any other refusal.
    const canChooseEncoding = error instanceof EncodingError || encodingOption !== undefined;
    return (
      <ScrollView role="alert" contentContainerClassName="grow">
        <EmptyState
          icon={WarningCircleIcon}
          title={`Can't import “${truncateText(file.fileName, MAX_HEADING_NAME_LENGTH)}”`}
          description={getUserMessage(error)}
        >
          {canChooseEncoding && <Button label="Choose encoding" onPress={openEncodingSheet} />}
          <Button
            label="Choose another file"
            variant={canChooseEncoding ? "text" : "primary"}
            onPress={onPickFile}
          />
        </EmptyState>
      </ScrollView>
    );
  }
  if (!texts) {
    return (
      <View className="flex-1 justify-center">
        <Spinner label="Reading the file" />
      </View>
    );
  }
  return (
    <ImportForm fileName={file.fileName} parsedTexts={texts}>
      <CardRow icon={FileTextIcon} title="File" value={file.fileName} onPress={onPickFile} />
      {encodingOption && (
        <CardRow
          icon={TranslateIcon}
          title="Encoding"
          value={encodingOption.label}
          onPress={openEncodingSheet}
        />
      )}
    </ImportForm>
  );
}
