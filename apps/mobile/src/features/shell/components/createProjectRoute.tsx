import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { UnlockButton } from "@/features/lock/components/LockControls";
import { type ProjectProps, useProject } from "@/hooks/useProjects";

/** Wraps a screen under /projects/[projectId]. A locked project looks the same as a missing one. */
export function createProjectRoute(ProjectComponent: ComponentType<ProjectProps>): ComponentType {
  return function ProjectRoute(): ReactNode {
    const { projectId } = useLocalSearchParams<{ projectId: string }>();
    const project = useProject(projectId);
    if (project) return <ProjectComponent key={project.id} project={project} />;
    return (
      <NotFoundScreen
        title="Project not found"
        description="It may have been deleted or hidden, or it hasn't synced to this device yet."
      >
        <UnlockButton />
      </NotFoundScreen>
    );
  };
}
