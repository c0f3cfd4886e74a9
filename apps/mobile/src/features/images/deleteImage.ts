import type { ImageService, ProjectImage } from "@joinery/core/images/ImageService";
import { showUndoToast } from "@/lib/runAction";

export async function deleteImage(images: ImageService, image: ProjectImage): Promise<void> {
  showUndoToast("Image deleted", await images.deleteImage(image));
}
