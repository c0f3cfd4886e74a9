import type { ProjectEntry } from "@joinery/core/projects/ProjectCatalog";
import type { ProjectSummary } from "@joinery/core/projects/projectQueries";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useServices } from "@/lib/services";

/** Loads per visible row, so that launch time does not depend on the number of items. */
export function useProjectSummary(
  { project, itemRevision }: ProjectEntry,
  isEnabled: boolean,
): ProjectSummary | undefined {
  const { projects } = useServices();
  return useQuery({
    queryKey: ["projectSummary", project.id, itemRevision],
    queryFn: () => projects.readSummary(project.id),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 10_000,
  }).data;
}
