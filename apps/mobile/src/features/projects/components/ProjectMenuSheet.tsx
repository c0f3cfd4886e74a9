import { RETENTION_DAY_COUNT } from "@joinery/core/recovery/RecoveryService";
import { router, useGlobalSearchParams } from "expo-router";
import { CopySimpleIcon } from "phosphor-react-native/src/icons/CopySimple";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { type MenuOption, MenuSheet } from "@/components/sheet/MenuSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { BackupSheet } from "@/features/backup/BackupSheet";
import { useHideMenuOption } from "@/features/lock/hooks/useHideMenuOption";
import type { ProjectProps } from "@/hooks/useProjects";
import { openFromList } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { RenameProjectSheet } from "./RenameProjectSheet";

interface ProjectMenuSheetProps extends ProjectProps {
  /** Listed first. */
  leadingOptions?: readonly MenuOption[];
}

export function ProjectMenuSheet({
  project,
  leadingOptions = [],
}: ProjectMenuSheetProps): ReactNode {
  const { projects, projectCatalog } = useServices();
  const { projectId: openProjectId } = useGlobalSearchParams<{ projectId?: string }>();
  const hideOption = useHideMenuOption(project);

  function startRename(): void {
    projectCatalog.assertProjectEditable(project.id);
    openSheet(<RenameProjectSheet project={project} />);
  }

  function startImport(): void {
    projectCatalog.assertProjectEditable(project.id);
    router.navigate({ pathname: "/import", params: { projectId: project.id } });
  }

  function deleteProject(): Promise<void> {
    if (openProjectId === project.id) router.dismissTo("/");
    return projects.deleteProject(project.id);
  }

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        title="Delete this project?"
        message={`“${project.title}” and its items and images will be deleted from all your devices. You can restore it for ${RETENTION_DAY_COUNT} days from Recently deleted in Settings.`}
        confirmLabel="Delete project"
        onConfirm={deleteProject}
      />,
    );
  }

  const options: MenuOption[] = [
    ...leadingOptions,
    { label: "Rename", icon: PencilSimpleIcon, onSelect: startRename },
    {
      label: "Duplicate",
      icon: CopySimpleIcon,
      onSelect: async () =>
        openFromList(`/projects/${await projects.duplicateProject(project.id)}`),
    },
    { label: "Import into this project", icon: DownloadSimpleIcon, onSelect: startImport },
    {
      label: "Export",
      icon: ExportIcon,
      onSelect: () => openSheet(<BackupSheet projectId={project.id} />),
    },
    hideOption,
    { label: "Delete", icon: TrashIcon, isDestructive: true, onSelect: confirmDeletion },
  ];
  return <MenuSheet title={project.title} options={options} />;
}
