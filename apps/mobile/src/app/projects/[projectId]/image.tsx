import { ImageViewerScreen } from "@/features/images/components/ImageViewerScreen";
import { createProjectRoute } from "@/features/projects/components/createProjectRoute";

export default createProjectRoute(ImageViewerScreen);
