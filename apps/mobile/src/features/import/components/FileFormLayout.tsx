import { truncateText } from "@joinery/core/common/strings";
import { getUserMessage } from "@joinery/core/common/UserError";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { EmptyState } from "@/components/EmptyState";
import { COLUMN_CLASSES } from "@/components/Screen";
import type { PickedFile } from "../hooks/useFileQuery";

const MAX_HEADING_NAME_LENGTH = 24;

export interface FileProps {
  file: PickedFile;
  onPickFile(): void;
}

interface FileFormLayoutProps extends FileProps {
  /** The rows below the file's name. */
  rows: ReactNode;
  /** The confirming button, or the progress of a task. */
  action: ReactNode;
  /** The form ignores touches while it is saved. */
  isSaving: boolean;
  children: ReactNode;
}

export function FileFormLayout(props: FileFormLayoutProps): ReactNode {
  const { file, onPickFile, rows, action, isSaving, children } = props;
  return (
    <>
      <ScrollView>
        <View
          aria-hidden={isSaving}
          className={`${COLUMN_CLASSES} gap-4 pt-1 pb-4`}
          style={isSaving && { pointerEvents: "none", opacity: 0.5 }}
        >
          <CardSection>
            <CardRow title="File" value={file.fileName} onPress={onPickFile} />
            {rows}
          </CardSection>
          {children}
        </View>
      </ScrollView>
      <BottomBar label="Confirm import">{action}</BottomBar>
    </>
  );
}

interface FileRefusalProps extends FileProps {
  error: unknown;
  onChooseEncoding?(): void;
}

/** Takes the place of the form for a file that gives nothing to import. */
export function FileRefusal({
  file,
  onPickFile,
  error,
  onChooseEncoding,
}: FileRefusalProps): ReactNode {
  return (
    <ScrollView role="alert" contentContainerClassName="grow">
      <EmptyState
        icon={WarningCircleIcon}
        title={`Can't import “${truncateText(file.fileName, MAX_HEADING_NAME_LENGTH)}”`}
        description={getUserMessage(error)}
      >
        {onChooseEncoding && <Button label="Choose encoding" onPress={onChooseEncoding} />}
        <Button
          label="Choose another file"
          variant={onChooseEncoding ? "text" : "primary"}
          onPress={onPickFile}
        />
      </EmptyState>
    </ScrollView>
  );
}
