import { DEFAULT_PROJECT_TITLE } from "@joinery/core/projects/ProjectService";
import { MAX_TITLE_LENGTH } from "@joinery/shared/limits";
import { type ReactNode, useState } from "react";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet } from "@/components/sheet/sheetStore";
import { TextField } from "@/components/TextField";
import type { ProjectProps } from "@/hooks/useProjects";
import { runAction, showUndoToast } from "@/lib/runAction";
import { useServices } from "@/lib/services";

export function RenameProjectSheet({ project }: ProjectProps): ReactNode {
  const { projects } = useServices();
  const [title, setTitle] = useState(project.title);

  function saveTitle(nextTitle: string): void {
    setTitle(nextTitle);
    void runAction(() => projects.renameProject(project.id, nextTitle));
  }

  function closeWithUndo(): void {
    closeSheet();
    showUndoToast("Project renamed", () => projects.renameProject(project.id, project.title));
  }

  return (
    <Sheet
      title="Rename project"
      onCloseRequest={title === project.title ? undefined : closeWithUndo}
    >
      <TextField
        label="Title"
        placeholder={DEFAULT_PROJECT_TITLE}
        autoFocus
        selectTextOnFocus
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        value={title}
        onChangeText={saveTitle}
        onSubmitEditing={title === project.title ? closeSheet : closeWithUndo}
      />
    </Sheet>
  );
}
