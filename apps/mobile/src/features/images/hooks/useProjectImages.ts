import type { ProjectImage } from "@joinery/core/images/ImageService";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/lib/services";

/** Follows local and synced changes. Nothing stays cached, since the project may become locked. */
export function useProjectImages(projectId: string): UseQueryResult<ProjectImage[]> {
  const { images, records } = useServices();
  const query = useQuery({
    queryKey: ["projectImages", projectId],
    queryFn: () => images.readImages(projectId),
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(
    () =>
      records.changes.subscribe((event) => {
        if (event.records.some(({ entityType }) => entityType === "projectImage")) void refetch();
      }),
    [records, refetch],
  );
  return query;
}
