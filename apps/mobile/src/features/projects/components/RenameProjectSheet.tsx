import { DEFAULT_PROJECT_TITLE } from "@joinery/core/projects/ProjectService";
import { MAX_TITLE_LENGTH } from "@joinery/shared/limits";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { Sheet } from "@/components/sheet/Sheet";
import { TextField } from "@/components/TextField";
import { DraftErrorNotice } from "@/features/drafts/components/DraftErrorNotice";
import { useDraftSheet } from "@/features/drafts/hooks/useDraftSheet";
import type { ProjectProps } from "@/hooks/useProjects";
import { useServices } from "@/lib/services";

export function RenameProjectSheet({ project }: ProjectProps): ReactNode {
  const { drafts } = useServices();
  const [draft] = useState(() => drafts.createProjectDraft(project, "title"));
  const title = useStore(draft.store, (state) => state.text);
  const finishEditing = useDraftSheet(draft, "Project renamed");

  return (
    <Sheet
      title="Rename project"
      onCloseRequest={title === project.title ? undefined : finishEditing}
    >
      <TextField
        label="Title"
        placeholder={DEFAULT_PROJECT_TITLE}
        autoFocus
        selectTextOnFocus
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        value={title}
        onChangeText={(text) => draft.setText(text)}
        onSubmitEditing={finishEditing}
      />
      <DraftErrorNotice draft={draft} />
    </Sheet>
  );
}
