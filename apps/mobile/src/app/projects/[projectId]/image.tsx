import { ImageViewerScreen } from "@/features/images/components/ImageViewerScreen";
import { createProjectRoute } from "@/features/shell/components/createProjectRoute";

export default createProjectRoute(ImageViewerScreen);
