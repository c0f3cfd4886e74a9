import type { ImageService } from "@joinery/core/images/ImageService";
import type { ProjectImage } from "@joinery/core/images/projectImage";
import { showUndoToast } from "@/lib/runAction";

export async function deleteImage(images: ImageService, image: ProjectImage): Promise<void> {
  showUndoToast("Image deleted", await images.deleteImage(image));
}
