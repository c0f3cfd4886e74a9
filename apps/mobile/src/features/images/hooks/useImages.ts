import type { ImageService } from "@joinery/core/images/ImageService";
import type { ProjectImage } from "@joinery/core/images/projectImage";
import type { UseQueryResult } from "@tanstack/react-query";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { showUndoToast } from "@/lib/runAction";
import { useServices } from "@/lib/services";

export async function deleteImage(images: ImageService, image: ProjectImage): Promise<void> {
  showUndoToast("Image deleted", await images.deleteImage(image));
}

export function useProjectImages(projectId: string): UseQueryResult<ProjectImage[]> {
  const { images } = useServices();
  return useLiveQuery({
    queryKey: ["projectImages", projectId],
    queryFn: () => images.readImages(projectId),
    tableNames: ["project_images"],
    projectId,
  });
}

/** Returns undefined during the lookup, and null until sync has downloaded the file. */
export function useFileUri(objectKey: string): string | null | undefined {
  const { images } = useServices();
  return useLiveQuery({
    queryKey: ["fileUri", objectKey],
    queryFn: () => images.getFileUri(objectKey),
    tableNames: ["media_transfers"],
  }).data;
}
