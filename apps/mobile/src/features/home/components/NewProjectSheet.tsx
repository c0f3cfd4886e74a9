import { DEFAULT_PROJECT_TITLE } from "@joinery/core/projects/ProjectService";
import { MAX_TITLE_LENGTH } from "@joinery/shared/limits";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/sheet/Sheet";
import { TextField } from "@/components/TextField";
import { openFromList } from "@/lib/navigation";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";

export function NewProjectSheet(): ReactNode {
  const { projects } = useServices();
  const [title, setTitle] = useState("");
  const creation = useMutation({
    mutationFn: () => projects.createProject(title),
    onSuccess: (projectId) => openFromList(`/projects/${projectId}`),
  });
  const isBusy = creation.isPending || creation.isSuccess;

  function submitTitle(): void {
    if (!isBusy) void runAction(creation.mutateAsync);
  }

  return (
    <Sheet title="New project" closeLabel="Cancel">
      <TextField
        label="Title"
        placeholder={DEFAULT_PROJECT_TITLE}
        autoFocus
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={submitTitle}
      />
      <Button label="Create project" isBusy={isBusy} onPress={submitTitle} />
    </Sheet>
  );
}
