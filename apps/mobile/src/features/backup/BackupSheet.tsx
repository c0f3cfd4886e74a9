import { formatCount } from "@joinery/core/common/formatCount";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { CardSection } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet, openSheet } from "@/components/sheet/sheetStore";
import { TaskProgress } from "@/components/TaskProgress";
import { Text } from "@/components/Text";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useHasHiddenProjects, useIsUnlocked, useProject } from "@/hooks/useProjects";
import { useTask } from "@/hooks/useTask";
import { navigateWithContinuation } from "@/lib/continuation";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { RecordCountRows } from "./RecordCountRows";

interface BackupSheetProps {
  /** Exports this project instead of backing up everything. */
  projectId?: string;
}

const UNPROTECTED_MESSAGE = "The file has no passcode, so anyone who gets it can read it.";

function HiddenProjectsNotice({ projectId }: BackupSheetProps): ReactNode {
  const project = useProject(projectId ?? "");
  const hasHiddenProjects = useHasHiddenProjects();
  const isUnlocked = useIsUnlocked();
  if (project?.isHidden)
    return <Notice message={`This project is hidden. ${UNPROTECTED_MESSAGE}`} />;
  if (projectId || !hasHiddenProjects) return null;
  if (isUnlocked)
    return <Notice message={`Hidden projects are included. ${UNPROTECTED_MESSAGE}`} />;
  const requestUnlock = (): void =>
    navigateWithContinuation("/lock", {}, () => openSheet(<BackupSheet />));
  return (
    <Notice
      message="Hidden projects are not included."
      action={{ label: "Unlock", onPress: requestUnlock }}
    />
  );
}

export function BackupSheet({ projectId }: BackupSheetProps): ReactNode {
  const { backups } = useServices();
  const { task, runTask } = useTask();
  const { data: plan } = useLiveQuery({
    queryKey: ["backupPlan", projectId],
    queryFn: () => backups.planBackup(projectId),
    tableNames: [
      "projects",
      "items",
      "project_images",
      "saved_selections",
      "dict_entries",
      "media_transfers",
    ],
  });

  async function shareBackup(): Promise<void> {
    const shareFile = await runTask((options) => backups.createBackup(projectId, options));
    if (!shareFile) return;
    closeSheet();
    await shareFile();
  }

  function cancelAndClose(): void {
    task?.onCancel();
    closeSheet();
  }

  return (
    <Sheet
      title={projectId ? "Export" : "Back up"}
      closeLabel="Close"
      onCloseRequest={task && cancelAndClose}
    >
      <Text tone="secondary">
        {projectId
          ? "One zip file with this project and a readable copy of its text."
          : "One zip file with your projects, a readable copy of their text, and the dictionary."}{" "}
        To restore it, import the file.
      </Text>
      {plan && (
        <CardSection
          footer={
            projectId ? undefined : "Settings, keys and the clipboard warehouse are not included."
          }
        >
          <RecordCountRows counts={plan.counts} />
        </CardSection>
      )}
      <HiddenProjectsNotice projectId={projectId} />
      {plan?.missingImageCount ? (
        <Notice
          message={`Not included: ${formatCount(plan.missingImageCount, "image")} that this device hasn't downloaded yet.`}
        />
      ) : null}
      {task ? (
        <TaskProgress label="Making the file" {...task} />
      ) : (
        <Button icon={ExportIcon} label="Share zip file" onPress={() => runAction(shareBackup)} />
      )}
    </Sheet>
  );
}
