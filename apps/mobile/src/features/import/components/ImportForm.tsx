import { formatCount } from "@joinery/core/common/formatCount";
import { getUserMessage } from "@joinery/core/common/UserError";
import { EncodingError } from "@joinery/core/import/decodeText";
import type { ImportResult } from "@joinery/core/import/ImportService";
import { analyzeImportFile, type ImportPlan, planImport } from "@joinery/core/import/planImport";
import { router, useNavigation } from "expo-router";
import { type ReactNode, useEffect, useMemo } from "react";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { TaskProgress } from "@/components/TaskProgress";
import { useProject } from "@/hooks/useProjects";
import { useTask } from "@/hooks/useTask";
import { openFromList } from "@/lib/navigation";
import { runAction, showUndoToast } from "@/lib/runAction";
import { scrollToItem } from "@/lib/scrollTargetStore";
import { useServices } from "@/lib/services";
import { useFileQuery } from "../hooks/useFileQuery";
import { FileFormLayout, type FileProps, FileRefusal } from "./FileFormLayout";
import {
  type ChoiceProps,
  ColumnPills,
  ImportOptionRows,
  openEncodingSheet,
} from "./ImportOptions";
import { ImportPreview } from "./ImportPreview";

/** Asks for an unlock when the app has locked the destination, as it does during a long pick. */
function useDestinationUnlock(projectId: string | undefined): void {
  const { projectCatalog } = useServices();
  const isVisible = useProject(projectId ?? "") !== undefined;
  useEffect(() => {
    if (projectId && !isVisible) void runAction(() => projectCatalog.getProject(projectId));
  }, [projectCatalog, projectId, isVisible]);
}

export function ImportForm({
  file,
  onPickFile,
  ...choiceProps
}: FileProps & ChoiceProps): ReactNode {
  const { fileImport } = useServices();
  const navigation = useNavigation();
  const { task, runTask } = useTask();
  const { fileName } = file;
  const { choices } = choiceProps;
  const { projectId, encoding, separator } = choices;
  const query = useFileQuery(file, [encoding, separator], async (options) => {
    const bytes = await fileImport.readFile(file);
    return analyzeImportFile({ fileName, bytes, encoding, separator }, options);
  });
  const plan = useMemo(() => query.data && planImport(query.data, choices), [query.data, choices]);
  const countLabel = formatCount(plan?.texts.length ?? 0, "item");
  useDestinationUnlock(projectId);

  function showImportedItems(result: ImportResult): void {
    if (navigation.isFocused()) {
      openFromList(`/projects/${result.projectId}`);
      if (projectId && result.firstItemId) scrollToItem(result.firstItemId);
    }
    showUndoToast(`Imported ${countLabel}`, () => {
      if (!projectId) router.dismissTo("/");
      return result.undo();
    });
  }

  async function importItems({ texts, fillsPlaceholders }: ImportPlan): Promise<void> {
    await runTask(({ signal, onProgress }) =>
      fileImport.importItems({
        fileName,
        texts,
        projectId,
        isEscaped: !fillsPlaceholders,
        signal,
        onProgress: (savedItemCount) => onProgress?.(savedItemCount / texts.length),
        onImported: showImportedItems,
      }),
    );
  }

  function renderAction(): ReactNode {
    if (task) return <TaskProgress label={`Importing ${countLabel}`} {...task} />;
    if (!plan && !query.error)
      return <TaskProgress label="Reading the file" {...query.readingTask} />;
    return (
      <Button
        label={plan?.texts.length ? `Import ${countLabel}` : "Import"}
        isDisabled={!plan?.texts.length}
        onPress={() => plan && runAction(() => importItems(plan))}
      />
    );
  }

  const isEncodingError = query.error instanceof EncodingError;
  // The form stays when its chosen separator may be the cause.
  if (query.error && (isEncodingError || separator === undefined)) {
    // A wrong encoding can decode the file and then cause any other refusal.
    const canChooseEncoding = isEncodingError || encoding !== undefined;
    return (
      <FileRefusal
        file={file}
        error={query.error}
        onPickFile={onPickFile}
        onChooseEncoding={canChooseEncoding ? () => openEncodingSheet(choiceProps) : undefined}
      />
    );
  }
  return (
    <FileFormLayout
      file={file}
      onPickFile={onPickFile}
      rows={<ImportOptionRows plan={plan} {...choiceProps} />}
      action={renderAction()}
      isSaving={task !== undefined}
    >
      {query.error && <Notice isError message={getUserMessage(query.error)} />}
      {plan && <ColumnPills plan={plan} onChange={choiceProps.onChange} />}
      {plan && <ImportPreview plan={plan} />}
    </FileFormLayout>
  );
}
