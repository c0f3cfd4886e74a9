import { applyImageChanges, type ProjectImage } from "@joinery/core/images/projectImage";
import { type UseQueryResult, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/lib/services";

/** Follows local and synced changes. Nothing stays cached, since the project may become locked. */
export function useProjectImages(projectId: string): UseQueryResult<ProjectImage[]> {
  const { images, records } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      records.changes.subscribe((event) =>
        queryClient.setQueryData<ProjectImage[]>(
          ["projectImages", projectId],
          (current) => current && applyImageChanges(projectId, current, event.records),
        ),
      ),
    [records, queryClient, projectId],
  );
  return useQuery({
    queryKey: ["projectImages", projectId],
    queryFn: () => images.readImages(projectId),
    gcTime: 0,
  });
}
