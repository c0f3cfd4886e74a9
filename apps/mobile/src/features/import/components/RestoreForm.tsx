import type { BackupOverview, RestoreResult } from "@joinery/core/backup/RestoreService";
import { formatCount } from "@joinery/core/common/formatCount";
import { format } from "date-fns/format";
import { router, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { TaskProgress } from "@/components/TaskProgress";
import { RecordCountRows } from "@/features/backup/RecordCountRows";
import { useIsUnlocked } from "@/hooks/useProjects";
import { useTask } from "@/hooks/useTask";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";
import { useFileQuery } from "../hooks/useFileQuery";
import { FileFormLayout, type FileProps, FileRefusal } from "./FileFormLayout";

const LISTED_PROJECT_COUNT = 20;

function describeResult({ restoredCount, versionCount, readOnlyCount }: RestoreResult): string {
  if (restoredCount + versionCount === 0) return "Everything in this backup is already here";
  const notes = [
    versionCount > 0 && `${formatCount(versionCount, "differing text")} went to Earlier versions.`,
    readOnlyCount > 0 &&
      `${formatCount(readOnlyCount, "project is", "projects are")} read-only on the free plan.`,
  ].filter(Boolean);
  return notes.length > 0 ? `Backup restored. ${notes.join(" ")}` : "Backup restored";
}

function ProjectTitles({ projects }: BackupOverview): ReactNode {
  const isUnlocked = useIsUnlocked();
  const visibleProjects = projects.filter(({ isHidden }) => isUnlocked || !isHidden);
  const lockedCount = projects.length - visibleProjects.length;
  const remainingCount = visibleProjects.length - LISTED_PROJECT_COUNT;
  if (projects.length === 0) return null;
  return (
    <CardSection
      title="Projects"
      footer={remainingCount > 0 ? `and ${formatCount(remainingCount, "more project")}` : undefined}
    >
      {visibleProjects.slice(0, LISTED_PROJECT_COUNT).map(({ id, title, isHidden }) => (
        <CardRow key={id} title={title} value={isHidden ? "Hidden" : undefined} />
      ))}
      {lockedCount > 0 && (
        <CardRow title={formatCount(lockedCount, "hidden project")} value="Locked" />
      )}
    </CardSection>
  );
}

export function RestoreForm(fileProps: FileProps): ReactNode {
  const { file } = fileProps;
  const { backupRestore } = useServices();
  const navigation = useNavigation();
  const { task, runTask } = useTask();
  const {
    data: overview,
    error,
    readingTask,
  } = useFileQuery(file, [], (options) => backupRestore.readOverview(file, options));

  async function restoreBackup(): Promise<void> {
    const result = await runTask((options) => backupRestore.restoreBackup(file, options));
    if (!result) return;
    if (navigation.isFocused()) router.dismissTo("/");
    showToast({ message: describeResult(result) });
  }

  function renderAction(): ReactNode {
    if (task) return <TaskProgress label="Restoring the backup" {...task} />;
    if (!overview) return <TaskProgress label="Reading the file" {...readingTask} />;
    return <Button label="Restore backup" onPress={() => runAction(restoreBackup)} />;
  }

  if (error) return <FileRefusal {...fileProps} error={error} />;
  return (
    <FileFormLayout
      {...fileProps}
      rows={
        overview && <CardRow title="Made on" value={format(overview.createdAt, "MMM d, yyyy")} />
      }
      action={renderAction()}
      isSaving={task !== undefined}
    >
      {overview && (
        <>
          <CardSection
            title="In this backup"
            footer="Restoring adds what is missing or deleted here, and overwrites nothing. Where an item's text differs, the backup's text goes to its Earlier versions."
          >
            <RecordCountRows counts={overview.counts} />
          </CardSection>
          <ProjectTitles {...overview} />
        </>
      )}
    </FileFormLayout>
  );
}
